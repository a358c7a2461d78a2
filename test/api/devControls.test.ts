import { expect } from 'vitest';
import { test } from '../support/agency';

test('the dev controls set the clock, approve a tutor, run the jobs and show the mail', async ({ agency }) => {
  const control = async (method, path, body?) =>
    (
      await fetch(`${agency.url}/dev/${path}`, {
        method,
        body: JSON.stringify(body),
        headers: { 'Content-Type': 'application/json' },
      })
    ).json();

  await control('PUT', 'clock', { now: '2026-05-05T05:05:00Z' });
  const tutor = await agency.tutor({ approved: false });
  expect((await tutor.api.getMe()).createdAt).toBe('2026-05-05T05:05:00.000Z');
  await control('POST', `tutors/${tutor.id}/approve`);
  expect((await tutor.api.getTutorProfile()).approved).toBe(true);

  await agency.visitor.requestResetCode({ email: tutor.email });
  await control('POST', 'jobs/run');
  expect(await control('GET', 'mail')).toMatchObject({
    items: [{ to: tutor.email, subject: 'Reset your Chalkhour password' }],
  });
  await control('PUT', 'clock', { now: null });
  expect(agency.clock.stoppedAt).toBeNull();
});
