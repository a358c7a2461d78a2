import { createStore } from './createStore';

type Kind = 'done' | 'notice' | 'problem';

export const toast = createStore<{ text: string; kind: Kind; open?: () => void } | null>(null);
export const showToast = (text: string, kind: Kind = 'done', open?: () => void) => toast.set({ text, kind, open });
