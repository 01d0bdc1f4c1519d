import type { Flash, Lens } from '@/types/camera.types';

/** What the camera keeps while it is closed, until the inspector leaves the visit. */
interface CameraMemory {
  /** Each lens has its own: Android throws if a screen flash reaches the rear camera. */
  rearFlash: Flash;
  frontFlash: Flash;
  /** As the visit's camera was left, and under which ghost. A retake has its photo's. */
  lens?: Lens & { ghostId?: string };
  /** The last visit's photos that the camera has passed by. */
  skippedIds: string[];
  /** The photos whose warning card was closed. */
  closedCardIds: string[];
}

const BLANK: CameraMemory = { rearFlash: 'off', frontFlash: 'off', skippedIds: [], closedCardIds: [] };

let memory = BLANK;
let openVisitId: string | undefined;

export const cameraMemory = {
  get: (): CameraMemory => memory,
  keep: (changes: Partial<CameraMemory>): void => void (memory = { ...memory, ...changes }),
  /** Call with the visit of each screen that comes to the front. */
  enter(visitId?: string): void {
    if (visitId !== openVisitId) memory = BLANK;
    openVisitId = visitId;
  },
};
