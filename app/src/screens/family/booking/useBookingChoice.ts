import { terms, type Tutor } from '@chalkhour/contract';
import { useState } from 'react';
import type { StackParams } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useKnown, useRead } from '@/store/useRead';
import type { Choice } from './LessonChoice';

const firstOffered = (offered: string[] = [], ...wishes: (string | null | undefined)[]) =>
  wishes.find((wish) => wish && offered.includes(wish)) ?? offered[0] ?? '';

/** Who a lesson is for and what it is: as the user chose, or else as searched for, or else like their last with this tutor. */
export function useBookingChoice(asked: StackParams['Tutor'], tutor: Tutor | undefined) {
  const me = useMe();
  const isParent = me.role === 'parent';
  // A parent may have changed who books since the student signed in.
  useRead('getMe', isParent ? null : {});
  const children = useRead('listChildren', isParent ? {} : null);
  const upcoming = useKnown('listBookings', { when: 'upcoming' }).data?.items ?? [];
  const past = useKnown('listBookings', { when: 'past' }).data?.items ?? [];
  const [studentId, chooseStudent] = useState(asked.studentId);
  const [chosen, setChosen] = useState<Partial<Choice>>({});

  const together = [...upcoming, ...past].filter(({ tutorId }) => tutorId === asked.id);
  const students = isParent ? (children.data?.items ?? []) : [me];
  const bookable = students.filter(({ whyNotBook }) => !whyNotBook);
  const student =
    students.find(({ id }) => id === studentId) ??
    bookable.find(({ id }) => id === together[0]?.studentId) ??
    bookable.find(({ level }) => level === asked.level) ??
    bookable.find(({ id }) => id === asked.suits) ??
    bookable[0] ??
    students[0];
  const last = together.find((lesson) => lesson.studentId === student?.id);

  const choice: Choice = {
    subject: firstOffered(tutor?.subjects, chosen.subject, asked.subject, last?.subject),
    level: firstOffered(tutor?.levels, chosen.level, asked.level, last?.level, student?.level),
    location: firstOffered(tutor?.locations, chosen.location, last?.location),
    durationMin: chosen.durationMin ?? asked.durationMin ?? last?.durationMin ?? terms.usualLessonMin,
  };
  return {
    children,
    student,
    chooseStudent,
    choice,
    choose: (change: Partial<Choice>) => setChosen({ ...chosen, ...change }),
  };
}
