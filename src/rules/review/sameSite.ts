import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import { FAR_DISTANCE_M } from '@/constants/limits';
import { distanceText, metresBetween } from '@/rules/location/coordinates';
import { gap, realSpots, type Spot } from '@/rules/location/spots';
import { isLinked, photosWithLostPair } from '@/rules/visit/repeat';
import type { Located } from '@/types/place.types';
import type { EarlierSite, SiteCheck } from '@/types/repeat.types';
import type { VisitRecord } from '@/types/visit.types';
import { livePhotos } from './slots';

// The promise: a visit is called elsewhere only if none of its photos can have been within 100 m of an earlier one.

function compared(here: Spot[], site: EarlierSite): { site: EarlierSite; metres: number; isSame: boolean } {
  const pairs = realSpots(site.photos).flatMap((then) => here.map((now) => [then, now] as const));
  return {
    site,
    metres: Math.min(...pairs.map((pair) => metresBetween(...pair))),
    isSame: pairs.some((pair) => gap(...pair) <= FAR_DISTANCE_M),
  };
}

/** Null for a first visit. With `fix`, as it would be after a shot from there. */
export function siteCheck({ visit, photos, history }: VisitRecord, fix?: Located | null): SiteCheck | null {
  const sites = history?.repeated ? [history.repeated] : (history?.ofAccount ?? []);
  const here = realSpots([...livePhotos(photos), ...(fix ? [fix] : [])]);
  const results = sites.map((site) => compared(here, site));
  // Among visits to the same site, which is nearest is only GPS noise, so the latest is named.
  const best = results.find(({ isSame }) => isSame) ?? minBy(results, 'metres');
  if (!best) return isLinked(visit) ? { outcome: 'deleted' } : null;

  const { site, metres, isSame } = best;
  const named = { visitId: site.id, started: site.started, isLatest: site === sites[0] };
  if (metres === Infinity) return { ...named, outcome: here.length === 0 ? 'noPlaceNow' : 'noPlaceThen' };
  return { ...named, outcome: isSame ? 'same' : 'elsewhere', metres: Math.round(metres) };
}

/** "2.3 km from the last visit", or null unless a draft is elsewhere. The camera adds its live `fix`. */
export function elsewhereText(record: VisitRecord, fix?: Located | null): string | null {
  const check = siteCheck(record, fix);
  return check?.outcome === 'elsewhere' ? `${distanceText(check.metres)} from the last visit` : null;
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
