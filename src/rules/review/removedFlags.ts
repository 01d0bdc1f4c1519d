import { qualityFlag } from '@/rules/stamp/quality';
import type { Photo } from '@/types/photo.types';
import { positionFlags, type PhotoFlag } from './photoFlags';

/** What helps to choose among removed takes. It comes without advice, since they cannot be retaken. */
export function removedFlags(photo: Photo): PhotoFlag[] {
  return [qualityFlag(photo), ...positionFlags(photo)]
    .filter((flag) => flag !== null)
    .map((flag) => ({ ...flag, advice: '', remedy: null }));
}
