import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { clusterOf } from '../support/cluster';
import { startProxy } from '../support/proxy';
import { seededRandom } from '../support/random';
import { report, sized, soaking } from '../support/size';
import { until } from '../support/until';
import { Load } from './load';

const KILLS = sized(2, 100);
const CUTS = sized(3, 100);
const LOST_REPLIES = sized(12, 500);
const OUTAGE_MS = sized(1000, 60_000);
const LONGER_THAN_A_SEND_WAITS_MS = 17_000;

const cluster = clusterOf(3, { runsSweeps: true });
const load = new Load(cluster);
const random = seededRandom();

const countMail = async (condition = 'true') =>
  (await cluster.sql(`select from graphile_worker.jobs where task_identifier ~ '^mail_' and ${condition}`)).length;

async function restart(server) {
  await server.kill();
  await server.start();
}

async function takeDatabaseAway(ms: number) {
  cluster.database.away = true;
  cluster.database.cutAll();
  await sleep(ms);
  expect(await healthOfEach()).toEqual([503, 503, 503]);
}

const healthOfEach = () =>
  Promise.all(cluster.servers.map(async ({ url }) => url && (await fetch(`${url}/health`)).status));

async function hangMail() {
  cluster.mailbox.mood = 'hanging';
  const goal = load.acknowledged.lessons.length + 20;
  await until(() => load.acknowledged.lessons.length >= goal);
  await until(() => countMail('locked_at is not null'));
}

async function loseReplies(proxy, request: RegExp) {
  proxy.losesReplyTo = (sent) => request.test(sent) && random.chance(0.3);
  await until(() => proxy.repliesLost >= LOST_REPLIES);
  proxy.losesReplyTo = () => false;
}

describe('three servers under load carry on', () => {
  beforeAll(() => load.start());

  afterEach(async () => {
    cluster.mailbox.mood = 'accepting';
    cluster.database.away = false;
    await load.goesOn();
    expect(load.failures).toEqual([]);
    await cluster.expectSound();
    await until(async () => (await healthOfEach()).every((status) => status === 200));
  });

  test('failing no request while SMTP refuses and then hangs', async () => {
    cluster.mailbox.mood = 'refusing';
    await Promise.all([until(() => countMail('last_error is not null')), sleep(OUTAGE_MS / 2)]);
    await Promise.all([hangMail(), sleep(OUTAGE_MS / 2)]);

    expect(load.retries).toBe(0);
  });

  test('after the database is away as hanging sends give up', async () => {
    await hangMail();
    await takeDatabaseAway(Math.max(OUTAGE_MS, LONGER_THAN_A_SEND_WAITS_MS));
    const sent = cluster.mailbox.received.length;
    cluster.mailbox.mood = 'accepting';
    cluster.database.away = false;

    await until(() => cluster.mailbox.received.length > sent);
  });

  test(`after every database connection is cut, ${CUTS} times`, async () => {
    for (let cut = 0; cut < CUTS; cut++) {
      cluster.database.cutAll();
      await load.goesOn();
    }
  });

  // The servers notice only when a query has waited a minute.
  test.runIf(soaking)('after every database connection falls silent', () => cluster.database.silenceAll());

  test(`after the database’s reply to ${LOST_REPLIES} commits is lost`, () => loseReplies(cluster.database, /commit/));

  test(`after their own reply to ${LOST_REPLIES} writes is lost`, async () => {
    const network = await startProxy(cluster.servers[0].url);
    load.via = network.url;
    await loseReplies(network, /^POST/);
    load.via = undefined;
    await network.stop();
  });

  test('after all are killed with mail in hand', async () => {
    await hangMail();
    await Promise.all(cluster.servers.map((server) => server.kill()));
    cluster.mailbox.mood = 'accepting';
    await Promise.all(cluster.servers.map((server) => server.start()));
  });

  test(`after ${KILLS} kills`, async () => {
    let kills = 0;
    const harry = async (server) => {
      while (kills++ < KILLS) await sleep(random.between(200, 1500)).then(() => restart(server));
    };
    await Promise.all(cluster.servers.map(harry));
  });
});

describe('afterwards', () => {
  beforeAll(() => load.stop());

  test('all that was acknowledged is stored, once', async () => {
    const { purchases, lessons } = load.acknowledged;
    const byId = (a, b) => (a.id < b.id ? -1 : 1);

    expect(load.failures).toEqual([]);
    expect(await cluster.sql('select id, status from purchases order by id')).toEqual(
      purchases.map(({ id }) => ({ id, status: 'succeeded' })).sort(byId),
    );
    expect(await cluster.sql('select id, payment, revision from bookings order by id')).toEqual(
      lessons.map(({ id }) => ({ id, payment: 'released', revision: 2 })).sort(byId),
    );
    await cluster.expectSound();
  });

  test('each email arrives, and any repeat has the same Message-ID', async () => {
    const began = performance.now();
    await until(async () => {
      // The soak waits for the servers. The quick run ages the queue's locks, and calls the sweep that cron would.
      if (!soaking) {
        await cluster.sql(`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'
          where id in (select id from graphile_worker._private_jobs for update skip locked)`);
        await cluster.sql(`select graphile_worker.add_job('retry_waiting_messages')`);
      }
      return (await countMail()) === 0;
    }, 500);

    const { received } = cluster.mailbox;
    const distinct = new Map(received.map((mail) => [mail.headers.find((line) => /^Message-ID/i.test(line)), mail]));
    expect([...distinct.values()].map(({ text }) => /lesson\/(\S+)/.exec(text)[1]).sort()).toEqual(
      load.acknowledged.lessons.map(({ id }) => id).sort(),
    );
    report('Faults', {
      writes: load.acknowledged.writes,
      retries: load.retries,
      emails: distinct.size,
      repeats: received.length - distinct.size,
      secondsToLastEmail: Math.round((performance.now() - began) / 1000),
    });
  });
});
