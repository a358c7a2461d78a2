import { dayOf, minuteOf } from '@/lib/time';
import { createStore, useStore } from './createStore';

const presentDay = () => dayOf(new Date().toISOString());
const today = createStore(presentDay());
const minute = createStore(minuteOf(new Date()));

export function checkClock() {
  today.set(presentDay());
  minute.set(minuteOf(new Date()));
}

/** State rather than a call, so that "tomorrow" becomes "today" on a screen left open overnight. */
export const useToday = () => useStore(today);
export const useMinute = () => useStore(minute);
