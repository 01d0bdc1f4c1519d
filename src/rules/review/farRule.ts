import difference from 'lodash/difference';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { FAR_DISTANCE_M, MAX_SITE_WIDTH_M, OTHER_SITE_M } from '@/constants/limits';
import { metresBetween } from '@/rules/location/coordinates';
import { gap, spotOf, type Spot } from '@/rules/location/spots';
import type { Located } from '@/types/place.types';

// The promise: the photos that are not far form one site, at most 1 km wide, with all that lies within 100 m
// of them. The order of the photos and mocked positions play no part in finding it.

/** On a spread-out site, a lone photo must be this many times as far away as the others are from each other. */
const STRAY_FACTOR = 1.5;
/** A fix can be off by this many times its stated accuracy. */
const WORST_ERROR = 3;

const isAccurate = ({ radius }: Spot): boolean => radius <= FAR_DISTANCE_M;
const nearest = (spot: Spot, others: Spot[], measure = gap): number =>
  Math.min(...others.map((other) => measure(spot, other)));

/** Groups whose members are linked by steps of at most `step`. A coarse fix is near all, so it joins only one. */
function groupsOf(spots: Spot[], step: number, measure = gap): Spot[][] {
  return sortBy(spots, 'radius', 'lat', 'lon').reduce<Spot[][]>((groups, spot) => {
    const near = groups.filter((group) => nearest(spot, group, measure) <= step);
    const joined = isAccurate(spot) ? near : sortBy(near, ({ length }) => -length).slice(0, 1);
    return [...difference(groups, joined), [...joined.flat(), spot]];
  }, []);
}

/** The group with the most photos, or none on a tie. A fix that may belong to an accurate one elsewhere is not counted. */
function largest(groups: Spot[][]): Spot[] | undefined {
  const counts = groups.map((group) => {
    const elsewhere = difference(groups.flat(), group).filter(isAccurate);
    return group.filter((spot) => nearest(spot, elsewhere, metresBetween) > WORST_ERROR * spot.radius).length;
  });
  const leaders = groups.filter((_, index) => counts[index] === Math.max(...counts));
  return leaders.length === 1 ? leaders[0] : undefined;
}

/** Over 100 m from the rest, which are either mostly at one spot or much closer to each other than to it. */
function isStray(spot: Spot, site: Spot[]): boolean {
  const accurate = site.filter(isAccurate);
  const rest = difference(accurate, [spot]);
  const away = nearest(spot, rest);
  if (rest.length < 2 || away <= FAR_DISTANCE_M) return false;
  const hasMostAround = (centre: Spot): boolean =>
    2 * accurate.filter((other) => gap(centre, other) <= FAR_DISTANCE_M).length > accurate.length;
  return accurate.some(hasMostAround) || groupsOf(rest, away / STRAY_FACTOR).length === 1;
}

/** Drops the strays, and then the outermost photos for as long as the site is too wide. */
function trimmed(site: Spot[]): Spot[] {
  const strays = site.filter((spot) => isStray(spot, site));
  if (strays.length > 0) return trimmed(difference(site, strays));
  if (site.every((a) => site.every((b) => gap(a, b) <= MAX_SITE_WIDTH_M))) return site;
  const outermost = maxBy(site, (spot) => sumBy(site, (other) => gap(spot, other)));
  const neighbours = groupsOf(site, FAR_DISTANCE_M, metresBetween);
  return trimmed(neighbours.filter((group) => !group.some((spot) => spot === outermost)).flat());
}

/** For each place, its distance from the site if it is far, or else null. With no largest site, all are far. */
export function farDistances(places: Located[]): (number | null)[] {
  const spots = places.map(spotOf);
  const groups = groupsOf(
    spots.filter((spot): spot is Spot => spot !== null && !spot.mocked),
    OTHER_SITE_M,
  );
  const main = largest(groups);
  const site = main && trimmed(main);

  return spots.map((spot) => {
    if (!spot || site?.includes(spot)) return null;
    const others = site ?? groups.filter((group) => !group.includes(spot)).flat();
    const measured = others.some(isAccurate) ? others.filter(isAccurate) : others;
    const metres = nearest(spot, measured, metresBetween);
    const isNear = (spot.mocked ? nearest(spot, measured) : metres) <= FAR_DISTANCE_M;
    return isNear || others.length === 0 ? null : metres;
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

/** The camera's warning: a shot from `here` would be far, or the visit has a far photo, before or after it. */
export function metresToFarPhotos(here: Located, photos: Located[]): number | null {
  const real = photos.filter(({ mocked }) => !mocked);
  const [before, after] = [farDistances(real), farDistances([...real, here])];
  const toFarOnes = real.map((photo, index) => {
    const fromSite = after[index] ?? before[index];
    return fromSite && (metresMoved(here, photo) ?? fromSite);
  });
  return after.at(-1) ?? min(toFarOnes) ?? null;
}
