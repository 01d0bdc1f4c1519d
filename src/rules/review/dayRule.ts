import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { captureMoment, wallClock } from '@/rules/shared/time';
import type { ShutterFacts } from '@/types/photo.types';

/** Work that runs past midnight with no longer pause than this is one day's work. */
const PAUSE_MS = 4 * 3600_000;

const instantOf = (photo: ShutterFacts): number => Date.parse(photo.capturedAt);
const dayOf = (photo: ShutterFacts): string => wallClock(captureMoment(photo)).day;

/** Whether `photo` lies outside the working day that has most of the photos (of equals, the first). */
export function isFromAnotherDay(photo: ShutterFacts, others: ShutterFacts[]): boolean {
  const days: ShutterFacts[][] = [];
  for (const next of sortBy([...others, photo], instantOf)) {
    const last = days.at(-1)?.at(-1);
    const goesOn = last && (dayOf(last) === dayOf(next) || instantOf(next) - instantOf(last) <= PAUSE_MS);
    if (goesOn) days.at(-1)?.push(next);
    else days.push([next]);
  }
  return !maxBy(days, 'length')?.includes(photo);
}
