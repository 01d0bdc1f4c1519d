import type { Photo, StampTrouble } from '@/types/photo.types';

export interface PhotoStatus {
  text: string;
  advice: string;
  isTrouble: boolean;
}

/** What stands between a photo and its stamped image, if anything does. */
export function photoStatus(photo: Photo, trouble: StampTrouble | undefined): PhotoStatus | null {
  if (trouble === 'lost') {
    return { text: 'Photo file is missing', advice: 'It cannot be rebuilt. Retake it.', isTrouble: true };
  }
  if (trouble === 'failed') {
    return {
      text: 'Stamp failed',
      advice: 'The original is safe, and stamping is tried again.',
      isTrouble: true,
    };
  }
  return photo.stampedPath
    ? null
    : { text: 'Stamping…', advice: 'This is the original for now.', isTrouble: false };
}
