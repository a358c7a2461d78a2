import type { SchedulingMode } from '@chalkhour/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { subquery } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { NIL_ID } from '../platform/paging';

// Who may see and who may book for a student. Every subject asks, so these stand before them all.

export interface Person {
  id: string;
  name: string;
}

/** What decides who books for a student. */
export interface Custody {
  studentName: string;
  hasParent: boolean;
  delegatedBy: string | null;
}

export function schedulingMode({ hasParent, delegatedBy }: Custody): SchedulingMode {
  if (!hasParent) return 'self';
  return delegatedBy ? 'delegated' : 'parent';
}

/** For the student or one of their parents: null when they are the one who books, moves and cancels. */
export function whyNotBook(custody: Custody, { role }: Pick<Viewer, 'role'>) {
  const parentManages = schedulingMode(custody) === 'parent';
  if (role === 'student')
    return parentManages ? 'Your parent manages your lessons. Ask them to book, or to let you manage them.' : null;
  return parentManages
    ? null
    : `${custody.studentName} manages their own lessons. You can change that in Manage Children.`;
}

/** A student's parents, the first to link first. */
export const parentsOf = (studentId: SQLWrapper) =>
  subquery<Person[]>(sql`
    select coalesce(json_agg(json_build_object('id', parent.id, 'name', parent.name) order by link.created_at, link.seat), '[]')
    from links link join users parent on parent.id = link.parent_id where link.student_id = ${studentId}`);

export const hasParent = (studentId: SQLWrapper) =>
  subquery<boolean>(sql`select count(*) > 0 from links link where link.student_id = ${studentId}`);

/** A user's own id and their children's, as an array. */
export const selfAndChildren = (userId: SQLWrapper | string) =>
  sql`(array(select link.student_id from links link where link.parent_id = ${userId}) || ${userId}::uuid)`;

/** Whether a lesson, series or thread is one that the user gives, takes or is now a parent in. */
export const concerns = (row: { studentId: SQLWrapper; tutorId: SQLWrapper }, userId: SQLWrapper | string) =>
  sql`(${row.tutorId} = ${userId} or ${row.studentId} = any ${selfAndChildren(userId)})`;

/** The id to give `concerns`. A suspended tutor's matches nothing. */
export const seeingAs = (viewer: Viewer) => (viewer.suspended ? NIL_ID : viewer.id);

export const nameOf = (userId: SQLWrapper) =>
  subquery<string>(sql`select named.name from users named where named.id = ${userId}`);
