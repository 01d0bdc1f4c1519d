import type { Clocks } from '@/types/place.types';

/** A fix's timestamp, and the phone's clocks when it arrived. */
export interface ClockReading extends Clocks {
  timestamp: number;
}

const DRIFT_TOLERANCE_MS = 5_000;

/** At least this much has passed: the wall clock counts the phone's sleep, and the other cannot be set back. */
export function msSince(then: Clocks, now: Clocks): number {
  return Math.max(now.wall - then.wall, now.monotonic - then.monotonic);
}

/** How far the wall clock has moved by itself: it was set, or the phone slept. */
export const clockJump = (then: Clocks, now: Clocks): number =>
  now.wall - then.wall - (now.monotonic - then.monotonic);

/** What the receiver's clock says now. Unknown once the phone has slept or its clock has been set. */
export function receiverTime(reading: ClockReading | null, now: Clocks): number | null {
  if (!reading) return null;
  return Math.abs(clockJump(reading, now)) <= DRIFT_TOLERANCE_MS
    ? reading.timestamp + msSince(reading, now)
    : null;
}
