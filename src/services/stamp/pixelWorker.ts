import { expose, transfer } from 'comlink';
import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { lumaOfRgba } from '@/rules/stamp/luma';
import { layoutMarks, turnedSize } from '@/rules/stamp/marks';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import type { Size } from '@/types/geometry.types';
import type { MarkFigure, Marks } from '@/types/marks.types';
import type { PhotoQuality } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';
import { createCanvas, type Canvas } from '@/utils/canvas';
import { shrinkSteps } from '@/utils/size';

// A browser's thread for pixels. It keeps nothing between calls, and uses up the bitmaps that it is given.

/** Frees the pixels now rather than at some later collection. */
function release({ canvas }: Canvas): void {
  canvas.width = 0;
}

function resized(source: ImageBitmap | OffscreenCanvas, steps: Size[]): Canvas {
  const [{ width, height } = source, ...further] = steps;
  const context = createCanvas(width, height, { alpha: false });
  context.drawImage(source, 0, 0, width, height);
  if (further.length === 0) return context;
  const smaller = resized(context.canvas, further);
  release(context);
  return smaller;
}

function turned(photo: ImageBitmap, turns: number): Canvas {
  const { width, height } = turnedSize(photo, turns);
  const context = createCanvas(width, height, { alpha: false });
  // In whole numbers, so that pixels are copied and not blended.
  const [cos = 1, sin = 0] = [[1, 0, -1, 0][turns], [0, 1, 0, -1][turns]];
  context.setTransform(cos, sin, -sin, cos, width / 2, height / 2);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  context.resetTransform();
  return context;
}

function paintFigure(context: Canvas, { x, y, width, height, color, ...figure }: MarkFigure): void {
  context.fillStyle = context.strokeStyle = color;
  if (figure.kind === 'box') return context.fillRect(x, y, width, height);
  context.lineWidth = figure.strokeWidth;
  context.beginPath();
  context.ellipse(x + width / 2, y + height / 2, width / 2, height / 2, 0, 0, 2 * Math.PI);
  context.stroke();
}

async function jpegOf({ canvas }: Canvas): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

const pixelWork = {
  async open(file: Blob): Promise<{ original: ImageBitmap; photo: ImageBitmap }> {
    const original = await createImageBitmap(file);
    const photo = resized(original, shrinkSteps(original, STAMPED_EDGE_PX)).canvas.transferToImageBitmap();
    return transfer({ original, photo }, [original, photo]);
  },

  measure(original: ImageBitmap): PhotoQuality {
    const sample = resized(original, sampleSteps(original));
    original.close();
    return measureQuality(lumaOfRgba(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height)));
  },

  async stamp(photo: ImageBitmap, marks: Marks, band: ImageBitmap): Promise<StampedImages> {
    const context = turned(photo, marks.turns);
    for (const figure of layoutMarks(marks, context.canvas)) paintFigure(context, figure);
    context.drawImage(band, 0, context.canvas.height - band.height);
    [photo, band].forEach((bitmap) => bitmap.close());
    const small = resized(context.canvas, shrinkSteps(context.canvas, THUMBNAIL_EDGE_PX));
    const [stamped, thumbnail] = await Promise.all([jpegOf(context), jpegOf(small)]);
    release(context);
    return transfer({ stamped, thumbnail }, [stamped.buffer, thumbnail.buffer]);
  },
};
export type PixelWork = typeof pixelWork;

expose(pixelWork);
