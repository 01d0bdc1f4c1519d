import sum from 'lodash/sum';

// Phones cannot measure text before drawing it, so widths are estimated, and on the wide side.
const EM_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,:;'!|]/, 0.27],
  [/[ijlI°"()-]/, 0.4],
  [/[frt/]/, 0.45],
  [/[mwMW@%]/, 1.08],
  [/[hknux]/, 0.66],
  [/[HN]/, 0.78],
  [/[\d+±a-z]/, 0.6],
  [/[\u0020-\u024f]/, 0.76],
  [/[\u0370-\u0aff]/, 0.75],
  [/\p{Mc}/u, 0.9],
  [/[\u0b00-\uffff]/, 1.15],
];
const WIDEST_EM = 1.3;
const CLUSTER = /\P{M}\p{M}*|\p{M}+/gu;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const GROUPED_DIGITS = /\p{Nd}+(?:[ \p{Pd}/.,:]{1,3}\p{Nd}+)+/gu;

/** By most of the letters, since an Arabic address can open with a Latin code. A tie goes to the first. */
export function isRightToLeft(text: string): boolean {
  const votes = (text.match(/\p{L}/gu) ?? []).map((letter) => (RIGHT_TO_LEFT.test(letter) ? 1 : -1));
  return (sum(votes) || (votes[0] ?? 0)) > 0;
}

/** The width of one line in Roboto Slab or the system's fallback font, in units of the font size. */
export function emWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    const known = character.length === 1 ? EM_WIDTHS.find(([pattern]) => pattern.test(character)) : undefined;
    width += known?.[1] ?? WIDEST_EM;
  }
  return width;
}

/** Each line is drawn alone, so it must carry the paragraph's direction. That would reverse groups of digits. */
function directed(line: string, paragraph: string): string {
  if (!RIGHT_TO_LEFT.test(paragraph)) return line;
  const inOrder = line.replace(GROUPED_DIGITS, '\u202d$&\u202c');
  return `${isRightToLeft(paragraph) ? '\u202b' : '\u202a'}${inOrder}\u202c`;
}

/** Breaks at spaces, and inside a word only when it is wider than a line. Marks stay on their letter. */
export function wrapText(text: string, maxEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let width = 0;
  const append = (piece: string, joiner: string): void => {
    if (line !== '' && width + emWidth(joiner + piece) > maxEm) {
      lines.push(line);
      [line, width] = ['', 0];
    }
    const added = line === '' ? piece : joiner + piece;
    line += added;
    width += emWidth(added);
  };
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const pieces = emWidth(word) > maxEm ? (word.match(CLUSTER) ?? []) : [word];
    pieces.forEach((piece, index) => append(piece, index === 0 ? ' ' : ''));
  }
  if (line !== '') lines.push(line);
  return lines.map((part) => directed(part, text));
}
