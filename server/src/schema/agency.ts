import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

export const agency = pgTable(
  'agency',
  {
    onlyRow: boolean().primaryKey().default(true),
    name: text().notNull().default('Chalkhour'),
    contact: text().notNull().default(''),
    currency: text().notNull().default('GBP'),
    timezone: text().notNull().default('Europe/London'),
    bankDetails: text().notNull().default(''),
    subjects: text().array().notNull().default([]),
    levels: text().array().notNull().default([]),
  },
  () => [check('agency_has_one_row', sql`only_row`)],
);
