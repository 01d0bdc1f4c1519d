import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { lumaOfRgba } from '@/rules/stamp/luma';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import type { Size } from '@/types/geometry.types';
import type { PhotoQuality } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';
import { createPen, type Pen } from '@/utils/canvas';
import { shrinkSteps } from '@/utils/size';
import type { WorkerCall, WorkerReply } from './workerLine.web';

// The browser's thread for pixels. It keeps each open photo under the caller's id.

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

async function jpegOf({ canvas }: Pen): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

const jobs = {
  async open(id: string, original: Blob): Promise<Size> {
    const bitmap = await createImageBitmap(original);
    const photo = resized(bitmap, shrinkSteps(bitmap, STAMPED_EDGE_PX));
    bitmap.close();
    photos.set(id, photo);
    return { width: photo.canvas.width, height: photo.canvas.height };
  },

  async sample(id: string): Promise<ImageData> {
    const { canvas } = photoOf(id);
    const small = resized(canvas, sampleSteps(canvas));
    return small.getImageData(0, 0, small.canvas.width, small.canvas.height);
  },

  measure: async (sample: ImageData): Promise<PhotoQuality> => measureQuality(lumaOfRgba(sample)),

  async stamp(id: string, band: ImageBitmap): Promise<StampedImages> {
    const photo = photoOf(id);
    photo.drawImage(band, 0, photo.canvas.height - band.height);
    band.close();
    const small = resized(photo.canvas, shrinkSteps(photo.canvas, THUMBNAIL_EDGE_PX));
    const [stamped, thumbnail] = await Promise.all([jpegOf(photo), jpegOf(small)]);
    return { stamped, thumbnail };
  },

  async close(id: string): Promise<void> {
    release(photoOf(id));
    photos.delete(id);
  },
};
export type StampJobs = typeof jobs;

self.onmessage = ({ data: { job, args }, ports: [port] }: MessageEvent<WorkerCall>) => {
  const reply = (message: WorkerReply): void => port?.postMessage(message);
  (jobs[job] as (...values: unknown[]) => Promise<unknown>)(...args).then(
    (result) => reply({ result }),
    (error: Error) => reply({ failure: error.message }),
  );
};
