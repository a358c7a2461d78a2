import { roles } from '@chalkhour/contract';
import { boolean, date, index, json, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';

export const role = pgEnum('user_role', roles);

export const users = pgTable('users', {
  id: randomId(),
  role: role().notNull(),
  name: text().notNull(),
  /** Lower case. Null for a child with no login and for a deleted account. */
  email: text().unique('users_email_unique'),
  passwordHash: text(),
  signUpKey: text(),
  resetCodeHash: text(),
  resetCodeExpiresAt: instant(),
  emailNotes: boolean().notNull().default(false),
  emailNotices: boolean().notNull().default(false),
  emailAsked: boolean().notNull().default(false),
  pushOn: boolean().notNull().default(true),
  timezone: text().notNull(),
  feedToken: text().unique('users_feed_token_unique'),
  topUpWarnedFor: date(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});

export const userId = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  { id: randomId(), userId: userId().notNull(), lastUsedAt: instant().notNull(), pushToken: text() },
  (table) => [index('sessions_user').on(table.userId), index('sessions_push_token').on(table.pushToken)],
);

export const rememberedAnswers = pgTable(
  'remembered_answers',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
