import clamp from 'lodash/clamp';
import { CLOCK_TOLERANCE_MS } from '@/constants/camera';
import { FIX_MAX_AGE_MS } from '@/constants/limits';
import type { ClockSpan, ClockVerdict } from '@/types/clock.types';

// The promise: once a fix has shown the clock to be wrong, a time is right within 5 minutes, or is marked.

/** A jump that misses the error by more than this share of it could be sleep by chance. */
const CORRECTION_SHARE = 1 / 20;

export const isWrong = (errorMs: number | null): errorMs is number =>
  errorMs !== null && Math.abs(errorMs) > CLOCK_TOLERANCE_MS;

/** The latest error that GPS showed. */
export const errorShown = (spans: ClockSpan[]): number | undefined =>
  spans
    .map(({ errorMs }) => errorMs)
    .filter(isWrong)
    .at(-1);

/** The jump between two neighbours, in the direction of travel. Sleep explains only one forward, after a pause. */
function jumpBetween(from: ClockSpan, to: ClockSpan, isOnward: boolean): { ms: number; isSetting: boolean } {
  const [earlier, later] = isOnward ? [from, to] : [to, from];
  const ms = later.from - earlier.to;
  return { ms: isOnward ? ms : -ms, isSetting: ms < 0 || !later.followsPause };
}

/**
 * `path` leads from a span to its neighbours on one side. Carries the nearest measured error back along it,
 * and tells whether any of it is left on arrival.
 */
function mayBeWrong(path: ClockSpan[], isWitnessEarlier: boolean): boolean {
  const [witness, ...steps] = path.slice(0, path.findIndex(({ errorMs }) => errorMs !== null) + 1).reverse();
  if (!witness) return false;
  let errorMs = isWrong(witness.errorMs) ? witness.errorMs : 0;
  steps.forEach((span, index) => {
    const jump = jumpBetween(steps[index - 1] ?? witness, span, isWitnessEarlier);
    const slack = clamp(Math.abs(errorMs) * CORRECTION_SHARE, FIX_MAX_AGE_MS, CLOCK_TOLERANCE_MS);
    // Fixes can confirm that a clock was put right, but not that it was right before it was seen to be wrong.
    const isConfirmed = isWitnessEarlier && steps.slice(index).some(({ isAgreed }) => isAgreed);
    const isCorrection = Math.abs(errorMs + jump.ms) <= slack && (jump.isSetting || isConfirmed);
    if (isCorrection) errorMs = 0;
    else if (jump.isSetting) errorMs += jump.ms;
  });
  return errorMs !== 0;
}

/** What is known against the clock in one of `spans`, or in one from before them all. Null if nothing is. */
export function verdictOn(spans: ClockSpan[], spanId: string | null | undefined): ClockVerdict | null {
  const index = spans.findIndex(({ id }) => id === spanId);
  const measured = spans[index]?.errorMs ?? null;
  if (measured !== null) return isWrong(measured) ? { errorMs: measured, isSure: true } : null;
  const [before, after] = [spans.slice(0, index + 1), spans.slice(index)];
  const errorMs = errorShown(before) ?? errorShown(spans);
  if (errorMs === undefined) return null;
  const isMarked = index < 0 || mayBeWrong(before.reverse(), true) || mayBeWrong(after, false);
  return isMarked ? { errorMs, isSure: false } : null;
}

/** What to take off the phone's time to get GPS time, where that is known and needed. */
export const correctionOf = (verdict: ClockVerdict | null): number | null =>
  verdict?.isSure ? verdict.errorMs : null;
