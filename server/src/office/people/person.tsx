import { eq, sql } from 'drizzle-orm';
import type { VNode } from 'preact';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import { param, prepared } from '../../platform/database';
import { found } from '../../platform/refusal';
import { users, wallets } from '../../schema';
import { to } from '../links';
import { page } from '../routes';
import { Tabs, When } from '../ui/parts';
import { roleNames } from '../ui/wording';

const findAccount = prepared((db) => {
  const { id, role, name, email, createdAt, deletedAt } = users;
  const [available, held] = [sql<number>`coalesce(available, 0)`, sql<number>`coalesce(held, 0)`];
  return db
    .select({ id, role, name, email, createdAt, deletedAt, available, held })
    .from(users)
    .leftJoin(wallets, eq(wallets.accountId, id))
    .where(eq(id, param('id')));
});

export const readAccount = async (ctx: Context, id: string) => found((await findAccount(ctx, { id }))[0], 'person');
export type Account = Awaited<ReturnType<typeof readAccount>>;

const familyTabs = {
  '': 'Overview',
  lessons: 'Lessons',
  ledger: 'Ledger',
  purchases: 'Purchases',
  messages: 'Messages',
  audit: 'Audit log',
};
const { ledger: _ledger, purchases: _purchases, ...tutorTabs } = familyTabs;

/** One tab of a person's pages, under their name. */
export const personTab = <Input extends { id: string }>(
  tab: keyof typeof familyTabs,
  input: z.ZodType<Input>,
  show: (ctx: Context, person: Account, input: Input) => Promise<VNode>,
) =>
  page(to.person(':id', tab), input, async (ctx, _desk, asked) => {
    const person = await readAccount(ctx, asked.id);
    const { id, role, name, email, createdAt, deletedAt } = person;
    return {
      title: name,
      about: (
        <>
          {roleNames[role]} · {email ?? 'No login'} · {deletedAt ? 'Deleted' : 'Joined'}{' '}
          <When at={deletedAt ?? createdAt} dateOnly />
        </>
      ),
      back: role === 'tutor' ? { label: 'Tutors', href: to.tutors } : { label: 'People', href: to.people },
      body: (
        <>
          <Tabs
            label="This person"
            tabs={role === 'tutor' ? tutorTabs : familyTabs}
            current={tab}
            href={(key) => to.person(id, key)}
          />
          {await show(ctx, person, asked)}
        </>
      ),
    };
  });
