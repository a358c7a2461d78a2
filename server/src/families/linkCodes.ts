import { limits, terms } from '@chalkhour/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { param, prepared, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { conflict, raise, Refusal } from '../platform/refusal';
import { randomCode } from '../platform/secrets';
import { hoursAfter } from '../platform/time';
import { links, students } from '../schema';
import { lockOwnFamily, type Family } from './family';

export const withdrawLinkCode = statement(
  'update students set link_code = null, link_code_expires_at = null where user_id = $1',
);

export const noSeatLeft = ({ parents }: Family) =>
  parents.length >= terms.parentsPerChild
    ? conflict('two_parents', 'A student can have at most two parents linked.')
    : undefined;

export async function issueLinkCode(tx: Transaction, viewer: Viewer, studentId: string) {
  await lockOwnFamily(tx, viewer, studentId);
  const code = {
    linkCode: randomCode(terms.linkCodeLength),
    linkCodeExpiresAt: hoursAfter(tx.now, terms.linkCodeHours),
  };
  await tx.db.update(students).set(code).where(eq(students.userId, studentId));
  return code;
}

const findByCode = prepared((db) =>
  db
    .select({ id: students.userId })
    .from(students)
    .where(and(eq(students.linkCode, param('linkCode')), gt(students.linkCodeExpiresAt, param('now')))),
);

export async function studentWithCode(ctx: Context, linkCode: string) {
  const [student] = await findByCode(ctx, { linkCode, now: ctx.now });
  if (student) return student.id;
  const message = 'That code is wrong, used or expired. Ask for a new one';
  throw new Refusal(404, 'bad_link_code', `${message}.`, { linkCode: message });
}

export async function addLink(tx: Transaction, parentId: string, family: Family) {
  const { db, now } = tx;
  const { studentId, studentName, parents } = family;
  if (parents.some(({ id }) => id === parentId))
    throw conflict('already_linked', `${studentName} is already linked to you.`);
  raise(noSeatLeft(family));
  if ((await db.$count(links, eq(links.parentId, parentId))) >= limits.children) {
    throw conflict('too_many_children', `An account can have at most ${limits.children} children.`);
  }
  const freeSeat = sql`coalesce((select 3 - seat from links where student_id = ${studentId}), 1)`;
  await db.insert(links).values({ parentId, studentId, seat: freeSeat, createdAt: now });
  await withdrawLinkCode(tx, studentId);
}
