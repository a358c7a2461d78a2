import type { Parsed } from '@chalkhour/contract';
import { and, eq, type SQLWrapper } from 'drizzle-orm';
import { tellFamily } from '../families/announce';
import { showChild } from '../families/children';
import { readFamily } from '../families/family';
import { addLink, studentWithCode } from '../families/linkCodes';
import { addressing, say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { writeOnce } from '../platform/idempotency';
import { readLocked } from '../platform/locks';
import { limitGuesses } from '../platform/rateLimits';
import { found } from '../platform/refusal';
import { series } from '../schema';

const runsFor = (studentId: SQLWrapper | string) => and(eq(series.studentId, studentId), eq(series.state, 'active'));

const findRunning = prepared((db) =>
  db
    .select({ tutorId: series.tutorId })
    .from(series)
    .where(runsFor(param('id'))),
);

async function redeemCode(tx: Transaction, parent: Caller, linkCode: string) {
  const { studentId, running } = await readLocked(
    tx,
    async () => {
      const id = await studentWithCode(tx, linkCode);
      return { studentId: id, running: await findRunning(tx, { id }) };
    },
    (state) => [parent.id, state.studentId, ...state.running.map(({ tutorId }) => tutorId)],
  );
  const family = found(await readFamily(tx, studentId), 'student');
  await addLink(tx, parent.id, family);
  // The parent pays from now on, so what the student set running waits for the parent's word.
  if (!family.hasParent && running.length > 0)
    await tx.db.update(series).set({ state: 'linked' }).where(runsFor(studentId));

  const body = say`They can see lessons, notes and messages. If this is wrong, contact the agency.`;
  await tellFamily(
    tx,
    studentId,
    parent.id,
    say`${parent.name} is now linked to ${addressing(studentId, 'you', family.studentName)} as a parent`,
    body,
  );
  return showChild(tx, parent, studentId);
}

export const linkChild = (ctx: Context, parent: Caller, { linkCode }: Parsed<'linkChild'>) =>
  limitGuesses(ctx, 'wrongLinkCodeByAddress', parent.address, () =>
    limitGuesses(ctx, 'wrongLinkCode', parent.id, () =>
      writeOnce(ctx, parent, (tx) => redeemCode(tx, parent, linkCode)),
    ),
  );
