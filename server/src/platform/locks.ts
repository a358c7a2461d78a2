import type { Transaction } from './context';
import { Restart, statement } from './database';

/** A transaction takes its locks in this order, so no two can wait for each other. */
export const lockSpace = { migration: 1, caller: 2, people: 3 } as const;

const take = statement('select pg_advisory_xact_lock($1, key) from unnest($2::int[]) as key');

const keysOf = (ids: string[]) => [...new Set(ids.map((id) => parseInt(id.slice(0, 8), 16) | 0))].sort((a, b) => a - b);

/** Lets one user make one write at a time. */
export const lockCaller = (tx: Transaction, userId: string) => take(tx, lockSpace.caller, keysOf([userId]));

/**
 * A person's lock guards their calendar, their wallet and their family. Call this once in a transaction, with everyone
 * that it concerns.
 */
export const lockPeople = (tx: Transaction, ids: string[]) => take(tx, lockSpace.people, keysOf(ids));

export const lockThenRead = async <State>(tx: Transaction, ids: string[], read: () => Promise<State>) =>
  (await Promise.all([lockPeople(tx, ids), read()]))[1];

/** For when it takes a read to learn whom to lock. Gives what that read says once they are locked. */
export async function readLocked<State>(
  tx: Transaction,
  read: () => Promise<State>,
  peopleIn: (state: State) => string[],
) {
  const locked = new Set(peopleIn(await read()));
  const state = await lockThenRead(tx, [...locked], read);
  if (!peopleIn(state).every((id) => locked.has(id))) throw new Restart();
  return state;
}
