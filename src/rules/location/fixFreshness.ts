import clamp from 'lodash/clamp';
import { FIX_MAX_AGE_MS, FIX_WAIT_MS } from '@/constants/limits';
import type { Clocks, Fix } from '@/types/place.types';
import { msSince, receiverTime, type ClockReading } from './gpsTime';

export interface FixReport {
  fix: Fix;
  /** By the provider's clock, which may differ from the phone's. */
  timestamp: number;
}

interface TrustedFix {
  fix: Fix;
  /** On the monotonic clock. */
  takenAt: number;
}

export interface FixHistory {
  /** The latest reports' first arrivals, by which a replay is known. */
  heard: ClockReading[];
  /** The report since which timestamps have advanced in step with the monotonic clock. */
  runStart: ClockReading | null;
  /** Oldest first. */
  trusted: TrustedFix[];
  /** From the latest live, unmocked fix. */
  clock: ClockReading | null;
}

export const NO_FIXES: FixHistory = { heard: [], runStart: null, trusted: [], clock: null };
const REMEMBERED_REPORTS = 300;
const STEP_TOLERANCE_MS = 1_000;
const LIVE_RUN_MS = 1_900;
const WALKING_M_PER_MS = 1.5 / 1000;
/** An earlier fix must be better by more than this to be preferred. */
const ACCURACY_MARGIN_M = 20;

/** Exactly 0, 0 is what a receiver says when it has nothing. */
const isPlace = ({ lat, lon }: Fix): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

const stillFresh = (trusted: TrustedFix[], monotonicNow: number): TrustedFix[] =>
  trusted.filter(({ takenAt }) => monotonicNow - takenAt <= FIX_MAX_AGE_MS);

/** What outlasts a search. The monotonic clock stops while a phone sleeps, so no fix may. */
export function afterPause({ heard, clock }: FixHistory): FixHistory {
  return { ...NO_FIXES, heard, clock };
}

/** Adds a fix that is `ageMs` old, unless it is stale or behind the latest one. */
function withFix(history: FixHistory, report: FixReport, ageMs: number, now: Clocks): FixHistory {
  const takenAt = now.monotonic - Math.max(0, ageMs);
  if (Math.abs(ageMs) > FIX_MAX_AGE_MS || takenAt < (history.trusted.at(-1)?.takenAt ?? -Infinity))
    return history;
  return {
    ...history,
    trusted: [...stillFresh(history.trusted, now.monotonic), { fix: report.fix, takenAt }],
  };
}

/**
 * A provider starts by replaying cached fixes, and the phone's clock may be wrong. So a fix counts if
 * its timestamp is recent, or once timestamps have kept in step with their arrivals for two seconds.
 */
export function acceptFix(history: FixHistory, report: FixReport, now: Clocks): FixHistory {
  const { fix, timestamp } = report;
  if (!isPlace(fix)) return history;
  const ageMs = (receiverTime(history.clock, now) ?? now.wall) - timestamp;
  const first = history.heard.find((earlier) => earlier.timestamp === timestamp);
  if (first) {
    // A replay can only start a new search off, and only while its age is certain.
    const isOfUse = history.trusted.length === 0 && receiverTime(first, now) !== null;
    return isOfUse ? withFix(history, report, Math.max(Math.abs(ageMs), msSince(first, now)), now) : history;
  }

  const reading = { ...now, timestamp };
  const run = history.runStart ?? reading;
  const runMs = now.monotonic - run.monotonic;
  const isInStep = Math.abs(timestamp - run.timestamp - runMs) <= STEP_TOLERANCE_MS;
  const isLive = isInStep && runMs >= LIVE_RUN_MS;
  return {
    ...withFix(history, report, isLive ? 0 : ageMs, now),
    heard: [...history.heard, reading].slice(-REMEMBERED_REPORTS),
    runStart: isInStep ? run : reading,
    clock: isLive && !fix.mocked ? reading : history.clock,
  };
}

/** What is left of the wait for a fix, which runs from the search's start or from the last fix's end. */
export function msLeftToWait({ trusted }: FixHistory, searchStart: number, monotonicNow: number): number {
  const lostAt = Math.max(searchStart, ...trusted.map(({ takenAt }) => takenAt + FIX_MAX_AGE_MS));
  return clamp(lostAt + FIX_WAIT_MS - monotonicNow, 0, FIX_WAIT_MS);
}

/** The newest fresh fix, unless an earlier one is clearly better even after the walk that it may have missed. */
export function freshFix({ trusted }: FixHistory, monotonicNow: number): Fix | null {
  const doubtOf = ({ fix, takenAt }: TrustedFix): number =>
    (fix.accuracyM ?? Infinity) + (monotonicNow - takenAt) * WALKING_M_PER_MS;
  const fresh = stillFresh(trusted, monotonicNow);
  const least = Math.min(...fresh.map(doubtOf));
  return fresh.filter((candidate) => doubtOf(candidate) <= least + ACCURACY_MARGIN_M).at(-1)?.fix ?? null;
}
