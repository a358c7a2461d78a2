import { beforeEach, expect, test } from 'vitest';
import { open, send } from '../support/send';
import { callers } from './callers';
import { household } from './household';

const home = household();
beforeEach(async () => void (await home.restore()));

const unsubscribeUrl = () => /Unsubscribe: (\S+)/.exec(home.agency.mailTo(home.parent).find(isNote).text)[1];
const isNote = ({ subject }) => subject.includes('note');
const tokenIn = (url: string) => url.split('/').at(-1);

const leavers = ['unlinked parent', 'suspended tutor'];

test.for(leavers)('the %s’s earlier feed, download and request key no longer show the child', async (caller) => {
  const { role, become } = callers[caller];
  const { api, token } = home[role];
  const links = [await api.createCalendarFeed(), await api.linkOwnData()];
  const keyed = { token, headers: { 'Idempotency-Key': 'kept' } };
  async function showingLesson() {
    const repeated = await send(home.agency, 'dropProposal', { id: home.coming.id }, keyed);
    const opened = await Promise.all(links.map(({ url }) => open(url)));
    return [repeated, ...opened].map(({ text }) => text.includes(home.coming.id));
  }
  expect(await showingLesson()).toEqual([true, true, true]);

  await become(home);

  expect(await showingLesson()).toEqual([false, false, false]);
});

test.for(leavers)('mail that was waiting is not sent to the %s', async (caller) => {
  const { agency, coParent, coming } = home;
  const { role, become } = callers[caller];
  for (const { api } of [home[role], home.child]) await api.updateMe({ emailNotices: true });
  agency.mailbox.mood = 'refusing';
  await coParent.api.cancelBooking({ id: coming.id });
  await agency.runJobs();
  await become(home);
  const earlier = agency.mailbox.received.length;

  agency.mailbox.mood = 'accepting';
  await agency.runJobs();

  const aboutChild = agency.mailbox.received
    .slice(earlier)
    .filter(({ text }) => text.includes(coming.id) || text.includes(home.child.name));
  expect(aboutChild.map(({ to }) => to)).toContain(home.child.email);
  expect(aboutChild.map(({ to }) => to)).not.toContain(home[role].email);
});

test('a download ends with the session that asked for it', async () => {
  const { url } = await home.parent.api.linkStatement({ month: '2027-02' });
  await home.parent.api.signOut();

  expect(await open(url)).toMatchObject({ status: 401 });
});

test('a feed ends with its account', async () => {
  const { url } = await home.child.api.createCalendarFeed();
  await home.child.api.deleteAccount({ password: home.child.password });

  expect(await open(url)).toMatchObject({ status: 404 });
});

test('a token opens only its own kind of door, and nothing once it is altered', async () => {
  const { agency, parent } = home;
  const doors = {
    [parent.token]: (token) => send(agency, 'getMe', {}, { token }),
    [tokenIn((await parent.api.linkOwnData()).url)]: (token) => open(`${agency.url}/download/${token}`),
    [tokenIn(unsubscribeUrl())]: (token) => open(`${agency.url}/unsubscribe/${token}`),
  };
  const unsigned = (token) => `${Buffer.from('{"alg":"none"}').toString('base64url')}.${token.split('.')[1]}.`;
  const tokens = Object.keys(doors).flatMap((token) => [token, unsigned(token), token.slice(0, -4)]);

  for (const [key, knock] of Object.entries(doors)) {
    for (const token of tokens) expect((await knock(token)).status).toBeOneOf(token === key ? [200] : [401, 404]);
  }
});

test('unsubscribing takes a POST, turns off one list and shows nothing of the reader', async () => {
  const { api, name, email } = home.parent;
  const pages = [await open(unsubscribeUrl())];
  expect(await api.getMe()).toMatchObject({ emailNotes: true, emailNotices: true });

  pages.push(await open(unsubscribeUrl(), 'POST'));

  expect(await api.getMe()).toMatchObject({ emailNotes: false, emailNotices: true });
  for (const detail of [name, email, home.child.name]) expect(JSON.stringify(pages)).not.toContain(detail);
});

test('marking another’s notice read does nothing', async () => {
  await home.coParent.api.readNotices({ noticeId: home.notice.id, andEarlier: true });

  expect((await home.parent.api.listNotices()).items.filter(({ read }) => read)).toEqual([]);
});
