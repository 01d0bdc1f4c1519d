import { tidyCode } from '@/rules/shared/typedText';

// The promise: two ways of writing one name fold to the same letters. A change here needs `FOLDING_VERSION` raised.

/** Accents, nuktas, viramas, Arabic and Hebrew vowel points, the tatweel and joiners. Indic vowel signs stay. */
const OPTIONAL_MARKS = /[\p{Diacritic}\p{Script=Inherited}\p{Lm}\p{Default_Ignorable_Code_Point}]/gu;
const SIGNS = /[^\p{L}\p{M}\p{N}\s]/gu;
/** Devanagari writes a nasal before a stop in full, or as a dot: `आनन्द`, `आनंद`. */
const FULL_NASAL = /[ङञणनम]\u094d[\u200c\u200d]?(?=[क-घच-झट-ढत-धप-भ])/g;

const paired = (from: string, to: string): [string, string][] =>
  [...from].map((letter, index) => [letter, to.charAt(index)]);

/** Letters that stand for each other, though Unicode does not decompose them. */
const VARIANTS = new Map<string, string>([
  ...Object.entries({ '&': 'and', æ: 'ae', œ: 'oe', ॲ: 'अ\u0945' }),
  ...paired('øłđς', 'oldσ'),
  // The moon dots of Devanagari, Bengali, Gurmukhi, Gujarati and Odia are typed as plain dots.
  ...paired('\u0901\u0981\u0a70\u0a81\u0b01', '\u0902\u0982\u0a02\u0a82\u0b02'),
  ...paired('ऑ\u0949', 'आ\u093e'),
  // Final consonants of Malayalam and Bengali, which older keyboards write with a virama and a joiner.
  ...paired('ൺൻർൽൾൿৎ', 'ണനരലളകত'),
  // Urdu's and Persian's forms of alef, yeh, kaf and heh.
  ...paired('\u0671\u06cc\u0649\u06d2\u06a9', '\u0627\u064a\u064a\u064a\u0643'),
  ...paired('\u06c1\u06be\u06d5\u0629\u06c3', '\u0647'.repeat(5)),
]);
const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');

/** Only letters and digits are left, in their plainest form. */
export function foldedWords(text: string): string[] {
  return tidyCode(text)
    .normalize('NFKD')
    .replace(FULL_NASAL, '\u0902')
    .replace(OPTIONAL_MARKS, '')
    .toUpperCase()
    .toLowerCase()
    .replace(VARIANT, (letter) => VARIANTS.get(letter) ?? letter)
    .replace(SIGNS, '')
    .split(/\s+/)
    .filter(Boolean);
}

/** Drops what letters and statements put before a name or an account: `M/s`, `A/c No.` */
export const withoutLabels = (text: string): string =>
  text.replace(/\b(?:m\/s|a\/c|acct|account)[\s.:]+(?:(?:no|number)[\s.:]+)?(?=[^\s.:])/gi, '');

/** What folding drops of punctuation and symbols. */
export const signsOf = (text: string): string[] => text.match(/[\p{P}\p{S}]/gu) ?? [];
