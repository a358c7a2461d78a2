import ICAL from 'ical.js';
import { describe, type Named } from '../lessons/announce';
import type { LessonRecord } from '../lessons/records';
import { spell } from '../notices/phrases';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/handlers';

type Event = Named & Pick<LessonRecord, 'id' | 'start' | 'end' | 'location' | 'status' | 'revision' | 'revisedAt'>;

// RFC 5545 allows 75 bytes to a line, and ical.js does not count the space that begins a folded one.
ICAL.foldLength = 74;

// Properties as jCal (RFC 7265) spells them. A strict calendar drops the whole feed for one control character.
const text = (name: string, words: string) => [
  name,
  {},
  'text',
  words.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\t\n]/gu, ''),
];
const time = (name: string, instant: Date) => [name, {}, 'date-time', `${instant.toISOString().slice(0, 19)}Z`];

const eventOf = ({ publicUrl }: Context, viewer: Viewer, lesson: Event) => [
  text('uid', lesson.id),
  ['sequence', {}, 'integer', lesson.revision],
  time('dtstamp', lesson.revisedAt),
  time('last-modified', lesson.revisedAt),
  time('dtstart', lesson.start),
  time('dtend', lesson.end),
  text('summary', spell(describe(lesson), 'UTC', viewer.id)),
  text('location', lesson.location),
  ['url', {}, 'uri', `${publicUrl}/app/lesson/${lesson.id}`],
  text('status', lesson.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
];

const [NAME, REFRESH] = ['Chalkhour lessons', 'PT1H'];
const heading = [
  text('version', '2.0'),
  text('prodid', '-//Chalkhour//Lessons//EN'),
  text('name', NAME),
  ['refresh-interval', {}, 'duration', REFRESH],
  // The older names of those two, which most calendars still go by.
  ['x-wr-calname', {}, 'unknown', NAME],
  ['x-published-ttl', {}, 'unknown', REFRESH],
];

export const asICalendar = (ctx: Context, viewer: Viewer, lessons: Event[]) =>
  ICAL.stringify(['vcalendar', heading, lessons.map((lesson) => ['vevent', eventOf(ctx, viewer, lesson), []])]);
