import { config } from 'dotenv';
import { findBreaches, promises } from '../invariants';
import { openPool } from '../platform/database';
import { explainFailedStart } from '../platform/lifecycle';
import { createLog } from '../platform/log';
import { databaseSettings, readSettings } from '../platform/settings';

config({ quiet: true });
const pool = openPool(readSettings(databaseSettings).DATABASE_URL, createLog('silent'), 1);
const breaches = await findBreaches(pool).catch(explainFailedStart);
await pool.end();

for (const promise of promises) {
  const breach = breaches.find((each) => each.promise === promise);
  console.log(
    breach
      ? `BROKEN  ${promise}: ${breach.count} at fault, such as ${breach.examples.join(', ')}`
      : `ok      ${promise}`,
  );
}
process.exitCode = breaches.length > 0 ? 1 : 0;
