import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { nameOfColour } from './scenes';

export interface PdfPage {
  /** Width and height in whole points. */
  size: number[];
  text: string;
  /** The colour at the middle of each photo, in drawing order. */
  photos: string[];
  hasSignature: boolean;
  /** The colours in pictures that are not photos, as emoji are. */
  emojiColours: string[];
}

const SET_STROKE_WIDTH = 2;

// Node 20 lacks this, and without it pdf.js silently drops the rest of a page at its first font.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, length) {
  return this.slice(0, length);
};

function hueOf([red = 0, green = 0, blue = 0, alpha = 0]: number[]): string[] {
  if (alpha < 255) return [];
  if (red > Math.max(green, blue) + 100) return ['red'];
  return green > Math.max(red, blue) + 30 ? ['green'] : [];
}

export async function readPdf(bytes: Buffer): Promise<PdfPage[]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages: PdfPage[] = [];
  for (const [index, text] of (await extractText(pdf)).text.entries()) {
    const page = await pdf.getPage(index + 1);
    const [shots, glyphs] = partition(await extractImages(pdf, index + 1), ({ channels }) => channels === 3);
    const photos = shots.map(({ data, width, height }) => {
      const at = (Math.floor(height * 0.4) * width + Math.floor(width / 2)) * 3;
      return nameOfColour(data.slice(at, at + 3));
    });
    const emojiColours = uniq(glyphs.flatMap(({ data }) => chunk(data, 4).flatMap(hueOf)));
    const { fnArray, argsArray } = await page.getOperatorList();
    // The signature is the only stroked line. Chromium sets a stroke's width through a graphics state.
    const hasSignature = fnArray.includes(SET_STROKE_WIDTH) || JSON.stringify(argsArray).includes('["LW",4]');
    pages.push({ size: page.view.slice(2).map(Math.round), text, photos, hasSignature, emojiColours });
  }
  return pages;
}
