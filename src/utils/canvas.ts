export type Canvas = OffscreenCanvasRenderingContext2D;

/** Browsers only. Draws in memory rather than on the GPU, since the pixels are always read back. */
export function createCanvas(width: number, height: number, { alpha = true } = {}): Canvas {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error('there is not enough memory');
  return context;
}
