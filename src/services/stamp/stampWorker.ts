import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import type { Size } from '@/types/geometry.types';
import type { StampedImages } from '@/types/stamp.types';
import { createPen, type Pen } from '@/utils/canvas';
import { shrinkToEdge } from '@/utils/size';

// The browser's stamping thread. It is sent an original and answers with the size it will have; it is
// then sent the band for that size, and answers with the finished images.

export type StampRequest = { original: Blob } | { band: ImageBitmap };
export type StampReply = Size | StampedImages | { failure: string };

let photo: Pen | null = null;

function shrunkCopy(source: ImageBitmap | OffscreenCanvas, edge: number): Pen {
  const { width, height } = shrinkToEdge(source, edge);
  const pen = createPen(width, height, { alpha: false });
  // Beyond halving, the quick filter skips pixels.
  pen.imageSmoothingQuality = source.width > 2 * width ? 'medium' : 'low';
  pen.drawImage(source, 0, 0, width, height);
  return pen;
}

async function jpegOf({ canvas }: Pen): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  // Frees the pixels now rather than at some later collection.
  canvas.width = 0;
  return new Uint8Array(await blob.arrayBuffer());
}

async function open(original: Blob): Promise<Size> {
  const bitmap = await createImageBitmap(original);
  photo = shrunkCopy(bitmap, STAMPED_EDGE_PX);
  bitmap.close();
  return { width: photo.canvas.width, height: photo.canvas.height };
}

async function finish(band: ImageBitmap): Promise<StampedImages> {
  if (!photo) throw new Error('the stamping worker was restarted');
  photo.drawImage(band, 0, photo.canvas.height - band.height);
  band.close();
  const small = shrunkCopy(photo.canvas, THUMBNAIL_EDGE_PX);
  const [stamped, thumbnail] = await Promise.all([jpegOf(photo), jpegOf(small)]);
  return { stamped, thumbnail };
}

self.onmessage = async ({ data }: MessageEvent<StampRequest>) => {
  const work = 'original' in data ? open(data.original) : finish(data.band);
  self.postMessage((await work.catch((error: Error) => ({ failure: error.message }))) satisfies StampReply);
};
