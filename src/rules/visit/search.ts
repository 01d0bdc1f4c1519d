import uniq from 'lodash/uniq';
import { livePhotos } from '@/rules/review/slots';
import { tidyCode } from '@/rules/shared/typedText';
import type { VisitRecord } from '@/types/visit.types';

/** Raise it with any change to what `searchText` gives or is given. Each visit's stored text is then written anew. */
export const FOLDING_VERSION = 1;
export const SEARCHED_FIELDS = ['borrower', 'loanAccountNo', 'activity'] as const;

// Past any valid value. A draft of 0.2.0 can hold a megabyte, which every search would have to read.
const MAX_VALUE_LENGTH = 500;
// What people leave out of `S.K. D'Souza` or `CC/0012-3456`.
const PUNCTUATION = /[.,'‘’/‐-―-]/g;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\ufe0f\p{Cf}]/gu;

/** Equal for texts that differ only in letter case, accents, punctuation, spacing or the script of their digits. */
function folded(text: string): string {
  return tidyCode(text)
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(/ς/g, 'σ')
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .replace(/(\d) (?=\d)/g, '$1');
}

/** What a search looks through. No term can span two of `values`. */
export function searchText(values: (string | null)[]): string {
  return uniq(values)
    .flatMap((value) => (value ? folded(value.slice(0, MAX_VALUE_LENGTH)).replace(/ ?(\d) ?/g, '$1') : []))
    .join('\n');
}

export function searchTextOf({ visit, photos }: VisitRecord): string {
  const places = livePhotos(photos).flatMap(({ landmark, address }) => [landmark, address]);
  return searchText([...SEARCHED_FIELDS.map((name) => visit[name]), ...places]);
}

/** A visit matches if its text holds every term. */
export function searchTerms(query: string): string[] {
  return uniq(folded(query).split(' ').filter(Boolean));
}
