import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { FAR_DISTANCE_M, WEAK_ACCURACY_M } from '@/constants/limits';
import { formatAccuracy, distanceText, metresBetween, pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { captureMoment, formatDay, wallClock } from '@/rules/shared/time';
import { MOCKED_TEXT } from '@/rules/stamp/stampText';
import type { ShutterFacts, StampFacts } from '@/types/photo.types';
import type { LatLon } from '@/types/place.types';

export interface PhotoFlag {
  /** Short enough for a tile. */
  text: string;
  advice: string;
}

export function isWeak(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > WEAK_ACCURACY_M;
}

/** Doubts about a photo's own position, worst first. Review and the report share them. */
export function positionFlags(photo: ShutterFacts): PhotoFlag[] {
  if (!pointOf(photo)) {
    return [{ text: 'No location', advice: 'Retake it once GPS has a fix.' }];
  }
  const flags: PhotoFlag[] = [];
  if (photo.mocked) {
    flags.push({
      text: MOCKED_TEXT,
      advice: 'Switch off the mock location app and retake it.',
    });
  }
  if (isWeak(photo.accuracyM)) {
    const text = `Weak GPS ${formatAccuracy(photo.accuracyM)}`;
    flags.push({ text, advice: 'Retake it under open sky.' });
  }
  return flags;
}

/** The most central photo of the cluster that holds more than half of the located photos, if any. */
function siteOf(photos: ShutterFacts[]): LatLon | undefined {
  const points = photos.flatMap((photo) => pointOf(photo) ?? []);
  const clusters = points.map((seed) =>
    points.filter((point) => metresBetween(seed, point) <= FAR_DISTANCE_M),
  );
  const largest = maxBy(clusters, 'length') ?? [];
  if (largest.length * 2 <= points.length) return undefined;
  return minBy(largest, (centre) => sumBy(largest, (point) => metresBetween(centre, point)));
}

const dayOf = (photo: ShutterFacts): string => wallClock(captureMoment(photo)).day;

/** The day with the most photos; of equals, the first. */
function mainDayOf(photos: ShutterFacts[]): string | undefined {
  const counts = countBy(photos, dayOf);
  return maxBy(Object.keys(counts).sort(), (day) => counts[day]);
}

/** Everything about `photo` that deserves a second look beside `visitPhotos`, worst first. */
export function reviewFlags(
  photo: StampFacts & { stampedPath: string | null },
  visitPhotos: ShutterFacts[],
  canRefresh: boolean,
): PhotoFlag[] {
  const flags = positionFlags(photo);
  const point = pointOf(photo);
  const site = siteOf(visitPhotos);
  const distance = point && site ? metresBetween(point, site) : 0;
  if (distance - (photo.accuracyM ?? 0) > FAR_DISTANCE_M) {
    const text = `${distanceText(distance)} from others`;
    flags.push({ text, advice: 'Check that it shows the same site.' });
  }
  if (dayOf(photo) !== (mainDayOf(visitPhotos) ?? dayOf(photo))) {
    const advice = `It was taken on ${formatDay(captureMoment(photo))}, unlike the others.`;
    flags.push({ text: 'Taken another day', advice });
  }
  // Until the first stamp, the address is still being looked up.
  if (lacksAddress(photo) && photo.stampedPath !== null) {
    flags.push({
      text: canRefresh ? 'No address – refresh' : 'No address',
      advice: 'The stamp has coordinates only.',
    });
  }
  return flags;
}

export interface TakeComparison {
  distanceM: number | null;
  warning: string | null;
}

export function compareTakes(previous: ShutterFacts, next: ShutterFacts): TakeComparison {
  const [from, to] = [pointOf(previous), pointOf(next)];
  if (!from || !to) {
    return { distanceM: null, warning: from ? 'The new photo has no location. The previous one has.' : null };
  }
  const distanceM = metresBetween(from, to);
  const isElsewhere = distanceM - (next.accuracyM ?? 0) > FAR_DISTANCE_M;
  const warning = `The new photo was taken elsewhere, ${distanceText(distanceM)} away.`;
  return { distanceM, warning: isElsewhere ? warning : null };
}
