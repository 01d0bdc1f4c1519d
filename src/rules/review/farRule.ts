import sortBy from 'lodash/sortBy';
import { FAR_DISTANCE_M, OTHER_SITE_M, WEAK_ACCURACY_M } from '@/constants/limits';
import { metresBetween, pointOf } from '@/rules/location/coordinates';
import type { ShutterFacts } from '@/types/photo.types';
import type { LatLon } from '@/types/place.types';

// The one rule for "far", in the camera, Review, the comparison and the report.

export type Located = Pick<ShutterFacts, 'lat' | 'lon' | 'accuracyM'>;

interface Spot extends LatLon {
  radius: number;
}

/** How many times the site's own longest step a lone photo must be away. */
const STRAY_FACTOR = 1.5;

/** A fix can be off by this many times its stated accuracy. */
const WORST_ERROR = 3;

function spotOf(place: Located): Spot | null {
  const point = pointOf(place);
  return point && { ...point, radius: place.accuracyM ?? WEAK_ACCURACY_M };
}

/** The least distance that both accuracies allow. */
const gap = (a: Spot, b: Spot): number => Math.max(0, metresBetween(a, b) - a.radius - b.radius);
const gapTo = (spot: Spot, others: Spot[]): number => Math.min(...others.map((other) => gap(spot, other)));

/** A coarse fix lies near everything, so it neither joins two sites nor vouches for another photo. */
const isWitness = ({ radius }: Spot): boolean => radius <= FAR_DISTANCE_M;

function sitesOf(spots: Spot[]): Spot[][] {
  return sortBy(spots, 'radius').reduce<Spot[][]>((sites, spot) => {
    const near = sortBy(
      sites.filter((site) => gapTo(spot, site) <= OTHER_SITE_M),
      ({ length }) => -length,
    );
    const joined = isWitness(spot) ? near : near.slice(0, 1);
    return [...sites.filter((site) => !joined.includes(site)), [...joined.flat(), spot]];
  }, []);
}

/** A site counts its photos, but for coarse ones that could well have been taken at an accurate one elsewhere. */
function votesFor(site: Spot[], sites: Spot[][]): number {
  const witnesses = sites.flatMap((other) => (other === site ? [] : other.filter(isWitness)));
  return site.filter(
    (spot) => !witnesses.some((other) => metresBetween(spot, other) <= WORST_ERROR * spot.radius),
  ).length;
}

/** The longest step that a walk to all of `spots` cannot avoid. */
function longestStep(waiting: Spot[], reached = waiting.slice(0, 1)): number {
  const [next] = sortBy(
    waiting.filter((spot) => !reached.includes(spot)),
    (spot) => gapTo(spot, reached),
  );
  return next ? Math.max(gapTo(next, reached), longestStep(waiting, [...reached, next])) : 0;
}

/** Whether most of `spots` were taken at one place. */
const hasCore = (spots: Spot[]): boolean =>
  spots.some(
    (centre) => 2 * spots.filter((spot) => gap(centre, spot) <= FAR_DISTANCE_M).length > spots.length,
  );

/** Leaves out each photo that stands alone. On a spread-out site, that takes more than the site's own steps. */
function withoutStrays(site: Spot[]): Spot[] {
  const witnesses = site.filter(isWitness);
  const isStray = (spot: Spot): boolean => {
    const rest = witnesses.filter((other) => other !== spot);
    const step = hasCore(witnesses) ? 0 : longestStep(rest);
    return rest.length >= 2 && gapTo(spot, rest) > Math.max(FAR_DISTANCE_M, STRAY_FACTOR * step);
  };
  const kept = site.filter((spot) => !isStray(spot));
  return kept.length === site.length ? site : withoutStrays(kept);
}

/** For each place, its distance from the site if it is far, or else null. With no main site, all are far. */
export function farDistances(places: Located[]): (number | null)[] {
  const spots = places.map(spotOf);
  const sites = sitesOf(spots.filter((spot) => spot !== null));
  const votes = sites.map((site) => votesFor(site, sites));
  const leaders = sites.filter((_, index) => votes[index] === Math.max(...votes));
  const isTied = leaders.length > 1;
  const main = isTied ? [] : withoutStrays(leaders.flat());

  return spots.map((spot) => {
    if (!spot || main.includes(spot)) return null;
    const others = isTied ? sites.filter((site) => !site.includes(spot)).flat() : main;
    const measured = others.some(isWitness) ? others.filter(isWitness) : others;
    return Math.min(...measured.map((other) => metresBetween(spot, other)));
  });
}

/** How far `place` would be from the visit's site if it joined `others`. Null unless that is far. */
export function metresFromSite(place: Located, others: Located[]): number | null {
  return farDistances([...others, place]).at(-1) ?? null;
}

/** The distance between two places, if it is more than their accuracies and a short walk explain. */
export function metresMoved(from: Located, to: Located): number | null {
  const [a, b] = [spotOf(from), spotOf(to)];
  return a && b && gap(a, b) > FAR_DISTANCE_M ? metresBetween(a, b) : null;
}
