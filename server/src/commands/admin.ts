import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { values } from '@chalkhour/contract';
import { config } from 'dotenv';
import {
  createAdministrator,
  findAdministrator,
  listAdministrators,
  setPassword,
} from '../office/access/administrators';
import { migrationsFolder } from '../paths';
import { openPool, wrap } from '../platform/database';
import { explainFailedStart } from '../platform/lifecycle';
import { createLog } from '../platform/log';
import { migrateDatabase } from '../platform/migrate';
import { badField, found, parseInput, Refusal } from '../platform/refusal';
import { databaseSettings, readSettings } from '../platform/settings';

const usage = `Manages who can sign in to the back office.

  npm run admin -- create <email> [--name "Full Name"]
  npm run admin -- reset <email>      sets a new password
  npm run admin -- remove <email>
  npm run admin -- list

It asks for the password, or reads it from standard input. It never takes one as an argument.`;

function stopWith(message: string): never {
  console.error(message);
  process.exit(1);
}

function readArguments() {
  try {
    return parseArgs({ allowPositionals: true, options: { name: { type: 'string' } } });
  } catch {
    return stopWith(usage);
  }
}

async function askPassword() {
  const terminal = process.stdin.isTTY;
  // With no output, nothing that is typed is shown.
  const reader = createInterface({ input: process.stdin, terminal }).on('SIGINT', () => stopWith(''));
  const lines = reader[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<unknown> {
    if (terminal) process.stderr.write(prompt);
    const { value } = await lines.next();
    if (terminal) process.stderr.write('\n');
    return value;
  }
  const password = parseInput(values.newPassword, await ask('Password: '));
  if (terminal && (await ask('Password again: ')) !== password) throw badField('password', 'The passwords differ');
  reader.close();
  return password;
}

const { positionals, values: options } = readArguments();
const [command = '', address] = positionals;
if (!['create', 'reset', 'remove', 'list'].includes(command) || positionals.length !== (command === 'list' ? 1 : 2))
  stopWith(usage);

config({ quiet: true });
const log = createLog('silent');
const pool = openPool(readSettings(databaseSettings).DATABASE_URL, log);
const store = { db: wrap(pool) };

async function run() {
  await migrateDatabase({ pool, log }, migrationsFolder);
  if (command === 'list') {
    const all = await listAdministrators(store);
    return all.map(({ email, name }) => `${email}\t${name}`).join('\n') || 'There is no administrator yet.';
  }
  const email = parseInput(values.email, address);
  if (command === 'create') {
    const name = parseInput(values.personName, options.name ?? email.split('@')[0]);
    await createAdministrator(store, email, name, await askPassword());
    return `${email} can now sign in at /office.`;
  }
  found(await findAdministrator(store, email), 'administrator');
  await setPassword(store, email, command === 'reset' ? await askPassword() : null);
  return command === 'reset' ? `${email} has a new password, and is signed out.` : `${email} can no longer sign in.`;
}

console.log(
  await run().catch((error) => (error instanceof Refusal ? stopWith(error.message) : explainFailedStart(error))),
);
await pool.end();
