import type { Parsed } from '@chalkhour/contract';
import { and, eq } from 'drizzle-orm';
import { tellFamily } from '../families/announce';
import { childRules } from '../families/children';
import { ownFamily, type Family } from '../families/family';
import { withdrawLinkCode } from '../families/linkCodes';
import { isFreeToCancel } from '../lessons/rules';
import { addressing, say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { param, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { found, raise } from '../platform/refusal';
import { commitmentsWhere, costOfLeaving, peopleCommitted, unwind } from './commitments';
import { forgetAnswersAbout } from './erase';

const findPaidFor = commitmentsWhere((table) =>
  and(eq(table.studentId, param('studentId')), eq(table.payerId, param('parentId'))),
);

async function readLink(ctx: Context, parentId: string, studentId: string) {
  const [family, { lessons, series }] = await Promise.all([
    ownFamily(ctx, { id: parentId }, studentId),
    findPaidFor(ctx, { studentId, parentId }),
  ]);
  const undone = { series, lessons: lessons.filter((lesson) => isFreeToCancel(lesson, ctx.now)) };
  return { family, undone, goingAhead: lessons.length - undone.lessons.length };
}

export async function previewUnlink(ctx: Context, parent: Pick<Viewer, 'id'>, { id }: Parsed<'previewUnlink'>) {
  const { undone, goingAhead } = await readLink(ctx, parent.id, id);
  return { ...costOfLeaving(undone), goingAhead };
}

// A limit goes with the last parent.
const forgetParent = statement(`
  update students set delegated_by = nullif(delegated_by, $2), monthly_limit = case when not $3 then monthly_limit end
  where user_id = $1`);
const deleteLink = statement('delete from links where student_id = $1 and parent_id = $2');

export async function dropLink(tx: Transaction, parentId: string, { studentId, studentName, parents }: Family) {
  const { name } = found(
    parents.find(({ id }) => id === parentId),
    'link',
  );
  await Promise.all([
    forgetParent(tx, studentId, parentId, parents.length === 1),
    deleteLink(tx, studentId, parentId),
    // The parent may know the present code, and must not come back by it.
    withdrawLinkCode(tx, studentId),
    forgetAnswersAbout(tx, studentId, [parentId]),
  ]);
  await tellFamily(
    tx,
    studentId,
    parentId,
    say`${name} is no longer linked to ${addressing(studentId, 'you', studentName)}`,
    say`They no longer see or pay for new lessons.`,
  );
}

/** By the parent, or by the back office, which may also remove the last parent of a child with no login. */
export async function removeLink(tx: Transaction, parentId: string, studentId: string, by: 'parent' | 'office') {
  const { family, undone } = await readLocked(
    tx,
    () => readLink(tx, parentId, studentId),
    (link) => [parentId, studentId, ...peopleCommitted(link.undone)],
  );
  if (by === 'parent') raise(childRules.unlink(family));
  await dropLink(tx, parentId, family);
  await unwind(tx, undone, 'The parent who paid for it is no longer linked.');
}
