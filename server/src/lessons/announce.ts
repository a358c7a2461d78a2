import { notify, type Announcement } from '../notices/notify';
import { addressing, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { LessonRecord } from './records';

type Named = Pick<LessonRecord, 'subject' | 'studentId' | 'studentName' | 'tutorId' | 'tutorName'>;

/** "Maths for Maya with Tom", less the name of whoever reads it. */
export const describe = ({ subject, studentId, studentName, tutorId, tutorName }: Named) =>
  say`${subject}${addressing(studentId, '', ` for ${studentName}`)}${addressing(tutorId, '', ` with ${tutorName}`)}`;

/** Tells the tutor, the student and the parents, unless `news` says otherwise. The notice opens the lesson. */
export const announce = (
  tx: Transaction,
  { id, studentId, tutorId }: Pick<LessonRecord, 'id' | 'studentId' | 'tutorId'>,
  news: Pick<Announcement, 'kind' | 'title' | 'body'> & Partial<Announcement>,
) =>
  notify(tx, { about: studentId, to: [studentId, tutorId], andParents: true, target: { kind: 'lesson', id }, ...news });
