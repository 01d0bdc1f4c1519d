import type { Photo, StampFailure } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import type { PhotoWarning } from '@/types/warning.types';
import { isStampCurrent } from './photoNeeds';

const STAMPING_TEXT = 'Stamping…';
const CHECKING_TEXT = 'Checking…';

const LOST_WARNING = {
  kind: 'lost',
  text: 'Photo file is missing',
  advice: 'It cannot be rebuilt. Retake it.',
  remedy: 'retake',
} as const;

const failedWarning = (failure: string) =>
  ({
    kind: 'stampFailed',
    text: 'Stamp failed',
    advice: `${failure.replace(/\.$/, '')}. The original is safe, and stamping is tried again.`,
    remedy: null,
  }) as const;

export const isLost = (failure: StampFailure | undefined): boolean => failure === 'lost';

function isStamping(photo: Photo, failure: StampFailure | undefined): boolean {
  return !isStampCurrent(photo) && (!failure || failure === 'unchecked');
}

export function progressText(
  photo: Photo,
  failure: StampFailure | undefined,
): typeof STAMPING_TEXT | typeof CHECKING_TEXT | null {
  if (isStamping(photo, failure)) return STAMPING_TEXT;
  return !failure && photo.brightness === null ? CHECKING_TEXT : null;
}

/** A failed stamp is worse than any other warning, so it goes first. */
export function withFailure(warnings: PhotoWarning[], failure: StampFailure | undefined): PhotoWarning[] {
  if (!failure || failure === 'unchecked') return warnings;
  return [failure === 'lost' ? LOST_WARNING : failedWarning(failure.stampFailure), ...warnings];
}

/** The photos for which no check is coming. A finalized visit is not checked: it is too late for a retake. */
export function uncheckedFailures(
  { visit, photos }: VisitRecord,
  failedIds: string[],
): Record<string, StampFailure> {
  const unchecked = photos.filter(
    ({ id, brightness }) => brightness === null && (visit.status !== 'draft' || failedIds.includes(id)),
  );
  return Object.fromEntries(unchecked.map(({ id }) => [id, 'unchecked']));
}
