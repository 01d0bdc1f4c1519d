import { FOLLOW_AFTER_MS } from '@/constants/camera';
import type { Routes } from '@/types/navigation.types';
import type { Clocks } from '@/types/place.types';
import { msSince } from './gpsTime';

/** What the inspector is doing, as far as the position cares. */
export type Stage = 'form' | 'camera' | 'review' | 'elsewhere';

export const STAGES: Record<keyof Routes, Stage> = {
  Visits: 'elsewhere',
  Settings: 'elsewhere',
  VisitForm: 'form',
  Camera: 'camera',
  Retake: 'camera',
  Review: 'review',
  Preview: 'review',
  Mark: 'review',
  Compare: 'review',
  ThenAndNow: 'review',
  Removed: 'review',
  RemovedPhoto: 'review',
  Signature: 'elsewhere',
  Report: 'elsewhere',
};

export const leadsToPhoto = (stage: Stage): boolean => stage === 'form' || stage === 'camera';

/** `lastNeeded` is when this visit's form or camera was last in front. */
export function shouldFollow(stage: Stage, lastNeeded: Clocks | null, now: Clocks): boolean {
  if (stage !== 'review' || !lastNeeded) return leadsToPhoto(stage);
  return msSince(lastNeeded, now) < FOLLOW_AFTER_MS;
}
