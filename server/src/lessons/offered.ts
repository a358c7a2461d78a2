import { badField } from '../platform/refusal';
import type { Calendar } from '../slots/calendar';
import type { Wish } from './plan';

const fields = ['subject', 'level', 'location'] as const;

const tutorsSpelling = (field: (typeof fields)[number], wish: Wish, tutor: Calendar) =>
  tutor[`${field}s`].find((offered) => offered.toLowerCase() === wish[field].toLowerCase());

export const isOffered = (wish: Wish, tutor: Calendar) => fields.every((field) => tutorsSpelling(field, wish, tutor));

/** The wish in the tutor's own spelling, or a refusal if they do not offer it. */
export function asOffered(wish: Wish, tutor: Calendar): Wish {
  const spelt = (field: (typeof fields)[number]) => {
    const match = tutorsSpelling(field, wish, tutor);
    if (!match) throw badField(field, `${tutor.name} does not offer "${wish[field]}"`);
    return match;
  };
  return { ...wish, subject: spelt('subject'), level: spelt('level'), location: spelt('location') };
}
