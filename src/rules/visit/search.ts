import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';
import { livePhotos } from '@/rules/review/slots';
import type { VisitRecord } from '@/types/visit.types';
import { foldedWords, signsOf, withoutLabels } from './folding';

/** Raise it with any change to what `searchText` gives or is given. Each visit's stored text is then written anew. */
export const FOLDING_VERSION = 3;
export const SEARCHED_FIELDS = ['borrower', 'loanAccountNo', 'activity'] as const;

// Past any valid value. A draft of 0.2.0 can hold a megabyte, which every search would have to read.
const MAX_VALUE_LENGTH = 500;

/** `S. K.` and `L & T`. Apart, their letters would be found in almost any visit. */
const INITIALS = /\b[a-z](?: (?:and )?[a-z]\b)+/g;
/** The hidden digits of `XXXX XXXX 5678`. */
const MASK = /\bxx[x\s-]*(?=\d)/gi;

const partedAtSigns = (text: string): string => text.replace(/[\p{P}\p{S}]/gu, ' $& ');
const partsOf = (text: string): string[] => foldedWords(partedAtSigns(text));

/** What a search looks through: a line for each value, with a space before each word, and then their signs. */
export function searchText(values: (string | null)[]): string {
  const texts = compact(uniq(values)).map((value) => value.slice(0, MAX_VALUE_LENGTH));
  const lines = texts.map((text) =>
    partsOf(text)
      .map((part) => ` ${part}`)
      .join(''),
  );
  return compact([...lines, uniq(texts.flatMap(signsOf)).join('')]).join('\n');
}

export function searchTextOf({ visit, photos }: VisitRecord): string {
  const places = livePhotos(photos).flatMap(({ landmark, address }) => [landmark, address]);
  return searchText([...SEARCHED_FIELDS.map((name) => visit[name]), ...places]);
}

function wordsJoinedAt(pattern: RegExp, words: string[]): string[] {
  const line = words.join(' ').replace(pattern, (run) => run.replace(/ /g, ''));
  return compact(line.split(' '));
}

/**
 * What a visit's text must hold, spaces aside. Signs count only in a query of nothing else, and "and" only alone,
 * since `Patil & Sons` is also written `Patil Sons`.
 */
export function searchTerms(query: string): string[] {
  const words = wordsJoinedAt(INITIALS, foldedWords(query));
  return (
    [words.filter((word) => word !== 'and'), words].find((terms) => terms.length > 0) ?? uniq(signsOf(query))
  );
}

/** The terms to try until some find a visit: `3456 78` or `3456,78` is one number if any visit has it, and otherwise two. */
export function searchReadings(query: string): string[][] {
  const terms = searchTerms(query);
  const joined = wordsJoinedAt(/\d (?=\d)/g, terms);
  const loosest = searchTerms(partedAtSigns(withoutLabels(query).replace(MASK, '')));
  return uniqWith([joined, terms, loosest].map(uniq), isEqual);
}

/**
 * A visit's text must hold one of these too: the term within a word, or a whole word that opens it. So `ramnagar`
 * finds `Ram Nagar`, but `amar` does not find `Mahatma Marg`. A number is found from any of its digits.
 */
export function termOpenings(term: string): string[] {
  const letters = [...term];
  const parted = letters.slice(1).map((next, index) => ` ${letters.slice(0, index + 1).join('')} ${next}`);
  return term.match(/\d/) ?? [term, ...parted];
}

/** A query of several words as one. A text that holds it matches, wherever its own words part. */
export function searchPhrase(query: string): string | null {
  const parts = partsOf(query);
  return parts.length > 1 ? parts.join('') : null;
}
