import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { JPEG_QUALITY } from '@/constants/limits';
import { layoutBand } from '@/rules/stamp/stampBand';
import type { Size } from '@/types/geometry.types';
import type { StampFacts } from '@/types/photo.types';
import { withDeadline } from '@/utils/async';
import { stageScene } from './stampStage';

const STAGE_TIMEOUT_MS = 20_000;

export interface StagedPhoto {
  uri: string;
  pixels: Size;
  facts: Required<StampFacts>;
}

async function captureStage({ uri: imageUri, pixels, facts }: StagedPhoto): Promise<string> {
  // Laid out in points that come to exactly the photo's pixels; a smaller view scaled up would blur.
  const inPoints = (length: number): number => length / PixelRatio.get();
  const size = { width: inPoints(pixels.width), height: inPoints(pixels.height) };
  // iOS takes points and rounds the pixels up; Android takes pixels.
  const output =
    Platform.OS === 'ios'
      ? { width: inPoints(pixels.width - 0.01), height: inPoints(pixels.height - 0.01) }
      : pixels;
  const drawn = new Promise<View>((onDrawn, onFailed) => {
    stageScene.set({
      imageUri,
      size,
      pixels,
      marks: facts.marks,
      band: layoutBand(facts, size),
      onDrawn,
      onFailed,
    });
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

/** Draws the photo and its band off screen, and lends `work` the URI of their JPEG. One photo at a time. */
export async function withCapture<T>(photo: StagedPhoto, work: (uri: string) => Promise<T>): Promise<T> {
  const capture = await captureStage(photo);
  try {
    return await work(Platform.OS === 'ios' ? `file://${capture}` : capture);
  } finally {
    releaseCapture(capture);
  }
}
