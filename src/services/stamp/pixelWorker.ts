import { expose, proxy, transfer } from 'comlink';
import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { lumaOfRgba } from '@/rules/stamp/luma';
import { layoutMarks, turnedSize } from '@/rules/stamp/marks';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import type { Size } from '@/types/geometry.types';
import type { MarkFigure, Marks } from '@/types/marks.types';
import type { PhotoQuality } from '@/types/photo.types';
import { createCanvas, type Canvas } from '@/utils/canvas';
import { shrinkSteps } from '@/utils/size';

// A browser's thread for pixels. It uses up the bitmaps that it is given.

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

function turned(upright: Canvas, turns: number): Canvas {
  const photo = upright.canvas;
  const { width, height } = turnedSize(photo, turns);
  const context = createCanvas(width, height, { alpha: false });
  // In whole numbers, so that pixels are copied and not blended.
  const [cos = 1, sin = 0] = [[1, 0, -1, 0][turns], [0, 1, 0, -1][turns]];
  context.setTransform(cos, sin, -sin, cos, width / 2, height / 2);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  context.resetTransform();
  release(upright);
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

/** A decoded original and its copy at the stamp's size. */
class OpenPhoto {
  private context: Canvas;
  readonly size: Size;

  constructor(private readonly original: ImageBitmap) {
    this.context = resized(original, shrinkSteps(original, STAMPED_EDGE_PX));
    this.size = { width: this.context.canvas.width, height: this.context.canvas.height };
  }

  takeOriginal(): ImageBitmap {
    // A canvas draws only once it is read, which must be before its source is handed over.
    this.context.getImageData(0, 0, 1, 1);
    return transfer(this.original, [this.original]);
  }

  /** Answers with the stamped picture, for the thumbnail. */
  async draw(marks: Marks, band: ImageBitmap): Promise<ImageBitmap> {
    if (marks.turns !== 0) this.context = turned(this.context, marks.turns);
    const { context } = this;
    for (const figure of layoutMarks(marks, context.canvas)) paintFigure(context, figure);
    context.drawImage(band, 0, context.canvas.height - band.height);
    band.close();
    const picture = await createImageBitmap(context.canvas);
    return transfer(picture, [picture]);
  }

  encode(): Promise<Uint8Array<ArrayBuffer>> {
    return jpegOf(this.context);
  }

  close(): void {
    release(this.context);
    this.original.close();
  }
}

function usedUp(picture: ImageBitmap, steps: Size[]): Canvas {
  const context = resized(picture, steps);
  picture.close();
  return context;
}

const pixelWork = {
  open: async (file: Blob) => proxy(new OpenPhoto(await createImageBitmap(file))),
  thumbnail: (picture: ImageBitmap) => jpegOf(usedUp(picture, shrinkSteps(picture, THUMBNAIL_EDGE_PX))),
  async shrink(file: Blob, edge: number): Promise<Size & { bytes: Uint8Array<ArrayBuffer> }> {
    const picture = await createImageBitmap(file);
    const small = usedUp(picture, shrinkSteps(picture, edge));
    return { width: small.canvas.width, height: small.canvas.height, bytes: await jpegOf(small) };
  },
  measure(picture: ImageBitmap): PhotoQuality {
    const sample = usedUp(picture, sampleSteps(picture));
    return measureQuality(lumaOfRgba(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height)));
  },
};
export type PixelWork = typeof pixelWork;

expose(pixelWork);
