import isEqual from 'lodash/isEqual';
import unionWith from 'lodash/unionWith';
import { siteCheck } from '@/rules/review/sameSite';
import { placeAndTimeWarnings } from '@/rules/review/photoWarnings';
import { livePhotos } from '@/rules/review/slots';
import { pairCopyPathOf } from '@/rules/shared/paths';
import { captureMoment } from '@/rules/shared/time';
import { hiddenBoxesOf } from '@/rules/stamp/sentCopies';
import { lastPhotos, pairsOf } from '@/rules/visit/repeat';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import type { EarlierPhotoPrinted, PairText, PrintedHistory } from '@/types/repeat.types';
import type { VisitRecord } from '@/types/visit.types';
import { markNotes } from './photoText';
import { signatureHolds, signedSiteCheck } from './signedContent';

const pairText = (title: string, photo: Photo, visitPhotos: Photo[]): PairText => ({
  title,
  taken: captureMoment(photo),
  caption: photo.caption,
  notes: markNotes(photo),
  flags: placeAndTimeWarnings(photo, visitPhotos).map(({ text }) => text),
});

/** What a draft's report at `pdfPath` prints of other visits, given each earlier photo's copy. Null for a first visit. */
export function printedHistory(
  record: VisitRecord,
  pdfPath: string,
  copies: (Size | null)[],
): PrintedHistory | null {
  const check = siteCheck(record);
  if (!check) return null;
  const pairs = pairsOf(record).map(({ earlier, now }, index) => {
    const size = copies[index];
    const copy = size
      ? { path: pairCopyPathOf(pdfPath, index), width: size.width, height: size.height }
      : null;
    return {
      earlier: { ...pairText('Then', earlier, lastPhotos(record)), copy },
      now: { ...pairText(`Now, photo ${now.slot}`, now, livePhotos(record.photos)), photoId: now.id },
    };
  });
  return {
    check,
    pairs,
    isOutsideSignature: signatureHolds(record) && signedSiteCheck(record.visit) === undefined,
  };
}

/** Those of the visit's earlier PDFs, and those of the one that prints `history`. */
export function earlierPhotosPrinted(
  record: VisitRecord,
  history: PrintedHistory | null,
): EarlierPhotoPrinted[] {
  const printed = pairsOf(record)
    .filter((_, index) => history?.pairs[index]?.earlier.copy)
    .map(({ earlier }) => ({ photoId: earlier.id, hidden: hiddenBoxesOf(earlier) }));
  return unionWith(record.visit.earlierPhotosPrinted, printed, isEqual);
}
