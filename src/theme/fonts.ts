export const FONT_NAMES = { regular: 'SlabRegular', bold: 'SlabBold' } as const;

/**
 * For CSS font lists. Left to choose, Chromium on Linux can fall back to a font that has a word's first
 * letter and draw the rest as boxes.
 */
export const SCRIPT_FONTS = [
  'Devanagari',
  'Tamil',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Telugu',
]
  .map((script) => `'Noto Sans ${script}'`)
  .join(', ');
