/** Word's line break is U+000B and its page break U+000C. U+001C to U+001F part the records of exports. */
const BREAKS = /\r\n?|[\v\f\u001c-\u001f\u0085\u2028\u2029]/g;
/** Control characters other than tab and newline, halves of a cut emoji, and stand-ins for nothing. */
const DEBRIS = /[\0-\b\u000e-\u001b\u007f-\u009f\p{Cs}\u2800\ufff9-\ufffc\ufffe\uffff]/gu;
/** Marks of direction, soft hyphens, fillers, joiners, variation selectors and tags. */
const INVISIBLE = String.raw`\p{Default_Ignorable_Code_Point}`;
/** Where an invisible character changes how its neighbour is drawn. */
const SHAPED = [
  // A letter of the Arabic family, an Indic script, Myanmar, Khmer or Mongolian.
  String.raw`(?=[\p{L}\p{M}])[\u0600-\u0dff\u1000-\u109f\u1780-\u18af][\u200c\u200d]`,
  String.raw`[\p{Ideographic}\u1820-\u18aa]\p{Variation_Selector}`,
  // A region's flag, a keycap, and any other emoji with its joiner to the next.
  String.raw`\u{1f3f4}[\u{e0020}-\u{e007e}]{1,8}\u{e007f}`,
  String.raw`[\d#*]\ufe0f\u20e3`,
  String.raw`\p{Extended_Pictographic}[\ufe0e\ufe0f]?\p{Emoji_Modifier}?(?:\u200d(?=\p{Extended_Pictographic}))?`,
];
const SHAPED_OR_STRAY = new RegExp(`(${SHAPED.join('|')})|${INVISIBLE}`, 'gu');
// The zero of the Arabic, Urdu, Devanagari to Malayalam, Ol Chiki and Meetei digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0];
const DIGIT_VALUES = new Map(
  ZEROS.flatMap((zero) =>
    [...'0123456789'].map((digit, n) => [String.fromCharCode(zero + n), digit] as const),
  ),
);
const OTHER_DIGITS = new RegExp(`[${[...DIGIT_VALUES.keys()].join('')}]`, 'g');

/** What is stored is what shows, in the order typed. */
export function tidyLines(text: string): string {
  return text.replace(BREAKS, '\n').replace(DEBRIS, '').replace(SHAPED_OR_STRAY, '$1').trim();
}

export function tidyLine(text: string): string {
  return tidyLines(text).replace(/[\n\t]+/g, ' ');
}

/** For codes and amounts: full-width characters and other scripts' digits become ASCII. */
export function tidyCode(text: string): string {
  return tidyLine(text)
    .replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'))
    .replace(OTHER_DIGITS, (digit) => DIGIT_VALUES.get(digit) ?? digit);
}

/** In Unicode code points. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function lengthProblem(label: string, text: string, max: number): string | null {
  const length = lengthOf(text);
  return length > max ? `${label} can have at most ${max} characters; this has ${length}` : null;
}
