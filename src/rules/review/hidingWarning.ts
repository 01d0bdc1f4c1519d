import { hidesSomething } from '@/rules/stamp/marks';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';

/** Whether `take` may show what was hidden, once it has the place of `replaced`. This carries through retakes. */
export function needsHidingAfter(take: Photo, replaced: Photo | undefined): boolean {
  const wasHidden = replaced !== undefined && (replaced.needsHiding || hidesSomething(replaced.marks));
  return take.needsHiding || (wasHidden && !hidesSomething(take.marks));
}

/** Only a box answers it. A circle or a turn hides nothing. */
export function hidingWarning({ needsHiding, marks, pairedWith }: Photo): PhotoWarning | null {
  if (!needsHiding || hidesSomething(marks)) return null;
  const advice = 'Mark this one to hide it again.';
  const text = `${pairedWith ? 'Earlier photo' : 'Previous take'} hid something`;
  return { kind: 'unhidden', text, advice, remedy: 'mark' };
}
