import * as canned from '../../app/support/canned';
import type { Phone } from './phone';

export interface Stop {
  name: string;
  path: string;
  /** Opens a sheet, or brings the screen to another state. */
  act?(phone: Phone): Promise<unknown>;
}

const { lesson, heldLesson, proposedLesson, unmarkedLesson, unwrittenLesson, tutor, student, child, youngChild } =
  canned;

const stop = (name: string, path: string, ...buttons: (string | RegExp)[]): Stop => ({
  name,
  path,
  ...(buttons.length > 0 && {
    async act(phone) {
      for (const button of buttons) await phone.tap(button);
    },
  }),
});

const booking = new URLSearchParams({
  tutorId: tutor.id,
  studentId: student.id,
  subject: 'Maths',
  level: 'GCSE',
  start: canned.quote.dates[0].start,
  durationMin: '60',
  location: 'online',
});

/** Every screen and sheet, for each kind of user, on the fake API. */
export const tours = {
  visitor: {
    user: undefined,
    stops: [
      stop('welcome', 'welcome'),
      stop('sign-in', 'sign-in'),
      stop('sign-up', 'sign-up'),
      stop('sign-up-errors', 'sign-up', 'Create account'),
      stop('reset', 'reset-password'),
    ],
  },
  parent: {
    user: canned.parent,
    stops: [
      stop('home', 'home'),
      stop('find', 'find'),
      stop('find-dates', 'find', /^Dates/),
      stop('find-hours', 'find', /^Time of day/),
      stop('tutor', `tutor/${tutor.id}`),
      stop('tutor-lesson', `tutor/${tutor.id}`, /^Lesson:/),
      stop('tutor-wait', `tutor/${tutor.id}`, /^Tell me when/),
      stop('confirm', `confirm?${booking}`),
      stop('confirm-weekly', `confirm?${booking}&repeatWeekly=true`),
      stop('schedule', 'schedule'),
      stop('weekly', 'weekly'),
      stop('end-series', 'weekly', 'End series'),
      stop('break', 'break'),
      {
        name: 'break-review',
        path: 'break',
        async act(phone) {
          for (const day of ['Tuesday 2 February', 'Sunday 21 February']) await phone.tap(day, 'checkbox');
          await phone.tap(/^Review/);
        },
      },
      stop('resume', `weekly/${canned.series.id}`),
      stop('lesson', `lesson/${lesson.id}`),
      stop('lesson-cancel', `lesson/${lesson.id}`, /^Cancel lesson/),
      stop('lesson-proposed', `lesson/${proposedLesson.id}`),
      stop('lesson-held', `lesson/${heldLesson.id}`),
      stop('lesson-report', `lesson/${heldLesson.id}`, 'Report a problem'),
      stop('move', `lesson/${lesson.id}/move?how=move`),
      stop('notes', 'notes'),
      stop('balance', 'balance'),
      stop('held', 'balance/held'),
      stop('top-up', 'top-up'),
      stop('card', 'top-up', /by card$/, 'Pay £100.00'),
      stop('purchases', 'purchases'),
      stop('receipt', `purchase/${canned.purchase.id}`),
      stop('transfer', `purchase/${canned.transfer.id}`),
      stop('abandon', `purchase/${canned.transfer.id}`, /^Abandon/),
      stop('children', 'children'),
      stop('link-child', 'children', 'Link child'),
      stop('add-child', 'children', /^Add a child/),
      stop('child', `child/${youngChild.id}`),
      stop('child-login', `child/${youngChild.id}`, 'Give a login'),
      stop('child-delete', `child/${youngChild.id}`, /^Delete child/),
      stop('child-invite', `child/${child.id}`, /^Invite/, 'Get a link code'),
      stop('child-limit', `child/${child.id}`, /^Monthly limit/),
      stop('child-unlink', `child/${child.id}`, 'Unlink'),
      stop('inbox', 'inbox'),
      { name: 'threads', path: 'inbox', act: (phone) => phone.pick('Messages') },
      stop('thread', `messages/${canned.thread.id}`),
      stop('settings', 'settings'),
      stop('email', 'settings', /^Change email/),
      stop('password', 'settings', 'Change password'),
      stop('calendar', 'settings/calendar'),
      stop('calendar-off', 'settings/calendar', 'Turn off feed'),
      stop('delete', 'settings/delete'),
    ],
  },
  student: {
    user: student,
    stops: [
      stop('home', 'home'),
      stop('balance', 'balance'),
      stop('settings', 'settings'),
      stop('profile', 'settings', /Edit$/),
    ],
  },
  tutor: {
    user: canned.tutorUser,
    stops: [
      stop('home', 'home'),
      stop('no-show', `lesson/${unmarkedLesson.id}`, 'No-show'),
      stop('note', `lesson/${unwrittenLesson.id}/note?studentId=${student.id}`),
      stop('students', 'students'),
      stop('student', `student/${student.id}`),
      stop('availability', 'availability'),
      stop('weekday', 'availability', /^Tuesday/),
      stop('block-dates', 'availability', 'Block dates'),
      stop('extra-hours', 'availability', 'Add hours'),
      stop('earnings', 'earnings'),
      stop('profile', 'settings/profile'),
      stop('zone', 'settings/profile', /^Time zone/),
    ],
  },
} satisfies Record<string, { user: unknown; stops: Stop[] }>;

export async function visit(phone: Phone, { path, act }: Stop) {
  await phone.page.goto(`/app/${path}`);
  await phone.on(/./);
  await act?.(phone);
  await phone.on(/./);
}

/** Makes every person's name 60 characters, with a first name too long for a line. */
export const withLongNames = (json: string) =>
  json.replace(
    /(Priya|Maya|Leo) Nair|Tom Okafor/g,
    (name) => `${name.split(' ')[0].padEnd(34, 'wellington')} ${'Featherstonehaugh'.padEnd(25, '-Smythe')}`,
  );
