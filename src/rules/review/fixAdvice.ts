import minBy from 'lodash/minBy';
import { WEAK_ACCURACY_M } from '@/constants/limits';
import { formatAccuracy, pointOf } from '@/rules/location/coordinates';
import type { LocationAccess } from '@/types/access.types';
import type { Photo } from '@/types/photo.types';
import type { PhotoWarning } from '@/types/warning.types';

/** Two weak fixes that differ by less are alike. */
const CLEARLY_BETTER_M = 10;

const WHILE_BLOCKED: Partial<Record<LocationAccess, string>> = {
  refused: 'Location access is denied. Allow it in system settings, then retake.',
  off: 'Location is switched off. Switch it on, then retake.',
  approximate: 'Allow precise location in system settings, then retake.',
};

/** How far off a take's position may be. A mocked one, or one of unknown accuracy, vouches for nothing. */
const radiusOf = (take: Photo): number =>
  pointOf(take) && !take.mocked ? (take.accuracyM ?? Infinity) : Infinity;
const hasGoodFix = (take: Photo): boolean => radiusOf(take) <= WEAK_ACCURACY_M;

/**
 * What to do about a photo without a good fix, where a plain retake is not the answer. `takes` are those of its
 * lineage that show the site, itself too, in the order taken.
 */
export function fixAdvice(
  photo: Photo,
  takes: Photo[],
  access: LocationAccess = 'granted',
): Pick<PhotoWarning, 'advice' | 'remedy'> | null {
  const others = takes.filter(({ id }) => id !== photo.id);
  const best = minBy(others, radiusOf);
  if (best && (hasGoodFix(best) || radiusOf(best) + CLEARLY_BETTER_M < radiusOf(photo))) {
    const which = takes.indexOf(best) < takes.indexOf(photo) ? 'The earlier' : 'A later';
    const advice = `${which} take in Removed has a better fix, ${formatAccuracy(best.accuracyM)}.`;
    return { advice, remedy: null };
  }
  const blocked = WHILE_BLOCKED[access];
  if (blocked) return { advice: blocked, remedy: null };
  return others.length > 0 && !takes.some(({ mocked }) => mocked)
    ? { advice: 'A retake found no good fix either. It can stay, flagged in the report.', remedy: null }
    : null;
}
