import { FIX_MAX_AGE_MS } from '@/constants/limits';
import type { Fix } from '@/types/place.types';

export interface FixReport {
  fix: Fix;
  /** By the provider's clock, which may differ from the phone's. */
  timestamp: number;
}

export interface FixHistory {
  lastTimestamp: number | null;
  /** The report since which timestamps have advanced in step with the monotonic clock. */
  runStart: { timestamp: number; arrivedAt: number } | null;
  /** `takenAt`, like `arrivedAt`, is on the monotonic clock. */
  trusted: { fix: Fix; takenAt: number } | null;
}

export const NO_FIXES: FixHistory = { lastTimestamp: null, runStart: null, trusted: null };
const STEP_TOLERANCE_MS = 1_000;
const LIVE_RUN_MS = 1_900;

/**
 * A provider starts by replaying cached fixes, and the phone's clock may be wrong. So a fix counts if
 * its timestamp is recent, or once timestamps have kept in step with their arrivals for two seconds.
 */
export function acceptFix(
  history: FixHistory,
  { fix, timestamp }: FixReport,
  now: { wall: number; monotonic: number },
): FixHistory {
  if (history.lastTimestamp === timestamp) return history;
  const { runStart: run } = history;
  const isInStep =
    run !== null &&
    Math.abs(timestamp - run.timestamp - (now.monotonic - run.arrivedAt)) <= STEP_TOLERANCE_MS;
  const isLive = isInStep && now.monotonic - run.arrivedAt >= LIVE_RUN_MS;
  const apparentAge = now.wall - timestamp;
  const isRecent = Math.abs(apparentAge) <= FIX_MAX_AGE_MS;
  const takenAt = isLive ? now.monotonic : now.monotonic - Math.max(0, apparentAge);
  const isBetter = (isLive || isRecent) && takenAt >= (history.trusted?.takenAt ?? -Infinity);
  return {
    lastTimestamp: timestamp,
    runStart: isInStep ? run : { timestamp, arrivedAt: now.monotonic },
    trusted: isBetter ? { fix, takenAt } : history.trusted,
  };
}

export function freshFix({ trusted }: FixHistory, monotonicNow: number): Fix | null {
  return trusted && monotonicNow - trusted.takenAt <= FIX_MAX_AGE_MS ? trusted.fix : null;
}
