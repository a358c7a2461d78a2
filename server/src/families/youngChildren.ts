import type { Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { claimingEmail } from '../accounts/credentials';
import { hashPassword } from '../accounts/passwords';
import { createAccount } from '../accounts/signUp';
import { requireLevel } from '../agency/agency';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { students, users } from '../schema';
import { tellFamily } from './announce';
import { childRules, showChild } from './children';
import { lockOwnFamily, ownFamily } from './family';
import { addLink } from './linkCodes';

export async function addChild(tx: Transaction, parent: Caller, { name, level }: Parsed<'addChild'>) {
  await requireLevel(tx, level);
  const child = await createAccount(tx, { role: 'student', name, timezone: parent.timezone });
  await tx.db.update(students).set({ level }).where(eq(students.userId, child.id));
  await addLink(tx, parent.id, await ownFamily(tx, child, child.id));
  return showChild(tx, parent, child.id);
}

export async function giveLogin(tx: Transaction, parent: Caller, { id, email, password }: Parsed<'giveChildLogin'>) {
  const family = await lockOwnFamily(tx, parent, id);
  raise(childRules.giveLogin(family));
  await claimingEmail(
    tx.db
      .update(users)
      .set({ email, passwordHash: await hashPassword(password) })
      .where(eq(users.id, id)),
  );
  await tellFamily(tx, id, parent.id, say`${family.studentName} now has a login`, say`${parent.name} set it up.`);
  return showChild(tx, parent, id);
}
