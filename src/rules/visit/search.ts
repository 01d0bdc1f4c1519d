import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';
import { livePhotos } from '@/rules/review/slots';
import type { VisitRecord } from '@/types/visit.types';
import { foldedWords, signsOf } from './folding';

/** Raise it with any change to what `searchText` gives or is given. Each visit's stored text is then written anew. */
export const FOLDING_VERSION = 2;
export const SEARCHED_FIELDS = ['borrower', 'loanAccountNo', 'activity'] as const;

// Past any valid value. A draft of 0.2.0 can hold a megabyte, which every search would have to read.
const MAX_VALUE_LENGTH = 500;

/** What a search looks through: a line without spaces for each value, so that no term spans two, then their signs. */
export function searchText(values: (string | null)[]): string {
  const texts = compact(uniq(values)).map((value) => value.slice(0, MAX_VALUE_LENGTH));
  const lines = texts.map((text) => foldedWords(text).join(''));
  return compact([...lines, uniq(texts.flatMap(signsOf)).join('')]).join('\n');
}

export function searchTextOf({ visit, photos }: VisitRecord): string {
  const places = livePhotos(photos).flatMap(({ landmark, address }) => [landmark, address]);
  return searchText([...SEARCHED_FIELDS.map((name) => visit[name]), ...places]);
}

/**
 * A visit matches if its text holds every term. Signs count only in a query of nothing else, and "and" only alone,
 * since `Patil & Sons` is also written `Patil Sons`.
 */
export function searchTerms(query: string): string[] {
  const words = foldedWords(query);
  return (
    [words.filter((word) => word !== 'and'), words].find((terms) => terms.length > 0) ?? uniq(signsOf(query))
  );
}

/** The terms to try until some find a visit: `3456 78` is one number if any visit has it, and otherwise two. */
export function searchReadings(query: string): string[][] {
  const terms = searchTerms(query);
  const joined = compact(
    terms
      .join(' ')
      .replace(/(\d) (?=\d)/g, '$1')
      .split(' '),
  );
  return uniqWith([uniq(joined), uniq(terms)], isEqual);
}
