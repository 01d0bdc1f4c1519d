import { qualityWarning } from '@/rules/stamp/quality';
import type { Photo } from '@/types/photo.types';
import { positionWarnings, type PhotoWarning } from './photoWarnings';

/** What helps to choose among removed takes. It comes without advice, since they cannot be retaken. */
export function removedWarnings(photo: Photo): PhotoWarning[] {
  return [qualityWarning(photo), ...positionWarnings(photo)]
    .filter((warning) => warning !== null)
    .map((warning) => ({ ...warning, advice: '', remedy: null }));
}
