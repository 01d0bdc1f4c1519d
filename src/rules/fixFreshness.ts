import { FIX_MAX_AGE_MS } from '@/constants/limits';
import type { Fix } from '@/types/place.types';

export interface FixReport {
  fix: Fix;
  /** By the provider's clock, which may differ from the phone's. */
  timestamp: number;
}

export interface FixHistory {
  latest: { timestamp: number; arrivedAt: number } | null;
  /** `takenAt`, like `arrivedAt`, is on the monotonic clock. */
  trusted: { fix: Fix; takenAt: number } | null;
}

export const NO_FIXES: FixHistory = { latest: null, trusted: null };
const STEP_TOLERANCE_MS = 3_000;

/**
 * A provider starts by replaying cached fixes, and the phone's clock may be wrong. So a fix counts if
 * its timestamp is recent, or if timestamps advance in step with the time between arrivals.
 */
export function acceptFix(
  history: FixHistory,
  { fix, timestamp }: FixReport,
  now: { wall: number; monotonic: number },
): FixHistory {
  const { latest } = history;
  if (latest?.timestamp === timestamp) return history;
  const apparentAge = now.wall - timestamp;
  const isInStep =
    latest !== null &&
    timestamp > latest.timestamp &&
    Math.abs(timestamp - latest.timestamp - (now.monotonic - latest.arrivedAt)) <= STEP_TOLERANCE_MS;
  const isRecent = Math.abs(apparentAge) <= FIX_MAX_AGE_MS;
  const takenAt = isInStep ? now.monotonic : now.monotonic - Math.max(0, apparentAge);
  const isBetter = (isInStep || isRecent) && takenAt >= (history.trusted?.takenAt ?? -Infinity);
  return {
    latest: { timestamp, arrivedAt: now.monotonic },
    trusted: isBetter ? { fix, takenAt } : history.trusted,
  };
}

export function freshFix({ trusted }: FixHistory, monotonicNow: number): Fix | null {
  return trusted && monotonicNow - trusted.takenAt <= FIX_MAX_AGE_MS ? trusted.fix : null;
}
