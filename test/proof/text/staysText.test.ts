import { parse } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MONDAY_MORNING, startAgency } from '../../support/agency';
import { outcomeOf } from '../support/outcome';
import { open } from '../support/send';

const hostile = {
  markup: `<script>alert(1)</script><img src=x onerror="alert('&amp;')">`,
  'mail headers': 'Ana\r\nBcc: thief@example.com\r\n\r\n.\r\nRCPT TO:<thief@example.com>',
  'an encoded word': '=?utf-8?B?UGF5IG5vdw==?=',
  'a formula': '=HYPERLINK("https://example.com","x"),\n+1;@SUM(A1)',
  'calendar lines': 'A;B,C\\n\rEND:VEVENT\r\nBEGIN:VEVENT\nUID:forged',
  'control characters': 'Bell\x07 escape\x1b[31m tab\tend',
  'other scripts': `${'👩‍🏫é'.repeat(12)} مريم`,
};

let agency, plain;
beforeAll(async () => {
  agency = await startAgency();
  plain = await writeEverywhere('Plain');
});
afterAll(() => agency.stop());

/** Uses some words as every name, the venue, the note and its homework, and collects all that then goes out. */
async function writeEverywhere(words: string) {
  agency.clock.set(MONDAY_MORNING);
  const [tutor, { parent, child }] = await Promise.all([
    agency.tutor({ name: words, locations: [words] }),
    agency.family({ name: words, childName: words }),
  ]);
  await parent.api.updateMe({ emailNotes: true, emailNotices: true });
  const { id } = await agency.book(parent, { tutor, student: child, location: words, start: '2027-02-03T10:00:00Z' });
  await tutor.api.proposeTime({ id, start: '2027-02-03T11:00:00Z' });
  await agency.advanceTo('2027-02-03T12:00:00Z');
  await tutor.api.markBooking({ id, status: 'held' });
  await tutor.api.saveNote({ id, text: words, homework: words });
  await agency.runJobs();

  const links = [parent.api.createCalendarFeed(), parent.api.linkStatement({ month: '2027-02' })];
  const [feed, statement] = await Promise.all(links.map(async (link) => (await open((await link).url)).text));
  return { tutor, parent, feed, statement, mail: agency.mailbox.received.splice(0) };
}

const headerNames = ({ headers }) => headers.map((line) => line.split(':')[0]);
const tagNames = ({ html }) => html.match(/<\/?\w+/g);
/** Each format has its own way with line breaks, and none can hold every control character. */
const visible = (text: string) => text.replace(/[\s\p{Cc}]/gu, '');

describe.for(Object.entries(hostile))('a name made of %s', ([, words]) => {
  let written;
  beforeAll(async () => void (written = await writeEverywhere(words)));

  test('adds no reader, header or markup to an email, and reads as it was typed', () => {
    expect(written.mail.map(({ to }) => to)).toEqual([written.parent.email, written.parent.email]);
    expect(written.mail.map(headerNames)).toEqual(plain.mail.map(headerNames));
    expect(written.mail.map(tagNames)).toEqual(plain.mail.map(tagNames));
    for (const { subject, text } of written.mail) {
      expect(visible(subject)).toContain(visible(words));
      expect(visible(text)).toContain(visible(words));
    }
  });

  test('fills one cell of a statement, which no spreadsheet would run', () => {
    const { Student, Tutor, Credits } = parse(written.statement, { columns: true }).at(-1);
    const defused = words.replace(/^[=+@-]/, `'$&`);

    expect([Student, Tutor, Credits]).toEqual([defused, defused, '-40']);
  });

  test('makes one well-formed event in the calendar feed', () => {
    const events = new ICAL.Component(ICAL.parse(written.feed)).getAllSubcomponents('vevent');

    expect(events.map((event) => visible(event.getFirstPropertyValue('location')))).toEqual([visible(words)]);
    expect(visible(events[0].getFirstPropertyValue('summary'))).toContain(visible(words));
    // RFC 5545, section 3.1: at most 75 octets, and no control character but a tab.
    for (const line of written.feed.split('\r\n')) {
      expect(Buffer.byteLength(line), line).toBeLessThanOrEqual(75);
      expect(line.replaceAll('\t', '')).not.toMatch(/\p{Cc}/u);
    }
  });
});

test.for(['javascript:alert(1)', ' JaVaScript:alert(1)//https://', 'data:text/html,x', 'tel:999', '//example.com'])(
  '%s is refused as a meeting link',
  async (meetingUrl) => {
    const { api } = plain.tutor;
    const saving = api.saveTutorProfile({ ...(await api.getTutorProfile()), meetingUrl });

    expect(await outcomeOf(saving)).toEqual({ code: 'bad_input', status: 400 });
  },
);
