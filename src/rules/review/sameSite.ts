import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { FAR_DISTANCE_M } from '@/constants/limits';
import { distanceText, metresBetween } from '@/rules/location/coordinates';
import { gap, realSpots, type Spot } from '@/rules/location/spots';
import { isLinked, photosWithLostPair } from '@/rules/visit/repeat';
import type { Located } from '@/types/place.types';
import type { EarlierSite, PlaceOutcome, SiteCheck } from '@/types/repeat.types';
import type { VisitRecord } from '@/types/visit.types';
import { isWeak } from './photoWarnings';
import { livePhotos } from './slots';

// The promise: a visit is called elsewhere only if none of its photos can have been within 100 m of an earlier one,
// and the same place only if two good fixes show that.

interface Comparison {
  site: EarlierSite;
  outcome: PlaceOutcome;
  /** Infinite if either side has no real location. */
  metres: number;
}

/** Indoors a fix can name the same mast from anywhere in town. */
const hasGoodFix = ({ accuracyM }: Located): boolean => accuracyM !== null && !isWeak(accuracyM);

function least(measure: (a: Spot, b: Spot) => number, here: Located[], there: Located[]): number {
  return Math.min(...realSpots(here).flatMap((now) => realSpots(there).map((then) => measure(now, then))));
}

function compared(here: Located[], site: EarlierSite): Comparison {
  const sureMetres = least(metresBetween, here.filter(hasGoodFix), site.photos.filter(hasGoodFix));
  if (sureMetres <= FAR_DISTANCE_M) return { site, outcome: 'same', metres: sureMetres };
  const outcome = least(gap, here, site.photos) <= FAR_DISTANCE_M ? 'maybeSame' : 'elsewhere';
  return { site, outcome, metres: least(metresBetween, here, site.photos) };
}

/** Null for a first visit. With `fix`, as it would be after a shot from there. */
export function siteCheck({ visit, photos, history }: VisitRecord, fix?: Located | null): SiteCheck | null {
  const sites = history?.repeated ? [history.repeated] : (history?.ofAccount ?? []);
  const here = [...livePhotos(photos), ...(fix ? [fix] : [])];
  const results = sites.map((site) => compared(here, site));
  // Among visits to the same site, which is nearest is only GPS noise, so the latest is named.
  const best =
    results.find(({ outcome }) => outcome === 'same') ??
    sortBy(results, ({ outcome }) => outcome === 'elsewhere', 'metres')[0];
  if (!best) return isLinked(visit) ? { outcome: 'deleted' } : null;

  const { site, metres, outcome } = best;
  const isLastDeleted = isLinked(visit) && !history?.repeated;
  const named = {
    visitId: site.id,
    started: site.started,
    isStartUnsure: site.isStartUnsure,
    isLatest: site === sites[0] && !isLastDeleted,
  };
  if (metres === Infinity)
    return { ...named, outcome: realSpots(here).length === 0 ? 'noPlaceNow' : 'noPlaceThen' };
  return { ...named, outcome, metres: Math.round(metres) };
}

/** "2.3 km from the last visit", or null unless a draft is elsewhere. The camera adds its live `fix`. */
export function elsewhereText(record: VisitRecord, fix?: Located | null): string | null {
  const check = siteCheck(record, fix);
  if (check?.outcome !== 'elsewhere') return null;
  return `${distanceText(check.metres)} from the last visit${check.isLatest ? '' : ' to the nearest site'}`;
}

/** What Review and the summary before signing say of a draft as a whole. */
export function lastVisitWarnings(record: VisitRecord): string[] {
  if (record.visit.status !== 'draft') return [];
  const slots = photosWithLostPair(record).map(({ slot }) => slot);
  const lost =
    slots.length === 1
      ? `Photo ${slots[0]} is no longer paired: its earlier photo was deleted`
      : `Photos ${slots.join(', ')} are no longer paired: their earlier photos were deleted`;
  return compact([elsewhereText(record), slots.length > 0 && lost]);
}
