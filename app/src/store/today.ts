import { dayOf } from '@/lib/time';
import { createStore, useStore } from './createStore';

const presentDay = () => dayOf(new Date().toISOString());
const today = createStore(presentDay());

export const checkToday = () => today.set(presentDay());

/** State rather than a call, so that "tomorrow" becomes "today" on a screen left open overnight. */
export const useToday = () => useStore(today);
