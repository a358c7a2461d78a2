import { values } from '@chalkhour/contract';
import { dateOf, dayOf } from '../../platform/time';

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

const monthNames = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'].flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: format(Date.UTC(2000, index)).toLowerCase(),
    month: String(index + 1),
  }));
});

function monthCalled(word: string) {
  const months = new Set(monthNames.filter(({ name }) => name.startsWith(word)).map(({ month }) => month));
  return months.size === 1 ? [...months][0] : undefined;
}

function calendarDate(year = '', month = '', day = '') {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return values.date.safeParse(date).success ? date : undefined;
}

const LONGEST_DATE = 60;
const weekday = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const timeOfDay = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?(z|[a-z]{3,4}))?( ?[+-]\d\d(:?\d\d)?)?$/;
const threeParts = /^(\d+|\p{L}{3,})(?:st|nd|rd|th)?[ ./-]+(\d+|\p{L}{3,})(?:st|nd|rd|th)?[ .,/-]+(\d+)\.?$/u;
const unbroken = /^(20\d\d)(\d\d)(\d\d)$/;

/** A cell's date as YYYY-MM-DD. The order matters only where the cell does not show its own. */
export function readDate(cell: string, order: DateOrder) {
  if (cell.length > LONGEST_DATE) return undefined;
  const bare = cell.toLowerCase().replace(weekday, '').replace(timeOfDay, '');
  const [, first, second, third] = threeParts.exec(bare) ?? unbroken.exec(bare) ?? [];
  if (!first || !second) return undefined;
  if (/\D/.test(first)) return calendarDate(third, monthCalled(first), second);
  const named = /\D/.test(second);
  const month = named ? monthCalled(second) : second;
  if (first.length === 4 || (order === 'ymd' && !named)) return calendarDate(first, month, third);
  return order === 'mdy' && !named ? calendarDate(third, first, second) : calendarDate(third, month, first);
}

export const looksLikeDate = (cell: string) => dateOrders.some((order) => readDate(cell, order));

/** A spreadsheet that has lost a cell's format saves its date as a count of days. */
export const readDayCount = (cell: string) =>
  /^[4-6]\d{4}([.,]\d+)?$/.test(cell) ? dateOf(dayOf('1899-12-30') + parseInt(cell, 10)) : undefined;
