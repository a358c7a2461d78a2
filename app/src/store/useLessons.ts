import type { BookingList } from '@chalkhour/contract';
import { useKnown, useRead } from './useRead';

/** A list of lessons. Until one student's has been read, and offline, it is picked out of everyone's. */
export function useLessons(when: BookingList, studentId: string | undefined) {
  const own = useRead('listBookings', { when, studentId });
  const everyones = useKnown('listBookings', { when });
  if (own.data || own.failure?.refusal) return own;
  const items = everyones.data?.items.filter((lesson) => lesson.studentId === studentId) ?? [];
  if (items.length === 0) return own;
  return { ...own, data: { items, next: null }, waiting: false, updatedAt: everyones.updatedAt };
}
