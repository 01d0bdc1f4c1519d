import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { lumaOfRgba } from '@/rules/stamp/luma';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import { createCanvas, type Canvas } from '@/utils/canvas';
import { shrinkSteps } from '@/utils/size';
import type { WorkerCall, WorkerReply } from './workerLine.web';

// The browser's thread for pixels. It keeps each open photo under the caller's id, and starts
// jobs in the order that they were asked for.

interface OpenPhoto {
  pen: Canvas;
  /** The decoded original, until the check has taken it. */
  original: ImageBitmap;
}

const photos = new Map<string, OpenPhoto>();

function photoOf(id: string): OpenPhoto {
  const photo = photos.get(id);
  if (!photo) throw new Error('the stamping worker was restarted');
  return photo;
}

/** Frees the pixels now rather than at some later collection. */
function release({ canvas }: Canvas): void {
  canvas.width = 0;
}

function resized(source: ImageBitmap | OffscreenCanvas, steps: Size[]): Canvas {
  const [{ width, height } = source, ...further] = steps;
  const pen = createCanvas(width, height, { alpha: false });
  pen.drawImage(source, 0, 0, width, height);
  if (further.length === 0) return pen;
  const smaller = resized(pen.canvas, further);
  release(pen);
  return smaller;
}

/** Uses the bitmap up. */
function penOf(bitmap: ImageBitmap, steps: Size[]): Canvas {
  try {
    return resized(bitmap, steps);
  } finally {
    bitmap.close();
  }
}

async function jpegOf({ canvas }: Canvas): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

const jobs = {
  async open(id: string, file: Blob): Promise<Size> {
    const original = await createImageBitmap(file);
    const pen = resized(original, shrinkSteps(original, STAMPED_EDGE_PX));
    photos.set(id, { pen, original });
    return { width: pen.canvas.width, height: pen.canvas.height };
  },

  /** Hands it over, without a copy. */
  async takeOriginal(id: string): Promise<ImageBitmap> {
    const { pen, original } = photoOf(id);
    // A canvas draws only once it is read. Now is the time, while the page paints the band.
    pen.getImageData(0, 0, 1, 1);
    return original;
  },

  /** Answers with the stamped picture, for the thumbnail. */
  async drawBand(id: string, band: ImageBitmap): Promise<ImageBitmap> {
    const { pen } = photoOf(id);
    pen.drawImage(band, 0, pen.canvas.height - band.height);
    band.close();
    return createImageBitmap(pen.canvas);
  },

  encode: async (id: string): Promise<Uint8Array<ArrayBuffer>> => jpegOf(photoOf(id).pen),

  async thumbnail(picture: ImageBitmap): Promise<Uint8Array<ArrayBuffer>> {
    return jpegOf(penOf(picture, shrinkSteps(picture, THUMBNAIL_EDGE_PX)));
  },

  async measure(picture: ImageBitmap): Promise<PhotoQuality> {
    const sample = penOf(picture, sampleSteps(picture));
    return measureQuality(lumaOfRgba(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height)));
  },

  async close(id: string): Promise<void> {
    const { pen, original } = photoOf(id);
    release(pen);
    original.close();
    photos.delete(id);
  },
};
export type StampJobs = typeof jobs;

self.onmessage = ({ data: { job, args }, ports: [port] }: MessageEvent<WorkerCall>) => {
  const reply = (message: WorkerReply, transfer: Transferable[] = []): void =>
    port?.postMessage(message, transfer);
  (jobs[job] as (...values: unknown[]) => Promise<unknown>)(...args).then(
    (result) => reply({ result }, result instanceof ImageBitmap ? [result] : []),
    (error: Error) => reply({ failure: error.message }),
  );
};
