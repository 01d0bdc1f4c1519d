import type { PhotoFlag } from '@/rules/review/photoFlags';
import type { Photo, StampTrouble } from '@/types/photo.types';

export const STAMPING_TEXT = 'Stamping…';

const TROUBLE_FLAGS: Record<StampTrouble, PhotoFlag> = {
  lost: { text: 'Photo file is missing', advice: 'It cannot be rebuilt. Retake it.' },
  failed: { text: 'Stamp failed', advice: 'The original is safe, and stamping is tried again.' },
};

export function isStamping(photo: Photo, trouble: StampTrouble | undefined): boolean {
  return !trouble && !photo.stampedPath;
}

/** Trouble with the stamp is worse than any other flag, so it goes first. */
export function withTrouble(flags: PhotoFlag[], trouble: StampTrouble | undefined): PhotoFlag[] {
  return trouble ? [TROUBLE_FLAGS[trouble], ...flags] : flags;
}
