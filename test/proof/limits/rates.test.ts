import { expect, test } from 'vitest';
import { testPassword as password } from '../../../dev/logins';
import { rates, spend } from '../../../server/src/platform/rateLimits';
import { clusterOf } from '../support/cluster';
import { send } from '../support/send';
import { report, sized, tally, times } from '../support/size';

const cluster = clusterOf(2, { limitAddresses: true, trustedProxies: 1 });
let turn = 0;

/** Goes to the servers in turn, as their proxy would. The addresses are those set aside for documentation. */
const from = (address: string, route: string, input: object, { token } = {}) =>
  send(cluster.servers[turn++ % 2], route, input, { token, headers: { 'X-Forwarded-For': address } });

const statusesOf = async (sending) => tally((await Promise.all(sending)).map(({ status }) => String(status)));
const newcomer = (email: string) => ({ email, password, name: 'Pupil', role: 'student' });
const wrongGuess = { password: 'not the password', code: '000000', linkCode: '000000' };

test.for([
  ['wrongPassword', 'signIn', 401],
  ['resetCode', 'requestResetCode', 204],
  ['wrongResetCode', 'resetPassword', 400],
  ['wrongLinkCode', 'linkChild', 404],
  ['message', 'sendMessage', 201],
])('the %s limit holds for an account across servers and addresses', async ([rate, route, usual]) => {
  const [tutor, { parent, child }] = await Promise.all([cluster.tutor(), cluster.family()]);
  const { threadId } = await cluster.book(parent, { tutor, student: child, start: '2027-02-03T10:00:00Z' });
  const input = { ...wrongGuess, email: parent.email, id: threadId, text: 'Hello' };
  const { points, minutes } = rates[rate];

  const burst = await Promise.all(times(points + 4, (index) => from(`192.0.2.${index}`, route, input, parent)));

  expect(await statusesOf(burst)).toEqual({ [usual]: points, 429: 4 });
  const wait = Number(burst.find(({ status }) => status === 429).headers.get('Retry-After'));
  expect(wait).toBeGreaterThan(0);
  expect(wait).toBeLessThanOrEqual(minutes * 60);
});

test.for([
  ['wrongPasswordByAddress', 'signIn', 401, () => '198.51.100.1'],
  ['signUpByAddress', 'signUp', 201, () => '198.51.100.2'],
  ['resetCodeByAddress', 'requestResetCode', 204, (index) => `2001:db8:0:1::${index + 1}`],
  ['wrongLinkCodeByAddress', 'linkChild', 404, () => '198.51.100.3'],
])('the %s limit holds across servers, whatever address the client claims', async ([rate, route, usual, address]) => {
  const parent = await cluster.parent();
  const input = (index: number) => ({ ...newcomer(`${route}${index}@example.com`), ...wrongGuess });
  for (let used = 0; used < rates[rate].points - 3; used++)
    await spend({ ...cluster.services, limitAddresses: true }, rate, address(0));

  const burst = times(5, (index) => from(`192.0.2.${index}, ${address(index)}`, route, input(index), parent));

  expect(await statusesOf(burst)).toEqual({ [usual]: 3, 429: 2 });
  expect(await from('198.51.100.200', route, input(5), parent)).toMatchObject({ status: usual });
});

test('a school behind one address signs up, mistypes and signs in, a class at a time', async () => {
  const { classes, pupils } = sized({ classes: 1, pupils: 15 }, { classes: 15, pupils: 30 });

  for (let form = 0; form < classes; form++) {
    const everyPupil = (route: string, changes = {}) =>
      statusesOf(
        times(pupils, (seat) => from('203.0.113.1', route, { ...newcomer(`${form}.${seat}@example.com`), ...changes })),
      );

    expect(await everyPupil('signUp')).toEqual({ 201: pupils });
    expect(await everyPupil('signIn', wrongGuess)).toEqual({ 401: pupils });
    expect(await everyPupil('signIn')).toEqual({ 200: pupils });
  }
  report('A school behind one address', { pupils: classes * pupils });
});
