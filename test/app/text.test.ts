import { routeNames, routes } from '@chalkhour/contract';
import { cardSchema, tidyCardNumber, tidyExpiry } from '@/lib/card';
import { withLinks } from '@/lib/links';
import { daysIn, relativeDay, timeSpan, toRanges } from '@/lib/time';
import { initials } from '@/lib/words';
import { canned } from './support/canned';

test.each([
  ['See https://example.com/a.', ['https://example.com/a']],
  ['(www.example.com)', ['https://www.example.com']],
  ['https://en.wikipedia.org/wiki/Root_(mathematics), then', ['https://en.wikipedia.org/wiki/Root_(mathematics)']],
  ['javascript:alert(1) tel:123 file:///notes chalkhour://app/settings', []],
])('the links in "%s"', (text, urls) => {
  const parts = withLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test.each([
  ['829', '08 / 29'],
  ['1/29', '01 / 29'],
  ['1229', '12 / 29'],
  ['08/2029', '08 / 29'],
  ['08 / ', '08'],
])('the expiry "%s" reads "%s"', (typed, shown) => {
  expect(tidyExpiry(typed)).toBe(shown);
});

test('a mistyped or expired card is caught before it is sent', () => {
  const card = { number: tidyCardNumber('4242424242424241'), expiry: '01 / 20', securityCode: '12' };
  expect(cardSchema.safeParse(card).error.issues.map(({ message }) => message)).toEqual([
    'Check the card number',
    'This card has expired',
    'Enter 3 or 4 digits',
  ]);
});

test('days and durations hold across a clock change', () => {
  const days = ['2027-03-27', '2027-03-28', '2027-03-29'];
  expect(daysIn({ from: days[0], to: days[2] })).toEqual(days);
  expect(toRanges(['2027-04-02', ...days])).toEqual([
    { from: days[0], to: days[2] },
    { from: '2027-04-02', to: '2027-04-02' },
  ]);
  expect(timeSpan('2027-03-28T00:30:00Z', 60)).toBe('00:30–02:30');
  expect(relativeDay('2027-03-28T23:30:00Z', '2027-03-28')).toBe('tomorrow');
  expect(relativeDay('2026-09-01', '2027-03-28')).toBe('Tue 1 Sep 2026');
});

test('initials are whole characters in any script', () => {
  expect(['Tom Okafor', 'Maya', 'maria de la cruz', '𠮷田 花'].map(initials)).toEqual(['TO', 'M', 'MC', '𠮷花']);
});

test('the fake API has an answer that the contract accepts for every route', () => {
  expect(Object.keys(canned).sort()).toEqual([...routeNames].sort());
  const fixed = routeNames.filter((name) => typeof canned[name] !== 'function');
  expect(fixed.filter((name) => !routes[name].output.safeParse(canned[name]).success)).toEqual([]);
});
