import isEqual from 'lodash/isEqual';
import type { ClockNotes, ClockSpan, VisitEvent } from '@/types/clock.types';
import type { Photo, ShutterFacts } from '@/types/photo.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { joinSpans } from './clockSpans';
import { correctionOf, isWrong, verdictOn } from './clockVerdict';

// A visit's own times are corrected as soon as their span is measured. A photo keeps the time that was
// stamped, and gets a mark instead.

/** Whether the time of `event` is by a clock that may have been wrong. */
export function isEventUnsure({ clock }: Pick<Visit, 'clock'>, event: VisitEvent): boolean {
  return verdictOn(clock.spans, clock.events[event]?.spanId)?.isSure === false;
}

/** When a photo was really taken. Null where that is not known. */
export function trueInstantOf({ capturedAt, timeError }: ShutterFacts): number | null {
  return timeError?.isSure === false ? null : Date.parse(capturedAt) - (timeError?.errorMs ?? 0);
}

function timeOf({ spans, events }: ClockNotes, event: VisitEvent): string | undefined {
  const read = events[event];
  return read && new Date(read.wall - (correctionOf(verdictOn(spans, read.spanId)) ?? 0)).toISOString();
}

function judged(photo: Photo, spans: ClockSpan[]): Photo {
  const { clockSpanId, clockErrorMs } = photo;
  // Format 2 kept no spans, but its GPS times were measured too.
  if (clockSpanId === null && clockErrorMs !== null) return photo;
  const verdict = verdictOn(spans, clockSpanId);
  const leftMs = (correctionOf(verdict) ?? 0) - (clockErrorMs ?? 0);
  const timeError =
    verdict?.isSure === false ? verdict : isWrong(leftMs) ? { errorMs: leftMs, isSure: true } : null;
  return isEqual(timeError, photo.timeError) ? photo : { ...photo, timeError, needsSweep: true };
}

/** Brings a draft's times up to date with the spans `seen` by the running app. `event` is happening now. */
export function withClock(
  { visit, photos, history }: VisitRecord,
  seen: ClockSpan[],
  event?: VisitEvent,
): VisitRecord {
  const spans = joinSpans(visit.clock.spans, seen);
  const now = spans.at(-1);
  const happening = event && now && { [event]: { spanId: now.id, wall: now.to } };
  const clock = { spans, events: { ...visit.clock.events, ...happening } };
  const createdAt = timeOf(clock, 'started') ?? visit.createdAt;
  const signedAt = visit.signedAt && (timeOf(clock, 'signed') ?? visit.signedAt);
  return {
    visit: { ...visit, clock, createdAt, signedAt },
    photos: photos.map((photo) => judged(photo, spans)),
    history,
  };
}

/** Whether `seen` tells a draft something about the clock that it has not stored. */
export function hasClockNews({ status, clock }: Visit, seen: ClockSpan[]): boolean {
  const spans = joinSpans(clock.spans, seen);
  const gist = (all: ClockSpan[]): unknown => all.map(({ id, errorMs, isAgreed }) => [id, errorMs, isAgreed]);
  return status === 'draft' && !isEqual(gist(spans), gist(clock.spans));
}
