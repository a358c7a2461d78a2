import { randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import express from 'express';
import { concerns, nameOf, seeingAs } from '../accounts/household';
import { viewerColumns } from '../accounts/sessions';
import { contextOf, type Context, type Services, type Transaction } from '../platform/context';
import { instantParam, only, param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { groupOfRows } from '../platform/packed';
import { found } from '../platform/refusal';
import { daysAfter } from '../platform/time';
import { bookings, users } from '../schema';
import { asICalendar } from './iCalendar';

const PAST_DAYS = 60;

const feedUrl = ({ publicUrl }: Context, token: string) => `${publicUrl}/calendar/${token}.ics`;

const findToken = prepared((db) =>
  db
    .select({ token: users.feedToken })
    .from(users)
    .where(eq(users.id, param('id'))),
);

export async function showFeed(ctx: Context, { id }: Viewer) {
  const { token } = only(await findToken(ctx, { id }));
  return { url: token && feedUrl(ctx, token) };
}

async function setToken(tx: Transaction, { id }: Viewer, feedToken: string | null) {
  await lockPeople(tx, [id]);
  await tx.db.update(users).set({ feedToken }).where(eq(users.id, id));
}

export async function createFeed(tx: Transaction, viewer: Viewer) {
  const token = randomBytes(24).toString('hex');
  await setToken(tx, viewer, token);
  return { url: feedUrl(tx, token) };
}

export const revokeFeed = (tx: Transaction, viewer: Viewer) => setToken(tx, viewer, null);

const findSubscriber = prepared((db) =>
  db
    .select(viewerColumns)
    .from(users)
    .where(eq(users.feedToken, param('token'))),
);

const { id, studentId, tutorId, subject, location, start, end, status, revision, revisedAt } = bookings;
const arrangement = { studentId, tutorId, subject, location };
const events = groupOfRows(
  { ...arrangement, studentName: nameOf(studentId), tutorName: nameOf(tutorId) },
  { id, start, end, status, revision, revisedAt },
);

const findEvents = prepared((db) =>
  db
    .select({ events })
    .from(bookings)
    .where(and(concerns(bookings, param('userId')), gt(start, instantParam('since'))))
    .groupBy(...Object.values(arrangement)),
);

export const calendarRouter = (services: Services) =>
  express.Router().get(/^\/(?<token>[0-9a-f]+)\.ics$/, async (request, response) => {
    const ctx = contextOf(services);
    const viewer = found((await findSubscriber(ctx, { token: request.params.token }))[0], 'calendar');
    const groups = await findEvents(ctx, { userId: seeingAs(viewer), since: daysAfter(ctx.now, -PAST_DAYS) });
    const lessons = groups.flatMap((group) => group.events);
    response
      .type('text/calendar')
      .set('Cache-Control', 'no-store')
      .send(asICalendar(ctx, viewer, lessons));
  });
