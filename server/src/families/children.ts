import type { Child } from '@chalkhour/contract';
import { eq, sql } from 'drizzle-orm';
import { whyNotBook } from '../accounts/household';
import type { Context } from '../platform/context';
import { param, prepared, subquery } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { conflict, found, notAllowed, openActions, type Rules } from '../platform/refusal';
import { bookings, links, students, users } from '../schema';
import { familyColumns, type Family } from './family';
import { noSeatLeft } from './linkCodes';

/** A child with no login and one parent has no one else to keep their account. */
export const dependsOnOneParent = ({ email, parents }: Family) => !email && parents.length === 1;

export const childRules: Rules<Child['actions'][number], Family> = {
  delegate: ({ email, studentName }) =>
    email ? undefined : conflict('no_login', `Give ${studentName} a login first.`),
  invite: noSeatLeft,
  giveLogin: ({ email, studentName }) =>
    email ? conflict('has_login', `${studentName} already has a login.`) : undefined,
  edit: ({ email, studentName }) =>
    email ? notAllowed(`${studentName} changes their own name and level, in Settings.`) : undefined,
  unlink: (family) =>
    dependsOnOneParent(family)
      ? conflict(
          'last_parent',
          `${family.studentName} has no login and no other parent. Give them a login first, or delete their account.`,
        )
      : undefined,
  delete: (family) =>
    dependsOnOneParent(family)
      ? undefined
      : notAllowed('Only the last parent of a child with no login can delete that account.'),
};

const findChildren = prepared((db) =>
  db
    .select({
      ...familyColumns,
      nextLesson: subquery(
        sql`select min(starts_at) from bookings where student_id = ${students.userId} and status = 'booked' and starts_at > ${param('now')}`,
      ).mapWith(bookings.start),
    })
    .from(links)
    .innerJoin(students, eq(students.userId, links.studentId))
    .innerJoin(users, eq(users.id, links.studentId))
    .where(eq(links.parentId, param('parentId')))
    .orderBy(links.createdAt, users.name),
);

export const childrenOf = (ctx: Context, parentId: string) => findChildren(ctx, { parentId, now: ctx.now });

export async function listChildren(ctx: Context, parent: Viewer) {
  const children = await childrenOf(ctx, parent.id);
  return whole(
    children.map((family): Unsent<Child> => ({
      id: family.studentId,
      name: family.studentName,
      level: family.level,
      delegated: family.delegatedBy !== null,
      delegatedBy: family.parents.find(({ id }) => id === family.delegatedBy) ?? null,
      otherParent: family.parents.find(({ id }) => id !== parent.id) ?? null,
      monthlyLimit: family.monthlyLimit,
      hasLogin: family.email !== null,
      nextLesson: family.nextLesson,
      whyNotBook: whyNotBook(family, parent),
      actions: openActions(childRules, family),
    })),
  );
}

export async function showChild(ctx: Context, parent: Viewer, studentId: string) {
  const { items } = await listChildren(ctx, parent);
  return found(
    items.find(({ id }) => id === studentId),
    'child',
  );
}
