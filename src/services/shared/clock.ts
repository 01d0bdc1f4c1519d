import { getCalendars } from 'expo-localization';
import { momentOf, offsetInZone } from '@/rules/shared/time';
import type { Moment } from '@/types/place.types';

const zoneAtLaunch = getCalendars()[0].timeZone;

/** Hermes's Date keeps the zone of the launch, so after a change the offset comes from the zone's name. */
export function currentMoment(): Moment {
  const now = new Date();
  const zone = getCalendars()[0].timeZone;
  try {
    if (zone && zone !== zoneAtLaunch) return momentOf(now, offsetInZone(now, zone));
  } catch {
    // An unknown zone. In the old offset, the stamp still names the right instant.
  }
  return momentOf(now, -now.getTimezoneOffset());
}
