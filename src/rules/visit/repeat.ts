import { livePhotos } from '@/rules/review/slots';
import type { Photo } from '@/types/photo.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { foldedAccount } from './account';

export const linkTo = (repeated?: Visit): Pick<Visit, 'repeatedVisitId' | 'repeatedAccountNo'> => ({
  repeatedVisitId: repeated?.id ?? null,
  repeatedAccountNo: repeated?.loanAccountNo ?? null,
});

/** False once the loan account is another one. It is worked out each time, so a typing slip can be taken back. */
export function isLinked({
  repeatedVisitId,
  repeatedAccountNo,
  loanAccountNo,
}: Pick<Visit, 'repeatedVisitId' | 'repeatedAccountNo' | 'loanAccountNo'>): boolean {
  const [then, now] = [foldedAccount(repeatedAccountNo), foldedAccount(loanAccountNo)];
  return repeatedVisitId !== null && (then === '' || now === '' || then === now);
}

const NONE: Photo[] = [];

/** The live photos of the visit that this one repeats, in their order. They are that visit's, and only to be shown. */
export const lastPhotos = ({ history }: VisitRecord): Photo[] => history?.repeated?.photos ?? NONE;

/** The last visit's photo that `photo` repeats, unless it is gone. */
export function pairOf(record: VisitRecord, photo: Photo): Photo | undefined {
  return lastPhotos(record).find(({ lineageId }) => lineageId === photo.pairedWith);
}

export function pairsOf(record: VisitRecord): { earlier: Photo; now: Photo }[] {
  return livePhotos(record.photos).flatMap((now) => {
    const earlier = pairOf(record, now);
    return earlier ? { earlier, now } : [];
  });
}

/** The last visit's photos that no live photo repeats, in their order. */
export function unrepeatedPhotos(record: VisitRecord): Photo[] {
  const repeated = pairsOf(record).map(({ earlier }) => earlier);
  return lastPhotos(record).filter((photo) => !repeated.includes(photo));
}

/** Live photos whose earlier photo has been deleted, alone or with its visit. */
export function photosWithLostPair(record: VisitRecord): Photo[] {
  if (!isLinked(record.visit)) return [];
  return livePhotos(record.photos).filter((photo) => photo.pairedWith !== null && !pairOf(record, photo));
}
