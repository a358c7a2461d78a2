import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** For rows whose order matters even when the clock stands still. */
export const risingId = () => bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();

export const instant = (name = '') => timestamp(name, { withTimezone: true, precision: 3 });
