import type { PhotoFlag } from '@/rules/review/photoFlags';
import type { Photo, StampTrouble } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';

const STAMPING_TEXT = 'Stamping…';
const CHECKING_TEXT = 'Checking…';

const LOST_FLAG = {
  kind: 'lost',
  text: 'Photo file is missing',
  advice: 'It cannot be rebuilt. Retake it.',
  remedy: 'retake',
} as const;

const failedFlag = (failure: string) =>
  ({
    kind: 'stampFailed',
    text: 'Stamp failed',
    advice: `${failure.replace(/\.$/, '')}. The original is safe, and stamping is tried again.`,
    remedy: null,
  }) as const;

export const isLost = (trouble: StampTrouble | undefined): boolean => trouble === 'lost';

function isStamping(photo: Photo, trouble: StampTrouble | undefined): boolean {
  return !photo.stampedPath && (!trouble || trouble === 'unchecked');
}

export function progressText(
  photo: Photo,
  trouble: StampTrouble | undefined,
): typeof STAMPING_TEXT | typeof CHECKING_TEXT | null {
  if (isStamping(photo, trouble)) return STAMPING_TEXT;
  return !trouble && photo.brightness === null ? CHECKING_TEXT : null;
}

/** Trouble with the stamp is worse than any other flag, so it goes first. */
export function withTrouble(flags: PhotoFlag[], trouble: StampTrouble | undefined): PhotoFlag[] {
  if (!trouble || trouble === 'unchecked') return flags;
  return [trouble === 'lost' ? LOST_FLAG : failedFlag(trouble.stampFailure), ...flags];
}

/** The photos for which no check is coming. A finalized visit is not checked: it is too late for a retake. */
export function uncheckedTroubles(
  { visit, photos }: VisitRecord,
  failedIds: string[],
): Record<string, StampTrouble> {
  const unchecked = photos.filter(
    ({ id, brightness }) => brightness === null && (visit.status !== 'draft' || failedIds.includes(id)),
  );
  return Object.fromEntries(unchecked.map(({ id }) => [id, 'unchecked']));
}
