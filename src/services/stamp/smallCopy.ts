import { JPEG_QUALITY } from '@/constants/limits';
import { files } from '@/services/storage/files';
import type { SmallCopy } from '@/types/report.types';
import { createQueue } from '@/utils/async';
import { shrinkSteps } from '@/utils/size';
import { decoded, jpegFileOf, resized, withBitmap, type Bitmap } from './bitmaps';

// One decoded photo in memory.
const inTurn = createQueue();

async function encoded(bitmap: Bitmap): Promise<SmallCopy> {
  const file = await jpegFileOf(bitmap, JPEG_QUALITY);
  try {
    const source = `data:image/jpeg;base64,${await file.base64()}`;
    return { width: bitmap.width, height: bitmap.height, source, bytes: await file.bytes(), release() {} };
  } finally {
    file.delete();
  }
}

/** A stored JPEG, at most `edge` pixels long. */
export function smallCopyOf(path: string, edge: number): Promise<SmallCopy> {
  return inTurn(async () =>
    withBitmap(decoded(await files.uri(path)), (photo) =>
      withBitmap(resized(photo, shrinkSteps(photo, edge)), encoded),
    ),
  );
}
