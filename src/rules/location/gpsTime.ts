import { CLOCK_TOLERANCE_MS } from '@/constants/camera';
import type { Clocks } from '@/types/place.types';

/** A fix's timestamp, and the phone's clocks when it arrived. */
export interface ClockReading extends Clocks {
  timestamp: number;
}

const DRIFT_TOLERANCE_MS = 5_000;
/** GPS counts weeks in ten bits, so some receivers report dates this far behind. */
export const WEEK_ROLLOVER_MS = 1024 * 7 * 86_400_000;
/** Older than this app, which gives a rolled-over date away even when the phone's clock is wrong too. */
const EARLIEST_TIME = Date.UTC(2025, 0);

/** At least this much has passed: the wall clock counts the phone's sleep, and the other cannot be set back. */
export function msSince(then: Clocks, now: Clocks): number {
  return Math.max(now.wall - then.wall, now.monotonic - then.monotonic);
}

/** What the receiver's clock says now. Unknown once the phone has slept or its clock has been set. */
export function receiverTime(reading: ClockReading | null, now: Clocks): number | null {
  if (!reading) return null;
  const drift = now.wall - reading.wall - (now.monotonic - reading.monotonic);
  return Math.abs(drift) <= DRIFT_TOLERANCE_MS ? reading.timestamp + msSince(reading, now) : null;
}

/** How far the phone's clock is ahead of GPS, if it is too far off to be stamped. */
export function clockErrorOf(reading: ClockReading | null, now: Clocks): number | null {
  const gpsTime = receiverTime(reading, now);
  if (gpsTime === null || gpsTime < EARLIEST_TIME) return null;
  const error = Math.round(now.wall - gpsTime);
  const isExplained = [0, WEEK_ROLLOVER_MS].some((lag) => Math.abs(error - lag) <= CLOCK_TOLERANCE_MS);
  return isExplained ? null : error;
}
