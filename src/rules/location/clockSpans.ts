import takeRightWhile from 'lodash/takeRightWhile';
import { FIX_MAX_AGE_MS } from '@/constants/limits';
import type { ClockSpan } from '@/types/clock.types';
import type { ClockReading } from './gpsTime';

/** Older than this app. GPS counts weeks in ten bits, so some receivers report dates 1,024 weeks behind. */
const EARLIEST_TIME = Date.UTC(2025, 0);
/** How long the news of a wrong clock passes on to other visits. */
const NEWS_MS = 12 * 3600_000;

/** Notes what a live fix says of the clock. Untouched if that is nothing new. */
export function withReading(span: ClockSpan, { wall, timestamp }: ClockReading): ClockSpan {
  if (timestamp < EARLIEST_TIME) return span;
  const errorMs = Math.round(wall - timestamp);
  // A smaller difference may be only the fix's age.
  const differsFrom = (other: number): boolean => Math.abs(errorMs - other) > FIX_MAX_AGE_MS;
  if (!differsFrom(0)) return span.isAgreed ? span : { ...span, isAgreed: true };
  return differsFrom(span.errorMs ?? 0) ? { ...span, errorMs } : span;
}

/** A visit's `stored` spans, brought up to date with those that the running app has `seen`. */
export function joinSpans(stored: ClockSpan[], seen: ClockSpan[]): ClockSpan[] {
  const shared = seen.findIndex(({ id }) => id === stored.at(-1)?.id);
  const now = seen.at(-1)?.to ?? 0;
  const recent = takeRightWhile(seen, ({ to }) => Math.abs(now - to) <= NEWS_MS);
  const [kept, added] = shared >= 0 ? [stored.slice(0, -1), seen.slice(shared)] : [stored, recent];
  // Where the visit has missed some spans, the phone may have slept in them.
  const followsPause = shared < 0 || stored.at(-1)?.followsPause === true;
  return [...kept, ...added.map((span, index) => (index === 0 ? { ...span, followsPause } : span))];
}
