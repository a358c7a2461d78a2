import { createStore } from './createStore';

export const toast = createStore<{ text: string; open?: () => void } | null>(null);
export const showToast = (text: string, open?: () => void) => toast.set({ text, open });
