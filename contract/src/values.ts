import { z } from 'zod';
import { limits, terms } from './limits';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

export const text = (max: number) =>
  z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !unstorable.test(value), 'This has a character that cannot be saved');

export const filledText = (max: number, whenEmpty: string) => text(max).min(1, whenEmpty);

export const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

/** A number that arrives as text in a query string. */
export const fromQuery = (schema: z.ZodType<number, number>) => z.coerce.number<number>('Enter a number').pipe(schema);

const inThisCentury = (value: string) => value.startsWith('20');
const centuryMessage = 'Use a year from 2000 to 2099';

export const id = z.uuid('This is not a valid id').toLowerCase();
export const instant = z.iso
  .datetime({ offset: true, error: 'Use a time like 2027-02-01T17:00:00Z' })
  .refine(inThisCentury, centuryMessage);
export const date = z.iso.date('Use a date like 2027-02-01').refine(inThisCentury, centuryMessage);
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Use a month like 2027-02');
export const weekday = wholeNumber(1, 7);
export const minuteOfDay = wholeNumber(0, 1440);
export const credits = wholeNumber(0, limits.credits);
export const durationMin = wholeNumber(terms.shortestLessonMin, terms.longestLessonMin).multipleOf(
  terms.slotStepMin,
  `Use steps of ${terms.slotStepMin} minutes`,
);

// Building a formatter costs more than a whole search, so each zone is tried once.
const knownZones = new Set<string>();

function isZone(name: string) {
  // Intl also takes offsets, and abbreviations such as BST that mean different zones to different people.
  if (!/^(UTC|GMT|[a-z][\w+/-]{3,63})$/i.test(name)) return false;
  const key = name.toLowerCase();
  if (knownZones.has(key)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(key);
  return true;
}

export const timezone = z.string('Choose a time zone').refine(isZone, 'Use a time zone like Europe/London');

export const personName = filledText(limits.name, 'Enter a name');
export const subject = filledText(limits.label, 'Choose a subject');
export const level = filledText(limits.label, 'Choose a level');
export const location = filledText(limits.location, 'Choose a place');

export const email = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(limits.email, 'This address is too long')
  .pipe(z.email('Enter an address like name@example.com'));

export const newPassword = z
  .string('Choose a password')
  .min(terms.shortestPassword, `Use at least ${terms.shortestPassword} characters`)
  .refine(
    (value) => new TextEncoder().encode(value).length <= limits.passwordBytes,
    `Use at most ${limits.passwordBytes} characters, or fewer with accents and emoji`,
  );
export const currentPassword = z.string('Enter your password').min(1, 'Enter your password');

export const webUrl = text(limits.url).pipe(
  z.url({ protocol: /^https?$/, error: 'Enter a web address that starts with https://' }),
);

export const isOnline = (place: string) => place.toLowerCase() === 'online';
export const lessonCost = (ratePerHour: number, minutes: number) => Math.ceil((ratePerHour * minutes) / 60);
