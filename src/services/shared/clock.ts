import { getCalendars } from 'expo-localization';
import { clockErrorOf, type ClockReading } from '@/rules/location/gpsTime';
import { momentOf, offsetInZone } from '@/rules/shared/time';
import type { CheckedMoment, Clocks, Moment } from '@/types/place.types';
import { logFailure } from './errorLog';

const zoneAtLaunch = getCalendars()[0].timeZone;
let gpsReading: ClockReading | null = null;

export const readClocks = (): Clocks => ({ wall: Date.now(), monotonic: performance.now() });

export function checkClockAgainst(reading: ClockReading | null): void {
  gpsReading = reading;
}

/** Hermes's Date keeps the zone of the launch, so after a change the offset comes from the zone's name. */
function inLocalZone(date: Date): Moment {
  const zone = getCalendars()[0].timeZone;
  try {
    if (zone && zone !== zoneAtLaunch) return momentOf(date, offsetInZone(date, zone));
  } catch (error) {
    // In the old offset, the stamp still names the right instant.
    logFailure('read the time zone', error);
  }
  return momentOf(date, -date.getTimezoneOffset());
}

/** The phone's time, or GPS time while the phone's clock is known to be wrong. */
export function currentMoment(): CheckedMoment {
  const now = readClocks();
  const clockErrorMs = clockErrorOf(gpsReading, now);
  return { ...inLocalZone(new Date(now.wall - (clockErrorMs ?? 0))), clockErrorMs };
}
