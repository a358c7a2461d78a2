import { REFERENCE_LENGTH } from '../purchases/buy';

// Real words give a few. Only a text of loose letters gives more, and each is a look-up.
const MOST_POSSIBLE = 30;

/** Whatever in a text could be a reference: whole words that come to its length, case, spaces and hyphens apart. */
export function possibleReferences(text: string) {
  const found = new Set<string>();
  for (const phrase of text.toUpperCase().split(/[^\p{L}\p{N}\p{Pd}−\s]/u)) {
    const words = phrase.match(/[\p{L}\p{N}]+/gu) ?? [];
    for (let first = 0; first < words.length; first++) {
      let joined = '';
      for (let next = first; next < words.length && joined.length < REFERENCE_LENGTH; next++) joined += words[next];
      if (joined.length === REFERENCE_LENGTH) found.add(joined);
      if (found.size === MOST_POSSIBLE) return [...found];
    }
  }
  return [...found];
}
