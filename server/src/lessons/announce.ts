import { notify, type Announcement } from '../notices/notify';
import { addressing, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { LessonRecord } from './records';

export type Named = Pick<LessonRecord, 'subject' | 'studentId' | 'studentName' | 'tutorId' | 'tutorName'>;

/** "Maths for Maya with Tom", less the name of whoever reads it. */
export const describe = ({ subject, studentId, studentName, tutorId, tutorName }: Named) =>
  say`${subject}${addressing(studentId, '', ` for ${studentName}`)}${addressing(tutorId, '', ` with ${tutorName}`)}`;

/** For the tutor, the student and the parents, unless `news` says otherwise. The notice opens the lesson. */
export const newsOf = (
  { id, studentId, tutorId }: Pick<LessonRecord, 'id' | 'studentId' | 'tutorId'>,
  news: Pick<Announcement, 'kind' | 'title' | 'body'> & Partial<Announcement>,
): Announcement => ({
  about: studentId,
  to: [studentId, tutorId],
  andParents: true,
  target: { kind: 'lesson', id },
  ...news,
});

export const announce = (tx: Transaction, ...about: Parameters<typeof newsOf>) => notify(tx, newsOf(...about));
