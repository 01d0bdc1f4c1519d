import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { JPEG_QUALITY, STAMPED_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/constants/limits';
import { wholeJpegSize, sourceOf } from '@/rules/stamp/jpeg';
import { layoutBand } from '@/rules/stamp/stampBand';
import { bestEffort } from '@/services/shared/errorLog';
import { loadFonts } from '@/services/shared/fonts';
import { files } from '@/services/storage/files';
import type { Size } from '@/types/geometry.types';
import type { StampFacts } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';
import { withDeadline } from '@/utils/async';
import { shrinkToEdge } from '@/utils/size';
import { stageScene } from './stampStage';

const STAGE_TIMEOUT_MS = 20_000;
// The resized photo is encoded again with its band, so this step should lose little.
const INTERIM_QUALITY = 0.95;

interface Shrunk {
  uri: string;
  size: Size;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Lends `borrow` an upright, smaller copy in the cache. The source is decoded once. */
async function withShrunk<T>(
  uri: string,
  edge: number,
  compress: number,
  borrow: (copy: Shrunk) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  let saved;
  try {
    const full = await context.renderAsync();
    held.push(full);
    const small = await context.resize(shrinkToEdge(full, edge)).renderAsync();
    held.push(small);
    saved = await small.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    held.forEach((object) => object.release());
  }
  const file = new File(saved.uri);
  try {
    const bytes = await file.bytes();
    // Android reports success after a failed encode, and would draw the half that it wrote.
    const size = await wholeJpegSize(sourceOf(bytes));
    if (!size) throw new Error('the resized photo was cut off');
    return await borrow({ uri: saved.uri, size, bytes });
  } finally {
    file.delete();
  }
}

async function captureStage({ uri: imageUri, size: pixels }: Shrunk, facts: StampFacts): Promise<string> {
  // Laid out in points that come to exactly the photo's pixels; a smaller view scaled up would blur.
  const inPoints = (length: number): number => length / PixelRatio.get();
  const size = { width: inPoints(pixels.width), height: inPoints(pixels.height) };
  // iOS takes points and rounds the pixels up; Android takes pixels.
  const output =
    Platform.OS === 'ios'
      ? { width: inPoints(pixels.width - 0.01), height: inPoints(pixels.height - 0.01) }
      : pixels;
  const drawn = new Promise<View>((onDrawn, onFailed) => {
    stageScene.set({ imageUri, size, band: layoutBand(facts, size), onDrawn, onFailed });
  });
  // Without useRenderInContext, iOS can return a blank image for a large view.
  const options = { ...output, format: 'jpg', quality: JPEG_QUALITY, useRenderInContext: true } as const;
  try {
    const captured = drawn.then((view) => captureRef(view, options));
    return await withDeadline(captured, STAGE_TIMEOUT_MS, new Error('drawing the stamp timed out'));
  } finally {
    stageScene.set(null);
  }
}

/** Burns the band into an upright copy of the original. Call it for one photo at a time. */
export async function renderStamp(originalPath: string, facts: StampFacts): Promise<StampedImages> {
  // A stamp resumed at the start must not be burned in the system's font.
  await bestEffort('load the fonts', loadFonts());
  const original = await files.uri(originalPath);
  const capture = await withShrunk(original, STAMPED_EDGE_PX, INTERIM_QUALITY, (copy) =>
    captureStage(copy, facts),
  );
  try {
    const uri = Platform.OS === 'ios' ? `file://${capture}` : capture;
    const thumbnail = await withShrunk(uri, THUMBNAIL_EDGE_PX, JPEG_QUALITY, async ({ bytes }) => bytes);
    return { stamped: await new File(uri).bytes(), thumbnail };
  } finally {
    releaseCapture(capture);
  }
}
