import type { Moment } from '@/types/place.types';

// Formatted by hand because Intl differs between phones, and the stamp must not.
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Minutes ahead of UTC. Reads only the digits of Intl's answer, since its punctuation varies. */
export function offsetInZone(date: Date, timeZone: string): number {
  // Phones name a zone that has no place like this, and Intl may not know it.
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d):?(\d\d)$/.exec(timeZone) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  const parts = { day: 'numeric', hour: 'numeric', minute: 'numeric', hour12: false } as const;
  const text = new Intl.DateTimeFormat('en-GB', { timeZone, ...parts }).format(date);
  const [day = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const ahead = ((hour % 24) - date.getUTCHours()) * 60 + minute - date.getUTCMinutes();
  return day === date.getUTCDate() ? ahead : ahead + (ahead > 0 ? -1440 : 1440);
}

export function momentOf(date: Date, minutes: number): Moment {
  const hoursAndMinutes = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return { at: date.toISOString(), tzOffset: `${minutes < 0 ? '-' : '+'}${hoursAndMinutes}` };
}

export function captureMoment(photo: { capturedAt: string; tzOffset: string }): Moment {
  return { at: photo.capturedAt, tzOffset: photo.tzOffset };
}

/** The wall clock in the moment's own offset: `2027-01-06` and `10:42:07`. */
export function wallClock({ at, tzOffset }: Moment): { day: string; time: string } {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${tzOffset}`);
  const text = new Date(Date.parse(at) + offsetMs).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 19) };
}

/** `06 Jan 2027` */
export function formatDay(moment: Moment): string {
  const [year, month, day] = wallClock(moment).day.split('-');
  return `${day} ${MONTHS[Number(month) - 1]} ${year}`;
}

/** `10:42` */
export function formatMinute(moment: Moment): string {
  return wallClock(moment).time.slice(0, 5);
}

/** `06 Jan 2027 10:42:07 +05:30` */
export function formatMoment(moment: Moment): string {
  return `${formatDay(moment)} ${wallClock(moment).time} ${moment.tzOffset}`;
}

/** `20270106_1042` */
export function formatForFileName(moment: Moment): string {
  return `${wallClock(moment).day}_${formatMinute(moment)}`.replace(/[-:]/g, '');
}

/** `55 s`, `12 min`, `5 h 30 min`, `3 days`, `10 years`, whatever the sign. */
export function durationText(ms: number): string {
  const seconds = Math.abs(ms) / 1000;
  const minutes = Math.round(seconds / 60);
  const days = Math.round(seconds / 86_400);
  if (seconds < 119.5) return `${Math.round(seconds)} s`;
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return days < 730 ? `${days} days` : `${Number((days / 365.25).toFixed(1))} years`;
}
