import type { Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { readFamily } from '../families/family';
import { announce, describe } from '../lessons/announce';
import { lockLessonFor } from '../lessons/rules';
import { showLesson, showNote } from '../lessons/show';
import { dayOnly, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { only, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { enqueue } from '../platform/queue';
import { badField, conflict, found } from '../platform/refusal';
import { notes } from '../schema';
import { mailNote } from './mail';

const findSubscribers = statement<{ userId: string }>(
  'select id as "userId" from users where id = any ($1) and email_notes',
);

export async function saveNote(tx: Transaction, tutor: Viewer, { id, status, ...words }: Parsed<'saveNote'>) {
  const lesson = await lockLessonFor(tx, tutor, id, 'writeNote');
  const family = await readFamily(tx, lesson.studentId);
  if (!family) throw conflict('student_left', 'This student has deleted their account.');
  if (status === 'published' && !words.text) throw badField('text', 'Write the note before publishing it');

  const changes =
    status === 'draft'
      ? { draft: words }
      : {
          ...words,
          draft: null,
          publishedAt: lesson.note?.publishedAt ?? tx.now,
          homeworkDone: lesson.note?.homework === words.homework && lesson.note.homeworkDone,
        };
  const note = only(
    await tx.db
      .insert(notes)
      .values({ bookingId: id, ...changes })
      .onConflictDoUpdate({ target: notes.bookingId, set: changes })
      .returning(),
  );

  if (note.publishedAt && !lesson.note?.publishedAt) {
    await announce(tx, lesson, {
      kind: 'note',
      to: [lesson.studentId],
      title: say`New note from ${lesson.tutorName}`,
      body: say`${describe(lesson)}, ${dayOnly(lesson.start)}.`,
    });
    const readers = [lesson.studentId, ...family.parents.map((parent) => parent.id)];
    for (const { userId } of await findSubscribers(tx, readers)) await enqueue(tx, mailNote, { userId, bookingId: id });
  }
  return found(showNote({ ...lesson, note }, tutor), 'note');
}

export async function tickHomework(tx: Transaction, viewer: Viewer, { id, done }: Parsed<'tickHomework'>) {
  const lesson = await lockLessonFor(tx, viewer, id, 'tickHomework');
  const note = only(await tx.db.update(notes).set({ homeworkDone: done }).where(eq(notes.bookingId, id)).returning());
  return showLesson(tx, viewer, { ...lesson, note });
}
