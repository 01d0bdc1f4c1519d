import type { Size } from '@/types/geometry.types';
import type { Luma } from '@/types/stamp.types';

export function lumaOfRgba({ width, height, data }: Size & { data: ArrayLike<number> }): Luma {
  const values = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < values.length; pixel += 1, at += 4) {
    values[pixel] = (77 * data[at]! + 150 * data[at + 1]! + 29 * data[at + 2]! + 128) >> 8;
  }
  return { width, height, values };
}

/** Joins strips of one width, from the top down. */
export function stacked(strips: Luma[]): Luma {
  const width = strips[0]?.width ?? 0;
  const height = strips.reduce((sum, strip) => sum + strip.height, 0);
  const values = new Uint8Array(width * height);
  let at = 0;
  for (const strip of strips) {
    values.set(strip.values, at);
    at += strip.values.length;
  }
  return { width, height, values };
}
