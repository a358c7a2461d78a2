import { and, eq } from 'drizzle-orm';
import { concerns } from '../accounts/household';
import { findLessons } from '../lessons/records';
import { say, spell } from '../notices/phrases';
import { mailSubscriber } from '../notices/subscriptions';
import { only } from '../platform/database';
import type { Delivery } from '../platform/queue';
import { bookings, notes, users } from '../schema';

export const mailNote: Delivery<{ userId: string; bookingId: string }> = {
  name: 'mail_note',
  async send(ctx, { userId, bookingId }) {
    // A parent may have been unlinked while this waited.
    const [lesson] = await findLessons(ctx, and(eq(bookings.id, bookingId), concerns(bookings, userId)));
    if (!lesson?.note?.text) return;
    const { text, homework } = lesson.note;
    const reader = only(await ctx.db.select().from(users).where(eq(users.id, userId)));

    const sent = await mailSubscriber(ctx, reader, 'emailNotes', `note ${bookingId}`, {
      heading: `${lesson.subject} note for ${lesson.studentName}`,
      paragraphs: [spell(say`${lesson.tutorName} wrote this after the lesson on ${lesson.start}.`, reader.timezone)],
      cards: [{ label: 'Note', text }, ...(homework ? [{ label: 'Homework', text: homework }] : [])],
      button: { label: 'Open the lesson', url: `${ctx.publicUrl}/app/lesson/${bookingId}` },
    });
    if (sent) await ctx.db.update(notes).set({ emailedAt: ctx.now }).where(eq(notes.bookingId, bookingId));
  },
};
