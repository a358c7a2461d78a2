import { limits, type Parsed } from '@chalkhour/contract';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { nameOf } from '../accounts/household';
import { notify } from '../notices/notify';
import { say, spell } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { only, param, prepared, transact } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { whole } from '../platform/paging';
import { SWEEP_BATCH, sweepRows, type Sweep } from '../platform/queue';
import { badField, conflict, notFound } from '../platform/refusal';
import { instantOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import { waits } from '../schema';
import { nextFreeSlot, readDirectory } from './directory';
import { freeSlots } from './freeSlots';
import { toWanted } from './windows';

const waitColumns = { ...getTableColumns(waits), tutorName: nameOf(waits.tutorId) };
const showWait = <Row extends { userId: string }>({ userId: _own, ...wait }: Row) => wait;

const findWaits = prepared((db) =>
  db
    .select(waitColumns)
    .from(waits)
    .where(eq(waits.userId, param('userId')))
    .orderBy(waits.to),
);

export const listWaits = async (ctx: Context, { id }: Viewer) =>
  whole((await findWaits(ctx, { userId: id })).map(showWait));

export async function createWait(tx: Transaction, { id: userId }: Viewer, wait: Parsed<'createWait'>) {
  const wanted = toWanted(wait, tx.now);
  if (wait.endMin - wait.startMin < wait.durationMin)
    throw badField('endMin', 'Choose hours that a whole lesson fits in');
  await lockPeople(tx, [userId, wait.tutorId]);
  const [slot] = await freeSlots(tx, wait.tutorId, wanted);
  if (slot) throw conflict('already_free', spell(say`No need to wait: this tutor is free on ${slot}.`, wait.timezone));

  await tx.db.delete(waits).where(and(eq(waits.userId, userId), eq(waits.tutorId, wait.tutorId)));
  if ((await findWaits(tx, { userId })).length >= limits.waits) {
    throw conflict('too_many_waits', `You can wait for at most ${limits.waits} tutors at once.`);
  }
  return showWait(
    only(
      await tx.db
        .insert(waits)
        .values({ ...wait, userId })
        .returning(waitColumns),
    ),
  );
}

export async function deleteWait({ db }: Transaction, viewer: Viewer, { id }: Parsed<'deleteWait'>) {
  const { rowCount } = await db.delete(waits).where(and(eq(waits.id, id), eq(waits.userId, viewer.id)));
  if (!rowCount) throw notFound('waiting list');
}

/** Looking at the result catches every way that a slot opens: a cancellation, a move, an ended series, new hours. */
export const tellThoseWaiting: Sweep = {
  name: 'tell_those_waiting',
  every: 'minute',
  async run(ctx) {
    const listings = await readDirectory(ctx);
    const batchAfter = (id: string) =>
      ctx.db.select().from(waits).where(gt(waits.id, id)).orderBy(waits.id).limit(SWEEP_BATCH);

    await sweepRows(ctx, batchAfter, async (wait) => {
      const listing = listings.get(wait.tutorId);
      const end = ({ db }: Context) => db.delete(waits).where(eq(waits.id, wait.id));
      if (wait.to < wallClock(wait.timezone).dateAt(ctx.now)) return end(ctx);
      const slot = listing && nextFreeSlot(listing, toWanted(wait, ctx.now), ctx.now);
      if (!listing || slot === undefined) return;

      await transact(ctx, async (tx) => {
        await lockPeople(tx, [wait.userId, wait.tutorId]);
        // Of two servers sweeping at once, the one that deletes the row sends the notice.
        if (!(await end(tx)).rowCount) return;
        const start = instantOf(slot);
        await notify(tx, {
          kind: 'slot_open',
          to: [wait.userId],
          title: say`${listing.name} is free on ${start}`,
          body: say`You asked to hear about this. The slot goes to whoever books it first.`,
          target: { kind: 'slot', id: listing.id, start: start.toISOString(), durationMin: wait.durationMin },
        });
      });
    });
  },
};
