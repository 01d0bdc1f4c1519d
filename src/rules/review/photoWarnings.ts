import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { WEAK_ACCURACY_M } from '@/constants/limits';
import { distanceText, formatAccuracy, pointOf } from '@/rules/location/coordinates';
import { lacksAddress } from '@/rules/location/photoAddress';
import { withFailure } from '@/rules/stamp/photoStatus';
import { qualityWarning } from '@/rules/stamp/quality';
import { MOCKED_TEXT } from '@/rules/stamp/stampText';
import type { Photo, ShutterFacts, StampFailure } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import type { Circumstances, PhotoWarning, WarningKind } from '@/types/warning.types';
import { metresFromSite } from './farRule';
import { fixAdvice } from './fixAdvice';
import { hidingWarning } from './hidingWarning';
import { livePhotos, takesOf } from './slots';
import { timeWarnings } from './timeWarnings';

export const UNKNOWN_ACCURACY_TEXT = 'Accuracy unknown';

/** Each kind of warning, worst first, with how to say that one photo has it and that several have. */
const KINDS: Record<WarningKind, [one: string, several: string]> = {
  lost: ['is missing its file', 'are missing their files'],
  stampFailed: ['has no stamp yet', 'have no stamp yet'],
  unhidden: ['may show what an earlier one hid', 'may show what earlier ones hid'],
  dark: ['is too dark', 'are too dark'],
  blurred: ['looks blurred', 'look blurred'],
  wrongTime: ['has a wrong time', 'have a wrong time'],
  unsureTime: ['may have a wrong time', 'may have a wrong time'],
  noLocation: ['has no location', 'have no location'],
  mocked: ['has a mocked location', 'have a mocked location'],
  far: ['is far from the others', 'are far from the others'],
  weak: ['has weak GPS', 'have weak GPS'],
  unknownAccuracy: ['has unknown accuracy', 'have unknown accuracy'],
  anotherDay: ['is from another day', 'are from another day'],
  noAddress: ['has no address', 'have no address'],
};

const rankOf = (kind: string): number => Object.keys(KINDS).indexOf(kind);
const worstFirst = (warnings: PhotoWarning[]): PhotoWarning[] => sortBy(warnings, ({ kind }) => rankOf(kind));
const othersOf = (photo: Photo, photos: Photo[]): Photo[] =>
  photos.filter(({ lineageId }) => lineageId !== photo.lineageId);

export function isWeak(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > WEAK_ACCURACY_M;
}

/** No fix, or one that cannot be relied on. */
function signalWarning(photo: ShutterFacts): PhotoWarning | null {
  const retake = { advice: 'Retake it under open sky.', remedy: 'retake' } as const;
  if (!pointOf(photo))
    return { ...retake, kind: 'noLocation', text: 'No location', advice: 'Retake it once GPS has a fix.' };
  if (photo.accuracyM === null) return { ...retake, kind: 'unknownAccuracy', text: UNKNOWN_ACCURACY_TEXT };
  return isWeak(photo.accuracyM)
    ? { ...retake, kind: 'weak', text: `Weak GPS ${formatAccuracy(photo.accuracyM)}` }
    : null;
}

/** Warnings about a photo's own position, worst first. */
export function positionWarnings(photo: ShutterFacts): PhotoWarning[] {
  const advice = 'Switch off the mock location app and retake it.';
  const mocked: PhotoWarning | null = photo.mocked
    ? { kind: 'mocked', text: MOCKED_TEXT, advice, remedy: 'retake' }
    : null;
  return [mocked, signalWarning(photo)].filter((warning) => warning !== null);
}

/** Every warning about where and when `photo` was taken, beside the visit's live photos. The report prints them. */
export function placeAndTimeWarnings(photo: Photo, visitPhotos: Photo[]): PhotoWarning[] {
  const warnings = positionWarnings(photo);
  const others = othersOf(photo, visitPhotos);
  const metres = metresFromSite(photo, others);
  if (metres !== null) {
    const text = `${distanceText(metres)} from others`;
    warnings.push({ kind: 'far', text, advice: 'Check that it shows the same site.', remedy: 'retake' });
  }
  return worstFirst([...warnings, ...timeWarnings(photo, others)]);
}

function addressWarning(photo: Photo, { isOnline, isLookupOn = true }: Circumstances): PhotoWarning | null {
  // Until the first stamp, the address is still being looked up.
  if (!lacksAddress(photo) || photo.stampedPath === null) return null;
  const warning = { kind: 'noAddress', text: 'No address', remedy: null } as const;
  if (!isLookupOn) return { ...warning, advice: 'Address lookup is off in Settings.' };
  if (!isOnline) return { ...warning, advice: 'It can be added once you are online.' };
  return { ...warning, advice: 'Refresh looks it up again.', remedy: 'refresh' };
}

/** Everything about `photo` that deserves a second look, worst first, with advice that can be followed now. */
export function reviewWarnings(
  photo: Photo,
  { visit, photos }: VisitRecord,
  circumstances: Circumstances,
): PhotoWarning[] {
  const all = [
    hidingWarning(photo),
    qualityWarning(photo),
    ...placeAndTimeWarnings(photo, livePhotos(photos)),
    addressWarning(photo, circumstances),
  ];
  const others = othersOf(photo, livePhotos(photos));
  const takesAtSite = (): Photo[] =>
    takesOf(photos, photo.lineageId).filter(
      (take) => take.id === photo.id || metresFromSite(take, others) === null,
    );
  const fixKinds = positionWarnings(photo).map(({ kind }) => kind);

  return worstFirst(all.filter((warning) => warning !== null)).map((warning) => {
    if (visit.status !== 'draft')
      return { ...warning, advice: 'Reopen the visit as a draft to change it.', remedy: null };
    return fixKinds.includes(warning.kind)
      ? { ...warning, ...fixAdvice(photo, takesAtSite(), circumstances.locationAccess) }
      : warning;
  });
}

/** "2 photos have no address, 1 looks blurred": the most frequent first. Null when nothing is open. */
export function openWarningsText(record: VisitRecord, failures: Record<string, StampFailure>): string | null {
  const warnings = livePhotos(record.photos).flatMap((photo) =>
    withFailure(reviewWarnings(photo, record, { isOnline: true }), failures[photo.id]),
  );
  const counts = sortBy(Object.entries(countBy(warnings, 'kind')), [
    ([, count]) => -count,
    ([kind]) => rankOf(kind),
  ]);
  const parts = counts.map(([kind, count], index) => {
    const noun = index > 0 ? '' : count === 1 ? ' photo' : ' photos';
    return `${count}${noun} ${KINDS[kind as WarningKind][count === 1 ? 0 : 1]}`;
  });
  return parts.join(', ') || null;
}
