// Keeps a database as this version stores it, for every later version to open: `npm run fixture -- <version>`.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { only } from '../server/src/platform/database';
import { hoursAfter } from '../server/src/platform/time';
import { apiClient } from './client';
import { dropDatabase, siblingDatabase } from './database';
import { logins, testPassword } from './logins';
import { seedAgency } from './seed/agency';
import { seedPeople } from './seed/people';
import { startDevServer } from './server/devServer';
import { runJobs } from './server/runJobs';

const version = process.argv[2];
if (!version) throw new Error('Name the version: npm run fixture -- 1.1.0');

const databaseUrl = siblingDatabase('chalkhour_fixture');
await dropDatabase(databaseUrl);
const server = await startDevServer({ databaseUrl });
await seedAgency(server.services);
await seedPeople(server);

async function signIn({ email }: { email: string }) {
  const { token } = await apiClient(server.url).signIn({ email, password: testPassword });
  return { token, api: apiClient(server.url, token) };
}
const [parent, tutor] = [await signIn(logins.parent), await signIn(logins.tutor)];

// What the seed lacks: a draft, a proposal and a skipped week, with the mail about both still waiting.
const noted = only((await tutor.api.listBookings({ when: 'noted' })).items);
await tutor.api.saveNote({ id: noted.id, text: 'An edit, not yet published', status: 'draft' });
const coming = (await parent.api.listBookings()).items.filter(({ tutorId }) => tutorId === noted.tutorId);
const [proposed, skipped] = [only(coming.slice(1)), only(coming.slice(2))];
server.mailbox.mood = 'refusing';
await tutor.api.proposeTime({ id: proposed.id, start: hoursAfter(new Date(proposed.start), 1).toISOString() });
await tutor.api.cancelBooking({ id: skipped.id });
await runJobs(server.services);

const users = [];
for (const { token, api } of [parent, tutor, await signIn(logins.delegatedChild), await signIn(logins.adultStudent)]) {
  users.push({ token, ownData: (await (await fetch((await api.linkOwnData()).url)).json()) as unknown });
}
await server.stop();

const dump = execFileSync('pg_dump', ['--rows-per-insert=1000', '--no-owner', '--no-privileges', databaseUrl], {
  encoding: 'utf8',
  maxBuffer: 1e8,
});
await dropDatabase(databaseUrl);
// Lines that begin with a backslash are for psql, and the test loads the dump without it.
const fixture = { now: server.clock.now(), users, sql: dump.replace(/^\\.*$/gm, '') };
writeFileSync(`test/fixtures/database-${version}.json.gz`, gzipSync(JSON.stringify(fixture)));
