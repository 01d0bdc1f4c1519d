import { WEAK_ACCURACY_M } from '@/constants/limits';
import type { LatLon, Located } from '@/types/place.types';
import { metresBetween, pointOf } from './coordinates';

/** The circle in which a photo was taken. */
export interface Spot extends LatLon {
  radius: number;
  mocked: boolean;
}

export function spotOf(place: Located): Spot | null {
  const point = pointOf(place);
  return point && { ...point, radius: place.accuracyM ?? WEAK_ACCURACY_M, mocked: place.mocked };
}

/** The spots of those places that have a position which is not mocked. */
export const realSpots = (places: Located[]): Spot[] =>
  places.flatMap((place) => (place.mocked ? [] : (spotOf(place) ?? [])));

/** The least distance that both accuracies allow. */
export const gap = (a: Spot, b: Spot): number => Math.max(0, metresBetween(a, b) - a.radius - b.radius);
