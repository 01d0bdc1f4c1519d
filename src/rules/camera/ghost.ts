import { unturnedSize } from '@/rules/stamp/marks';
import type { Size } from '@/types/geometry.types';
import type { Turns } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';

/**
 * How to turn a photo's original so that it lies as the camera saw it, whatever Rotate did to its stamp. The screen
 * stays upright, so a wide shot goes on its side. If Rotate stood it on the other side, that was the true one.
 */
export function ghostTurns(photo: Photo, frame: Size): Turns {
  const original = unturnedSize(photo);
  if (!original || original.width <= original.height || frame.width >= frame.height) return 0;
  return photo.marks.turns < 2 ? 1 : 3;
}
