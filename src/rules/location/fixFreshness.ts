import clamp from 'lodash/clamp';
import { FIX_MAX_AGE_MS, FIX_WAIT_MS, WEAK_ACCURACY_M } from '@/constants/limits';
import type { Clocks, Fix } from '@/types/place.types';
import { metresBetween } from './coordinates';
import { msSince, receiverTime, type ClockReading } from './gpsTime';

// The promise: the stamped circle holds an inspector on foot, give or take 5 m.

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
/** The walk of this long is within the promise's 5 m. */
const UNAGED_MS = 3_000;
/** An earlier fix must be better by more than this to be preferred. */
const ACCURACY_MARGIN_M = 20;

/** Exactly 0, 0 is what a receiver says when it has nothing. */
const isPlace = ({ lat, lon }: Fix): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

/** Both cannot be true of one spot. */
const contradicts = (a: Fix, b: Fix): boolean =>
  metresBetween(a, b) > (a.accuracyM ?? WEAK_ACCURACY_M) + (b.accuracyM ?? WEAK_ACCURACY_M);

const stillFresh = (trusted: TrustedFix[], monotonicNow: number): TrustedFix[] =>
  trusted.filter(({ takenAt }) => monotonicNow - takenAt <= FIX_MAX_AGE_MS);

/** What outlasts a search. The monotonic clock stops while a phone sleeps, so no fix may. */
export function afterPause({ heard, clock }: FixHistory): FixHistory {
  return { ...NO_FIXES, heard, clock };
}

/** Adds a fix that is `ageMs` old, unless it is stale or behind the latest one. Those that it contradicts go. */
function withFix(history: FixHistory, { fix, timestamp }: FixReport, ageMs: number, now: Clocks): FixHistory {
  const takenAt = now.monotonic - Math.max(0, ageMs);
  const kept = stillFresh(history.trusted, now.monotonic).filter((earlier) => !contradicts(earlier.fix, fix));
  if (Math.abs(ageMs) <= FIX_MAX_AGE_MS && takenAt >= (history.trusted.at(-1)?.takenAt ?? -Infinity)) {
    return { ...history, trusted: [...kept, { fix, takenAt }] };
  }
  // Android's stream can switch to the phone's clock. Such a fix is not trusted yet, but it is later.
  return Math.abs(now.wall - timestamp) <= STEP_TOLERANCE_MS ? { ...history, trusted: kept } : history;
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
    // A replay of the latest fix can start a new search off, while its age is certain.
    const isOfUse =
      history.trusted.length === 0 && first === history.heard.at(-1) && receiverTime(first, now) !== null;
    return isOfUse ? withFix(history, report, Math.max(Math.abs(ageMs), msSince(first, now)), now) : history;
  }

  const reading = { ...now, timestamp };
  const run = history.runStart ?? reading;
  const runMs = now.monotonic - run.monotonic;
  // A run ends when the phone's clock is set, or a fix dated just before that would show a false error.
  const lateMs = (receiverTime(run, now) ?? Infinity) - timestamp;
  const isInStep = Math.abs(lateMs) <= STEP_TOLERANCE_MS;
  const isLive = isInStep && runMs >= LIVE_RUN_MS;
  return {
    ...withFix(history, report, isLive ? lateMs : ageMs, now),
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

/** Its accuracy grows by the walk that it may have missed. */
function aged({ fix, takenAt }: TrustedFix, monotonicNow: number): Fix {
  const ageMs = monotonicNow - takenAt;
  if (fix.accuracyM === null || ageMs <= UNAGED_MS) return fix;
  return { ...fix, accuracyM: Math.ceil(fix.accuracyM + ageMs * WALKING_M_PER_MS) };
}

/** The newest fresh fix, unless an earlier one is clearly better even when aged. */
export function freshFix({ trusted }: FixHistory, monotonicNow: number): Fix | null {
  const fixes = stillFresh(trusted, monotonicNow).map((candidate) => aged(candidate, monotonicNow));
  const radiusOf = ({ accuracyM }: Fix): number => accuracyM ?? Infinity;
  const least = Math.min(...fixes.map(radiusOf));
  return fixes.filter((fix) => radiusOf(fix) <= least + ACCURACY_MARGIN_M).at(-1) ?? null;
}
