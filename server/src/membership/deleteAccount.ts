import type { Parsed, Role } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { walletOf } from '../families/allowance';
import { childRules, childrenOf, dependsOnOneParent } from '../families/children';
import { ownFamily, readFamily } from '../families/family';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { param } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { conflict, raise } from '../platform/refusal';
import { pendingPurchases } from '../purchases/records';
import { commitmentsWhere, costOfLeaving, peopleCommitted, unwind } from './commitments';
import { eraseUser } from './erase';
import { tutorCommitments } from './suspend';
import { dropLink } from './unlink';

interface Leaver {
  id: string;
  role: Role;
}

const findPaidOrTaken = commitmentsWhere(
  (table) =>
    sql`(${table.payerId} = ${param('id')} or ${table.studentId} = any (array(select unnest(${param('takers')}::uuid[]))))`,
);

async function readTies(ctx: Context, { id, role }: Leaver) {
  const children = role === 'parent' ? await childrenOf(ctx, id) : [];
  const dependants = children.filter(dependsOnOneParent);
  const takers = [id, ...dependants.map(({ studentId }) => studentId)];
  const readCommitments = () => (role === 'tutor' ? tutorCommitments(ctx, id) : findPaidOrTaken(ctx, { id, takers }));
  return {
    children,
    dependants,
    family: role === 'student' ? await readFamily(ctx, id) : undefined,
    readCommitments,
    commitments: await readCommitments(),
  };
}
type Ties = Awaited<ReturnType<typeof readTies>>;

const lockTies = (tx: Transaction, leaver: Leaver) =>
  readLocked(
    tx,
    () => readTies(tx, leaver),
    ({ children, family, commitments }) => [
      leaver.id,
      ...children.map(({ studentId }) => studentId),
      ...(family?.parents.map(({ id }) => id) ?? []),
      ...peopleCommitted(commitments),
    ],
  );

const objectionToLeaving = async (ctx: Context, { id }: Leaver) =>
  (await pendingPurchases(ctx, id)).length > 0
    ? conflict(
        'purchase_pending',
        'A purchase is still pending. Wait for it, or cancel it on Balance, before deleting your account.',
      )
    : undefined;

export async function previewDeletion(ctx: Context, user: Viewer) {
  const [{ commitments, dependants }, wallet, objected] = await Promise.all([
    readTies(ctx, user),
    user.role === 'tutor' ? undefined : walletOf(ctx, user.id),
    objectionToLeaving(ctx, user),
  ]);
  return {
    ...costOfLeaving(commitments),
    creditsLeft: wallet?.available ?? 0,
    children: dependants.map(({ studentName }) => studentName),
    whyNot: objected?.message ?? null,
  };
}

async function remove(
  tx: Transaction,
  leaver: Leaver,
  { children, dependants, readCommitments }: Ties,
  actorId: string,
) {
  for (const child of children) {
    if (dependants.includes(child)) await eraseUser(tx, child.studentId, 'student');
    else await dropLink(tx, leaver.id, child);
  }
  await eraseUser(tx, leaver.id, leaver.role);
  // Read again now that the name is gone, so that the notices do not keep it.
  await unwind(tx, await readCommitments(), `The ${leaver.role}'s account has been deleted.`, actorId);
}

export async function deleteAccount(tx: Transaction, user: Viewer) {
  const ties = await lockTies(tx, user);
  raise(await objectionToLeaving(tx, user));
  await remove(tx, user, ties, user.id);
  if (!ties.family?.hasParent) return;
  await notify(tx, {
    kind: 'family',
    to: ties.family.parents.map(({ id }) => id),
    title: say`${ties.family.studentName} has deleted their account`,
    body: say`Their upcoming lessons are cancelled at no cost.`,
    target: { kind: 'family' },
  });
}

export async function deleteChild(tx: Transaction, parent: Viewer, { id }: Parsed<'deleteChild'>) {
  const child: Leaver = { id, role: 'student' };
  const ties = await lockTies(tx, child);
  raise(childRules.delete(await ownFamily(tx, parent, id)));
  await remove(tx, child, ties, parent.id);
}
