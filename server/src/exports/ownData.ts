import { eq } from 'drizzle-orm';
import { concerns, seeingAs } from '../accounts/household';
import { showUser } from '../accounts/profile';
import { walletOf } from '../families/allowance';
import { listChildren } from '../families/children';
import { showAvailability } from '../lessons/availability';
import { listLessons } from '../lessons/lists';
import { messagesIn } from '../messages/messages';
import { listThreads } from '../messages/threads';
import { listNotices } from '../notices/inbox';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { allPages } from '../platform/paging';
import { listPurchases } from '../purchases/records';
import { reports, series } from '../schema';
import { selectSeries } from '../series/records';
import { showSeries } from '../series/show';
import { listWaits } from '../slots/waitingList';
import { showOwnProfile } from '../tutors/profile';
import { listLedger } from '../wallet/history';

async function* allMessages(ctx: Context, user: Caller) {
  for await (const threads of allPages((cursor) => listThreads(ctx, user, { cursor }))) {
    for (const { id } of threads) yield* allPages((cursor) => messagesIn(ctx, id, cursor));
  }
}

/** One JSON object, in pieces. It reads through the same functions as the app, so it shows no more than the app would. */
export async function* ownDataAsJson(ctx: Context, user: Caller) {
  const details =
    user.role === 'tutor'
      ? { tutorProfile: await showOwnProfile(ctx, user), availability: await showAvailability(ctx, user) }
      : { wallet: await walletOf(ctx, user.id) };
  const weekly = await selectSeries(ctx.db)
    .where(concerns(series, seeingAs(user)))
    .orderBy(series.createdAt, series.id);
  const lists: Record<string, AsyncIterable<unknown[]> | unknown[][]> = {
    children: [(await listChildren(ctx, user)).items],
    upcomingLessons: allPages((cursor) => listLessons(ctx, user, { when: 'upcoming', cursor })),
    pastLessons: allPages((cursor) => listLessons(ctx, user, { when: 'past', cursor })),
    series: [weekly.map((each) => showSeries(ctx, user, each))],
    ledger: allPages((cursor) => listLedger(ctx, user, { cursor })),
    purchases: allPages((cursor) => listPurchases(ctx, user, { cursor })),
    notices: allPages((cursor) => listNotices(ctx, user, { cursor })),
    threads: allPages((cursor) => listThreads(ctx, user, { cursor })),
    messages: allMessages(ctx, user),
    waitingLists: [(await listWaits(ctx, user)).items],
    reports: [await ctx.db.select().from(reports).where(eq(reports.reporterId, user.id))],
  };

  yield JSON.stringify({ exportedAt: ctx.now, account: await showUser(ctx, user), ...details }).slice(0, -1);
  for (const [name, pages] of Object.entries(lists)) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const items of pages) {
      if (items.length === 0) continue;
      yield separator + items.map((item) => JSON.stringify(item)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}
