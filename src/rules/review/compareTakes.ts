import { FAR_DISTANCE_M } from '@/constants/limits';
import { distanceText, formatAccuracy, metresBetween, pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { compareQuality, qualityOf } from '@/rules/stamp/quality';
import type { Photo } from '@/types/photo.types';
import { metresFromSite, metresMoved } from './farRule';
import { isWeak } from './photoWarnings';

/** One way in which the new take differs from the previous one, or is no better. */
export interface Difference {
  verdict: 'better' | 'worse' | 'still';
  text: string;
}

export interface Takes {
  previous: Photo;
  next: Photo;
  /** The visit's live photos of other lineages. */
  others: Photo[];
  /** The ids of takes whose files are gone. */
  lostIds: string[];
}

const better = (text: string): Difference => ({ verdict: 'better', text });
const worse = (text: string): Difference => ({ verdict: 'worse', text });
const still = (text: string): Difference => ({ verdict: 'still', text });

function fileChange({ previous, next, lostIds }: Takes): Difference | null {
  if (lostIds.includes(next.id)) return worse('The new photo’s file is missing');
  return lostIds.includes(previous.id) ? better('The previous photo’s file is missing') : null;
}

function pictureChanges({ previous, next }: Takes): (Difference | null)[] {
  const { sharpness, light } = compareQuality(previous, next);
  const [before, now] = [qualityOf(previous), qualityOf(next)];
  const warning = now && (now === 'dark' ? 'Too dark' : 'Looks blurred');
  return [
    warning && (before === now ? still(`${warning}, like the previous photo`) : worse(warning)),
    sharpness === 'better' ? better('Sharper') : sharpness && now !== 'blurred' ? worse('Less sharp') : null,
    light === 'better' ? better('Brighter') : light && now !== 'dark' ? worse('Darker') : null,
  ];
}

const isDoubtful = ({ accuracyM }: Photo): boolean => accuracyM === null || isWeak(accuracyM);
const accuracyText = ({ accuracyM }: Photo): string =>
  accuracyM === null ? 'unknown accuracy' : formatAccuracy(accuracyM);

function signalChange({ previous, next }: Takes): Difference | null {
  if (!pointOf(next))
    return pointOf(previous) ? worse('The new photo has no location') : still('Still no location');
  if (next.mocked) return previous.mocked ? still('Location still mocked') : worse('Mocked location');
  if (!pointOf(previous) || previous.mocked) {
    return better(`Now has a ${previous.mocked ? 'real ' : ''}location, ${accuracyText(next)}`);
  }
  const change = `${accuracyText(next)}, was ${accuracyText(previous)}`;
  if (isDoubtful(previous))
    return isDoubtful(next) ? still(`GPS still weak: ${change}`) : better(`Better GPS: ${change}`);
  return isDoubtful(next) ? worse(`Weaker GPS: ${change}`) : null;
}

function placeChange({ previous, next, others }: Takes): Difference | null {
  const [wasFar, isFar] = [metresFromSite(previous, others), metresFromSite(next, others)];
  if (isFar !== null && wasFar !== null) return still(`Still ${distanceText(isFar)} from others`);
  // A weak or mocked fix is near everything, which is no news.
  if (wasFar !== null)
    return isDoubtful(next) || next.mocked ? null : better('Back at the site, with the other photos');

  const moved = metresMoved(previous, next);
  if (moved !== null) return worse(`The new photo was taken elsewhere, ${distanceText(moved)} away`);
  return isFar === null ? null : worse(`${distanceText(isFar)} from others`);
}

function addressChange({ previous, next }: Takes): Difference | null {
  // Until its first stamp, a photo's address is still being looked up.
  if (!pointOf(next) || !next.stampedPath || !previous.stampedPath) return null;
  const hadOne = pointOf(previous) !== null && !lacksAddress(previous);
  if (hadOne === !lacksAddress(next)) return null;
  return hadOne ? worse('Has no address yet') : better('Now has an address');
}

/** What the new take does worse, then no better, then better. */
export function compareTakes(takes: Takes): Difference[] {
  const all = [
    fileChange(takes),
    ...pictureChanges(takes),
    signalChange(takes),
    placeChange(takes),
    addressChange(takes),
  ];
  return (['worse', 'still', 'better'] as const).flatMap((verdict) =>
    all.filter((difference): difference is Difference => difference?.verdict === verdict),
  );
}

/** How near the takes are, unless they are too far apart for that to go without a verdict. */
export function nearbyText(previous: Photo, next: Photo): string | null {
  const [from, to] = [pointOf(previous), pointOf(next)];
  const metres = from && to ? metresBetween(from, to) : Infinity;
  return metres <= FAR_DISTANCE_M ? `Taken ${distanceText(metres)} from the previous photo.` : null;
}
