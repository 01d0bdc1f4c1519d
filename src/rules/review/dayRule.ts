import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { trueInstantOf } from '@/rules/location/visitTimes';
import { formatDay } from '@/rules/shared/time';
import type { ShutterFacts } from '@/types/photo.types';

/** Work that runs past midnight with no longer pause than this is one day's work. */
const PAUSE_MS = 4 * 3600_000;

interface Dated {
  photo: ShutterFacts;
  instant: number;
  day: string;
}

/** Nothing for a photo whose true time is not known. */
function dated(photo: ShutterFacts): Dated[] {
  const instant = trueInstantOf(photo);
  if (instant === null) return [];
  return [
    { photo, instant, day: formatDay({ at: new Date(instant).toISOString(), tzOffset: photo.tzOffset }) },
  ];
}

/** The day of `photo`, if that lies outside the working day that has most of the photos (of equals, the first). */
export function otherDayOf(photo: ShutterFacts, others: ShutterFacts[]): string | null {
  const days: Dated[][] = [];
  for (const next of sortBy([...others, photo].flatMap(dated), 'instant')) {
    const last = days.at(-1)?.at(-1);
    if (last && (last.day === next.day || next.instant - last.instant <= PAUSE_MS)) days.at(-1)?.push(next);
    else days.push([next]);
  }
  const main = maxBy(days, 'length');
  return days.flatMap((day) => (day === main ? [] : day)).find((one) => one.photo === photo)?.day ?? null;
}
