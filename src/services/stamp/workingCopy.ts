import { File } from 'expo-file-system';
import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { boxProbes, PROBE_EDGE_PX, showsBox } from '@/rules/stamp/boxProof';
import { layoutMarks } from '@/rules/stamp/marks';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import { layoutBand } from '@/rules/stamp/stampBand';
import { PROOF_EDGE_PX, stampDefect, withBoxes } from '@/rules/stamp/stampDefect';
import { bestEffort, logFailure } from '@/services/shared/errorLog';
import { loadFonts } from '@/services/shared/fonts';
import { files } from '@/services/storage/files';
import type { Marks } from '@/types/marks.types';
import type { StampFacts } from '@/types/photo.types';
import type { Luma, Sample, StampedImages, WorkingCopy } from '@/types/stamp.types';
import { shrinkSteps } from '@/utils/size';
import {
  cropped,
  decoded,
  jpegBytesOf,
  jpegFileOf,
  resized,
  turned,
  withBitmap,
  type Bitmap,
} from './bitmaps';
import { withCapture } from './captureStage';
import { lumaOfJpeg, lumaOfStrips, stripsOf } from './jpegLuma';

// For a picture that is encoded again or measured, and so should lose little.
const INTERIM_QUALITY = 0.95;
// A 3:4 photo across a screen of 1,080 px.
const CLEAN_EDGE_PX = 1440;
const CLEAN_QUALITY = 0.7;

const shrunk = (bitmap: Bitmap, edge: number): Promise<Bitmap> => resized(bitmap, shrinkSteps(bitmap, edge));

async function sampleOf(photo: Bitmap): Promise<Sample> {
  const strips: Uint8Array[] = [];
  await withBitmap(resized(photo, sampleSteps(photo)), async (small) => {
    for (const box of stripsOf(small)) {
      strips.push(await withBitmap(cropped(small, box), (strip) => jpegBytesOf(strip, INTERIM_QUALITY)));
    }
  });
  return { measure: async () => measureQuality(await lumaOfStrips(strips)) };
}

async function cleanCopyOf(photo: Bitmap): Promise<string> {
  return (await withBitmap(shrunk(photo, CLEAN_EDGE_PX), (small) => jpegFileOf(small, CLEAN_QUALITY))).uri;
}

async function proofOf(bitmap: Bitmap, edge = PROOF_EDGE_PX): Promise<Luma> {
  return lumaOfJpeg(await withBitmap(shrunk(bitmap, edge), (tiny) => jpegBytesOf(tiny, INTERIM_QUALITY)));
}

/** view-shot can report success for a view that it did not draw. A stamp that cannot be examined passes. */
async function requireDrawn(photo: Bitmap, stamped: Bitmap, marks: Marks): Promise<void> {
  let defect;
  try {
    defect = stampDefect(withBoxes(await proofOf(photo), marks), await proofOf(stamped));
  } catch (error) {
    logFailure('examine a stamp', error);
  }
  if (defect) throw new Error(defect);
}

/** Here a stamp that cannot be examined fails, since what a box hides must not get out by chance. */
async function requireBoxes(stamped: Bitmap, facts: Required<StampFacts>): Promise<void> {
  const size = { width: stamped.width, height: stamped.height };
  for (const probe of boxProbes(layoutMarks(facts.marks, size), layoutBand(facts, size), size)) {
    const pixels = await withBitmap(cropped(stamped, probe), (part) => proofOf(part, PROBE_EDGE_PX));
    if (!showsBox(probe, pixels)) throw new Error('the stamped image came out without a box');
  }
}

async function stamp(photo: Bitmap, facts: Required<StampFacts>): Promise<StampedImages> {
  // A stamp resumed at the start must not be burned in the system's font.
  await bestEffort('load the fonts', loadFonts());
  const interim = await jpegFileOf(photo, INTERIM_QUALITY);
  const pixels = { width: photo.width, height: photo.height };
  try {
    return await withCapture({ uri: interim.uri, pixels, facts }, async (uri) => {
      const thumbnail = await withBitmap(decoded(uri), async (stamped) => {
        await requireDrawn(photo, stamped, facts.marks);
        await requireBoxes(stamped, facts);
        return withBitmap(shrunk(stamped, THUMBNAIL_EDGE_PX), (small) => jpegBytesOf(small, JPEG_QUALITY));
      });
      return { stamped: await new File(uri).bytes(), thumbnail };
    });
  } finally {
    interim.delete();
  }
}

export async function openWorkingCopy(originalPath: string): Promise<WorkingCopy> {
  return withBitmap(decoded(await files.uri(originalPath)), async (original) => {
    const photo = await shrunk(original, STAMPED_EDGE_PX);
    const isOriginalLarger = original.width > photo.width;
    return {
      sample: () => sampleOf(photo),
      cleanCopy: async () => (isOriginalLarger ? cleanCopyOf(photo) : null),
      stamp: (facts) =>
        facts.marks.turns === 0
          ? stamp(photo, facts)
          : withBitmap(turned(photo, facts.marks.turns), (turnedPhoto) => stamp(turnedPhoto, facts)),
      close: () => photo.release(),
    };
  });
}
