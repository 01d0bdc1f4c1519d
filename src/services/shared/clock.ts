import { getCalendars } from 'expo-localization';
import { joinSpans } from '@/rules/location/clockSpans';
import { correctionOf, verdictOn } from '@/rules/location/clockVerdict';
import { withClock } from '@/rules/location/visitTimes';
import { momentOf, offsetInZone } from '@/rules/shared/time';
import type { ClockSpan, ClockVerdict, VisitEvent } from '@/types/clock.types';
import type { CheckedMoment, Moment } from '@/types/place.types';
import type { VisitRecord } from '@/types/visit.types';
import { ClockWatch } from './clockWatch';
import { logFailure } from './errorLog';

const zoneAtLaunch = getCalendars()[0].timeZone;
let watch = new ClockWatch();

/** For the start of the services. Every time that the app gives then comes from this watch. */
export const startClockWatch = (): ClockWatch => (watch = new ClockWatch());

/** Hermes's Date keeps the zone of the launch, so after a change the offset comes from the zone's name. */
function inLocalZone(date: Date): Moment {
  const zone = getCalendars()[0].timeZone;
  try {
    if (zone && zone !== zoneAtLaunch) return momentOf(date, offsetInZone(date, zone));
  } catch (error) {
    // In the old offset, the stamp still names the right instant.
    logFailure('read the time zone', error);
  }
  return momentOf(date, -date.getTimezoneOffset());
}

/** The verdict on the clock at this instant, for a visit that has `stored` spans. */
export function verdictNow(stored: ClockSpan[]): ClockVerdict | null {
  const spans = joinSpans(stored, watch.spans());
  return verdictOn(spans, spans.at(-1)?.id);
}

/** The phone's time, or GPS time while the phone's clock is known to be wrong. */
export function currentMoment(): CheckedMoment {
  const span = watch.look();
  const clockErrorMs = correctionOf(verdictOn([span], span.id));
  return { ...inLocalZone(new Date(span.to - (clockErrorMs ?? 0))), clockErrorMs, clockSpanId: span.id };
}

/** For each change that gives a draft a time: stores what was seen of the clock, and judges all its times by that. */
export function withClockNow(record: VisitRecord, event?: VisitEvent): VisitRecord {
  return withClock(record, watch.spans(), event);
}
