import type { View } from 'react-native';
import type { Size } from '@/types/geometry.types';
import type { Marks } from '@/types/marks.types';
import type { BandLayout } from '@/types/stamp.types';
import { createObservable } from '@/utils/observable';

export interface StageScene {
  imageUri: string;
  /** In points, like the band. */
  size: Size;
  pixels: Size;
  marks: Marks;
  band: BandLayout;
  onDrawn: (view: View) => void;
  onFailed: (error: Error) => void;
}

/** What the off-screen stage is to draw, for view-shot to capture. Phones only. */
export const stageScene = createObservable<StageScene | null>(null);
