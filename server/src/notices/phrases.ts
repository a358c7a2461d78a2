import { wallClock } from '../platform/zones';
import type { Phrase } from '../schema';

/** In a phrase, an instant reads "Tue 2 Feb at 17:00". This makes it "Tue 2 Feb". */
export const dayOnly = (instant: Date): Phrase => [{ at: instant.toISOString(), as: 'day' }];

export const addressing = (userId: string, toThem: string, toOthers: string): Phrase => [{ userId, toThem, toOthers }];

/** A template tag. Names and other users' text go in as text, whatever they hold. */
export function say(words: TemplateStringsArray, ...insertions: (string | number | Date | Phrase)[]): Phrase {
  return words.flatMap((word, index): Phrase => {
    const insertion = insertions[index] ?? '';
    if (insertion instanceof Date) return [word, { at: insertion.toISOString(), as: 'time' }];
    return Array.isArray(insertion) ? [word, ...insertion] : [word + insertion];
  });
}

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** "Tue 2 Feb". */
export const spellDate = (date: string) => dateFormat.format(new Date(date)).replace(',', '');

/** "17:00". */
export const spellTime = (minuteOfDay: number) =>
  [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');

export function spell(phrase: Phrase, zone: string, readerId?: string) {
  const clock = wallClock(zone);
  return phrase
    .map((part) => {
      if (typeof part === 'string') return part;
      if ('userId' in part) return part.userId === readerId ? part.toThem : part.toOthers;
      const instant = new Date(part.at);
      const day = spellDate(clock.dateAt(instant));
      return part.as === 'day' ? day : `${day} at ${spellTime(clock.minuteOfDayAt(instant))}`;
    })
    .join('');
}
