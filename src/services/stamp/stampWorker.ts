import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { lumaOfRgba } from '@/rules/stamp/luma';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import { createPen, type Pen } from '@/utils/canvas';
import { shrinkSteps } from '@/utils/size';
import type { WorkerCall, WorkerReply } from './workerLine.web';

// The browser's thread for pixels. It keeps each open photo under the caller's id, and starts
// jobs in the order that they were asked for.

const photos = new Map<string, Pen>();

function photoOf(id: string): Pen {
  const photo = photos.get(id);
  if (!photo) throw new Error('the stamping worker was restarted');
  return photo;
}

/** Frees the pixels now rather than at some later collection. */
function release({ canvas }: Pen): void {
  canvas.width = 0;
}

function resized(source: ImageBitmap | OffscreenCanvas, steps: Size[]): Pen {
  const [{ width, height } = source, ...further] = steps;
  const pen = createPen(width, height, { alpha: false });
  pen.drawImage(source, 0, 0, width, height);
  if (further.length === 0) return pen;
  const smaller = resized(pen.canvas, further);
  release(pen);
  return smaller;
}

/** Uses the bitmap up. */
function penOf(bitmap: ImageBitmap, steps: Size[]): Pen {
  try {
    return resized(bitmap, steps);
  } finally {
    bitmap.close();
  }
}

async function jpegOf({ canvas }: Pen): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

const jobs = {
  async open(id: string, original: Blob): Promise<Size> {
    const bitmap = await createImageBitmap(original);
    const photo = penOf(bitmap, shrinkSteps(bitmap, STAMPED_EDGE_PX));
    photos.set(id, photo);
    return { width: photo.canvas.width, height: photo.canvas.height };
  },

  /** The photo as it is now, for the other worker. */
  snapshot: async (id: string): Promise<ImageBitmap> => createImageBitmap(photoOf(id).canvas),

  async drawBand(id: string, band: ImageBitmap): Promise<void> {
    const photo = photoOf(id);
    photo.drawImage(band, 0, photo.canvas.height - band.height);
    band.close();
  },

  encode: async (id: string): Promise<Uint8Array<ArrayBuffer>> => jpegOf(photoOf(id)),

  async thumbnail(snapshot: ImageBitmap): Promise<Uint8Array<ArrayBuffer>> {
    return jpegOf(penOf(snapshot, shrinkSteps(snapshot, THUMBNAIL_EDGE_PX)));
  },

  async measure(snapshot: ImageBitmap): Promise<PhotoQuality> {
    const sample = penOf(snapshot, sampleSteps(snapshot));
    return measureQuality(lumaOfRgba(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height)));
  },

  async close(id: string): Promise<void> {
    release(photoOf(id));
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
