import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { FAR_DISTANCE_M } from '@/constants/limits';
import { distanceText, metresBetween, pointOf } from '@/rules/location/coordinates';
import { captureMoment, formatDay } from '@/rules/shared/time';
import { progressText, withFailure } from '@/rules/stamp/photoStatus';
import { compareQuality, qualityOf } from '@/rules/stamp/quality';
import type { Photo, StampFailure } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import type { PhotoWarning, WarningKind } from '@/types/warning.types';
import { metresMoved } from './farRule';
import { positionWarnings } from './photoWarnings';
import { livePhotos } from './slots';
import { ifKept, warningsIfKept } from './warningsIfKept';

/** One way in which the new take differs from the previous one, or is no better. A `note` takes no side. */
export interface Difference {
  verdict: 'worse' | 'still' | 'better' | 'note';
  text: string;
}

export interface Takes {
  previous: Photo;
  next: Photo;
  record: VisitRecord;
  failures: Record<string, StampFailure>;
}

const VERDICTS: Difference['verdict'][] = ['worse', 'still', 'better', 'note'];
const PICTURE: WarningKind[] = ['dark', 'blurred'];
const POSITION: WarningKind[] = ['noLocation', 'mocked', 'far', 'weak', 'unknownAccuracy'];

const textsOf = (warnings: PhotoWarning[]): string => warnings.map(({ text }) => text).join(', ');

export const takeWarnings = (take: Photo, { record, failures }: Takes): PhotoWarning[] =>
  withFailure(warningsIfKept(take, record), failures[take.id]);

export const areOfOneDay = (a: Photo, b: Photo): boolean =>
  formatDay(captureMoment(a)) === formatDay(captureMoment(b));

/**
 * Warnings of one topic hide each other: a dark photo is never blurred, and one without location is neither far
 * nor short of an address. So they share a line, and only a topic with none left is a gain.
 */
function topicOf(kind: WarningKind, next: Photo): string {
  if (PICTURE.includes(kind)) return 'picture';
  return POSITION.includes(kind) || (kind === 'noAddress' && !pointOf(next)) ? 'position' : kind;
}

function topicChanges(before: PhotoWarning[], after: PhotoWarning[]): Difference[] {
  if (before.length === 0) return after.map(({ text }) => ({ verdict: 'worse', text }));
  if (after.length === 0) return before.map(({ text }) => ({ verdict: 'better', text: `Clears “${text}”` }));
  const [was, is] = [textsOf(before), textsOf(after)];
  const verdict = differenceBy(after, before, 'kind').length > 0 ? 'worse' : 'still';
  return [{ verdict, text: is === was ? `${is}, like the previous photo` : `${is} (before: ${was})` }];
}

function ownChanges(before: PhotoWarning[], after: PhotoWarning[], next: Photo): Difference[] {
  const byTopic = (warnings: PhotoWarning[]): Record<string, PhotoWarning[]> =>
    groupBy(warnings, ({ kind }) => topicOf(kind, next));
  const [was, is] = [byTopic(before), byTopic(after)];
  // What has not been looked at yet is not cleared.
  const isKnown = (topic: string): boolean =>
    topic === 'picture' ? next.brightness !== null : topic !== 'noAddress' || next.stampedPath !== null;
  return uniq([...Object.keys(is), ...Object.keys(was)])
    .filter(isKnown)
    .flatMap((topic) => topicChanges(was[topic] ?? [], is[topic] ?? []));
}

/** A take can tip the balance for the visit's other photos, as to which place or day is the odd one. */
function othersChanges({ previous, next, record }: Takes): Difference[] {
  const [withPrevious, withNext] = [ifKept(previous, record), ifKept(next, record)];
  const changes = livePhotos(record.photos)
    .filter(({ lineageId }) => lineageId !== next.lineageId)
    .flatMap((photo) => {
      const [before, after] = [warningsIfKept(photo, withPrevious), warningsIfKept(photo, withNext)];
      const { slot } = photo;
      return [
        ...differenceBy(after, before, 'kind').map(({ text }) => ({ slot, what: `Adds “${text}” to` })),
        ...differenceBy(before, after, 'kind').map(({ text }) => ({ slot, what: `Clears “${text}” on` })),
      ];
    });
  return Object.entries(groupBy(changes, 'what')).map(([what, photos]) => ({
    verdict: what.startsWith('Adds') ? 'worse' : 'better',
    text: `${what} ${photos.length > 1 ? 'photos' : 'photo'} ${photos.map(({ slot }) => slot).join(', ')}`,
  }));
}

/** What the check measured, where a warning does not already say it. */
function pictureChanges({ previous, next }: Takes): Difference[] {
  const { sharpness, light } = compareQuality(previous, next);
  const warning = qualityOf(next);
  const changes: (Difference | false)[] = [
    sharpness === 'better' && { verdict: 'better', text: 'Sharper' },
    sharpness === 'worse' && warning !== 'blurred' && { verdict: 'worse', text: 'Less sharp' },
    light === 'better' && { verdict: 'better', text: 'Brighter' },
    light === 'worse' && warning !== 'dark' && { verdict: 'worse', text: 'Darker' },
  ];
  return changes.filter((change) => change !== false);
}

function moveChange({ previous, next }: Takes, warnings: PhotoWarning[]): Difference[] {
  const metres = metresMoved(previous, next);
  if (metres === null || warnings.some(({ kind }) => kind === 'far')) return [];
  return [{ verdict: 'worse', text: `The new photo was taken elsewhere, ${distanceText(metres)} away` }];
}

const hasSharpness = (take: Photo): boolean => take.sharpness !== null && qualityOf(take) !== 'dark';

function noteOn({ previous, next, failures }: Takes, changeCount: number): Difference[] {
  const isChecked = [previous, next].every((take) => !progressText(take, failures[take.id]));
  const isJudged = [previous, next].every(hasSharpness);
  const isSameDay = areOfOneDay(previous, next);
  // Indoors two fixes can name the same mast, from any distance apart.
  const [from, to] = [previous, next].map((take) => positionWarnings(take).length === 0 && pointOf(take));
  const metres = from && to ? metresBetween(from, to) : Infinity;
  const text = [
    !isSameDay && `The previous photo is of ${formatDay(captureMoment(previous))}.`,
    isChecked && !isJudged && 'Sharpness could not be judged.',
    isChecked && isJudged && isSameDay && changeCount === 0 && 'No clear difference found.',
    changeCount < 2 && metres <= FAR_DISTANCE_M && `Taken ${distanceText(metres)} from the previous photo.`,
  ]
    .filter(Boolean)
    .join(' ');
  return text ? [{ verdict: 'note', text }] : [];
}

/** Names every warning that keeping the new take would add or clear, and what else differs. The worst comes first. */
export function compareTakes(takes: Takes): Difference[] {
  const [before, after] = [takeWarnings(takes.previous, takes), takeWarnings(takes.next, takes)];
  const changes = [
    ...pictureChanges(takes),
    ...ownChanges(before, after, takes.next),
    ...moveChange(takes, [...before, ...after]),
    ...othersChanges(takes),
  ];
  return sortBy([...changes, ...noteOn(takes, changes.length)], ({ verdict }) => VERDICTS.indexOf(verdict));
}
