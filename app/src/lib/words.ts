import { counted, type Pupil } from '@chalkhour/contract';
import { relativeDay } from './time';

export const credits = (count: number) => counted(count, 'credit');
export const signed = (amount: number) => (amount > 0 ? `+${amount}` : String(amount).replace('-', '−'));
export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const firstName = (name: string) => name.split(/\s/)[0] ?? name;

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** "Maya, Leo and Ana". Hermes has no `Intl.ListFormat`. */
export const listed = (names: string[]) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');

export const levelAndNextLesson = ({ level, nextLesson }: Pick<Pupil, 'level' | 'nextLesson'>, today: string) =>
  capitalised(dotted(level, nextLesson ? `next lesson ${relativeDay(nextLesson, today)}` : 'no lesson booked'));

export function initials(name: string) {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** "Sam K.", for a tutor who teaches more than one Sam. */
export function shortName(name: string) {
  const [, last] = Array.from(initials(name));
  return last && name !== firstName(name) ? `${firstName(name)} ${last}.` : name;
}
