import { counted, type Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { requireLevel } from '../agency/agency';
import { addressing, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { students, users, type Phrase } from '../schema';
import { tellFamily } from './announce';
import { childRules, showChild } from './children';
import { lockOwnFamily } from './family';

export async function updateChild(
  tx: Transaction,
  parent: Caller,
  { id, delegated, monthlyLimit, name, level }: Parsed<'updateChild'>,
) {
  const family = await lockOwnFamily(tx, parent, id);
  const set = (changes: Partial<typeof students.$inferInsert>) =>
    tx.db.update(students).set(changes).where(eq(students.userId, id));
  const tell = (title: Phrase) => tellFamily(tx, id, parent.id, title, say`${parent.name} made the change.`);

  if (delegated !== undefined && delegated !== (family.delegatedBy !== null)) {
    raise(childRules.delegate(family));
    await set({ delegatedBy: delegated ? parent.id : null });
    await tell(
      delegated
        ? addressing(id, 'You now manage your own lessons', `${family.studentName} now manages their own lessons`)
        : say`A parent now manages lessons for ${addressing(id, 'you', family.studentName)}`,
    );
  }
  if (monthlyLimit !== undefined && monthlyLimit !== family.monthlyLimit) {
    await set({ monthlyLimit });
    const limit = monthlyLimit === null ? 'no monthly limit' : `a monthly limit of ${counted(monthlyLimit, 'credit')}`;
    await tell(say`${addressing(id, 'You now have', `${family.studentName} now has`)} ${limit}`);
  }
  if (name ?? level) raise(childRules.edit(family));
  if (name) await tx.db.update(users).set({ name }).where(eq(users.id, id));
  if (level) {
    await requireLevel(tx, level);
    await set({ level });
  }
  return showChild(tx, parent, id);
}
