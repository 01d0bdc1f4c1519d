import { CLOCK_TOLERANCE_MS } from '@/constants/camera';
import type { Clocks } from '@/types/place.types';

/** A fix's timestamp, and the phone's clocks when it arrived. */
export interface ClockReading extends Clocks {
  timestamp: number;
}

const DRIFT_TOLERANCE_MS = 5_000;
const LONGEST_SLEEP_MS = 12 * 3600_000;
/** GPS counts weeks in ten bits, so some receivers report dates this far behind. */
export const WEEK_ROLLOVER_MS = 1024 * 7 * 86_400_000;
/** Older than this app, which gives a rolled-over date away even when the phone's clock is wrong too. */
const EARLIEST_TIME = Date.UTC(2025, 0);

/** At least this much has passed: the wall clock counts the phone's sleep, and the other cannot be set back. */
export function msSince(then: Clocks, now: Clocks): number {
  return Math.max(now.wall - then.wall, now.monotonic - then.monotonic);
}

const clockJump = (then: Clocks, now: Clocks): number =>
  now.wall - then.wall - (now.monotonic - then.monotonic);

/** What the receiver's clock says now. Unknown once the phone has slept or its clock has been set. */
export function receiverTime(reading: ClockReading | null, now: Clocks): number | null {
  if (!reading) return null;
  return Math.abs(clockJump(reading, now)) <= DRIFT_TOLERANCE_MS
    ? reading.timestamp + msSince(reading, now)
    : null;
}

/**
 * How far the phone's clock is ahead of GPS, if it is too far off to be stamped. A phone's sleep looks like its
 * clock being set forward, so the error outlasts only a jump that is too small to have been a correction.
 */
export function clockErrorOf(reading: ClockReading | null, now: Clocks): number | null {
  if (!reading || reading.timestamp < EARLIEST_TIME) return null;
  const error = Math.round(reading.wall - reading.timestamp);
  const isExplained = [0, WEEK_ROLLOVER_MS].some((lag) => Math.abs(error - lag) <= CLOCK_TOLERANCE_MS);
  const jump = clockJump(reading, now);
  const holds = jump >= -DRIFT_TOLERANCE_MS && jump <= Math.min(Math.abs(error) / 2, LONGEST_SLEEP_MS);
  return holds && !isExplained ? error : null;
}
