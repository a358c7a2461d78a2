import { routeNames } from '@chalkhour/contract';
import { expect, test } from 'vitest';
import { DEV_SECRET } from '../../../dev/server/devServer';
import { createLog } from '../../../server/src/platform/log';
import { household } from '../access/household';
import { rightfulRequest } from '../access/requests';
import { open, send } from '../support/send';
import { WRITTEN_TABLES } from '../support/snapshot';

let logged = '';
const home = household({ log: createLog('trace', { write: (line) => (logged += line) }) });

async function callEveryRoute(afterEach?: () => Promise<unknown>) {
  for (const route of routeNames.filter((name) => name !== 'signOut')) {
    const { input, token } = await rightfulRequest(home, route);
    await send(home.agency, route, input, { token });
    await afterEach?.();
  }
}

/** Has every write fail with an error that quotes the whole row. */
const FAIL_LOUDLY = `
  create function fail_loudly() returns trigger language plpgsql as $$ begin raise E'Bad row\\n    at %', new; end $$;
  ${WRITTEN_TABLES.map((table) => `create trigger fail before insert or update on ${table} for each row execute function fail_loudly();`).join('')}`;

test('the log holds no secret or personal text, when things work and when they fail', async () => {
  const { agency, parent, child, tutor, coming, strangersCode } = home;
  const links = [await parent.api.createCalendarFeed(), await parent.api.linkOwnData()].map(({ url }) => url);
  await Promise.all(links.map((url) => open(url)));
  agency.mailbox.mood = 'refusing';
  await tutor.api.cancelBooking({ id: coming.id });
  await agency.runJobs();
  await callEveryRoute(home.restore);
  await agency.sql(FAIL_LOUDLY);
  await callEveryRoute();

  for (const event of ['"status":200', '"status":500', 'a request failed', 'a job failed'])
    expect(logged).toContain(event);
  const secrets = [DEV_SECRET, parent.password, parent.token, '$2b$', strangersCode.linkCode, 'push-token-of-a-phone'];
  const personal = ['@example.com', parent.name, child.name, tutor.name, 'Newcomer', 'Much better', 'See you on'];
  const linkTokens = links.map((url) => url.split('/').at(-1).replace('.ics', ''));
  expect([...secrets, ...personal, ...linkTokens].filter((text) => logged.includes(text))).toEqual([]);
});
