import { decode } from 'jpeg-js';
import { stacked } from '@/rules/stamp/luma';
import type { Box, Size } from '@/types/geometry.types';
import type { Luma } from '@/types/stamp.types';
import { createPacer } from '@/utils/pacer';

// The manipulator gives no pixels, so phones decode a small JPEG in JavaScript. A strip of this size
// takes under 150 ms without a JIT.
const STRIP_PIXELS = 46_000;
// Strips that meet between a JPEG's blocks decode as the whole would.
const BLOCK_PX = 16;

export function stripsOf({ width, height }: Size): Box[] {
  const stripHeight = BLOCK_PX * Math.floor(STRIP_PIXELS / width / BLOCK_PX);
  return Array.from({ length: Math.ceil(height / stripHeight) }, (_, index) => {
    const y = index * stripHeight;
    return { x: 0, y, width, height: Math.min(stripHeight, height - y) };
  });
}

export function lumaOfJpeg(jpeg: Uint8Array): Luma {
  // Left untransformed, the first of a pixel's three values is its luma.
  const { width, height, data } = decode(jpeg, {
    useTArray: true,
    colorTransform: false,
    formatAsRGBA: false,
  });
  const values = new Uint8Array(width * height);
  for (let pixel = 0; pixel < values.length; pixel += 1) values[pixel] = data[3 * pixel]!;
  return { width, height, values };
}

/** Gives the thread up after each strip. */
export async function lumaOfStrips(jpegs: Uint8Array[]): Promise<Luma> {
  const pace = createPacer();
  const strips: Luma[] = [];
  for (const jpeg of jpegs) {
    strips.push(lumaOfJpeg(jpeg));
    await pace();
  }
  return stacked(strips);
}
