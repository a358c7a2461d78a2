import { notify, type Announcement } from '../notices/notify';
import type { Transaction } from '../platform/context';
import type { LessonRecord } from './records';

type Named = Pick<LessonRecord, 'subject' | 'studentName' | 'tutorName'>;

export const describe = ({ subject, studentName, tutorName }: Named) =>
  `${subject} for ${studentName} with ${tutorName}`;

/** Tells the tutor, the student and the parents, unless `news` says otherwise. The notice opens the lesson. */
export const announce = (
  tx: Transaction,
  { id, studentId, tutorId }: Pick<LessonRecord, 'id' | 'studentId' | 'tutorId'>,
  news: Pick<Announcement, 'kind' | 'title' | 'body'> & Partial<Announcement>,
) =>
  notify(tx, { about: studentId, to: [studentId, tutorId], andParents: true, target: { kind: 'lesson', id }, ...news });
