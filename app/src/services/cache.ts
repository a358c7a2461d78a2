import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export interface CachedReply {
  key: string;
  route: string;
  body: string;
  pages: number;
  updatedAt: string;
}

/** The schema's version is the number of these that have run. Add to the end; never edit one. */
const migrations = [
  `CREATE TABLE replies (
    account TEXT NOT NULL, key TEXT NOT NULL, route TEXT NOT NULL, body TEXT NOT NULL,
    pages INTEGER NOT NULL, updatedAt TEXT NOT NULL, PRIMARY KEY (account, key))`,
];
const repliesKept = 200;

async function open() {
  const database = await openDatabaseAsync('chalkhour.db');
  const schema = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (let version = schema?.user_version ?? 0; version < migrations.length; version++) {
    await database.execAsync(`BEGIN; ${migrations[version]}; PRAGMA user_version = ${version + 1}; COMMIT`);
  }
  await database.execAsync('PRAGMA secure_delete = ON');
  return database;
}

let opening: Promise<SQLiteDatabase> | undefined;
let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs work in the order asked, so that a late save cannot follow a wipe. The app works without its cache, as it must
 * in a second browser tab or on a full disk, so a failure only gives `undefined`.
 */
function inTurn<Result>(work: (database: SQLiteDatabase) => Promise<Result>) {
  const turn = queue.then(async () => work(await (opening ??= open()))).catch(() => undefined);
  queue = turn;
  return turn;
}

export const cache = {
  /** Gives the account's latest replies, oldest first, and deletes all others. */
  load: (account: string) =>
    inTurn(async (database) => {
      await database.runAsync(
        'DELETE FROM replies WHERE rowid NOT IN (SELECT rowid FROM replies WHERE account = ? ORDER BY updatedAt DESC LIMIT ?)',
        [account, repliesKept],
      );
      return database.getAllAsync<CachedReply>('SELECT * FROM replies ORDER BY updatedAt');
    }),

  save: (account: string, { key, route, body, pages, updatedAt }: CachedReply) =>
    inTurn((database) =>
      database.runAsync('REPLACE INTO replies VALUES (?, ?, ?, ?, ?, ?)', [
        account,
        key,
        route,
        body,
        pages,
        updatedAt,
      ]),
    ),

  remove: (key: string) => inTurn((database) => database.runAsync('DELETE FROM replies WHERE key = ?', [key])),

  wipe: () => inTurn((database) => database.execAsync('DELETE FROM replies')),
};
