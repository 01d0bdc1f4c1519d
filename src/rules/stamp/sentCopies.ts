import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { patchPhoto } from '@/rules/review/slots';
import type { Box } from '@/types/geometry.types';
import type { Marks, SentCopy } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';
import { shapesOf } from './marks';

// The promise: a copy that shows any spot which a box now covers is known as one that does.

const WAYS: Record<SentCopy['way'], string> = {
  share: 'by Share photo',
  gallery: 'to the gallery',
  download: 'as a download',
  pdf: 'in an earlier PDF',
  laterReport: "in a later visit's report",
};
// Turning a box there and back moves its edges by less than this.
const ROUNDING = 1e-9;

export const hiddenBoxesOf = ({ marks }: Photo): Box[] =>
  shapesOf(marks, 'hide').map(({ kind, ...box }) => box);

/** Notes that `sent` goes out with the marks that it has. */
export function withSentCopy(
  photos: Photo[],
  sent: Photo,
  way: SentCopy['way'],
  pdfPath: string | null = null,
): Photo[] {
  const hidden = hiddenBoxesOf(sent);
  const copy = { way, hidden, pdfPath };
  const copies = photos.find(({ id }) => id === sent.id)?.sentCopies ?? [];
  if (copies.some((other) => isEqual(other, copy))) return photos;
  return patchPhoto(photos, sent.id, { sentCopies: [...copies, copy] });
}

/** A photo's copies, with those in old PDFs spelled out. `pdfPaths` are all the reports that its visit holds. */
export function sentCopiesOf(photo: Photo, visitPhotos: Photo[], pdfPaths: string[]): SentCopy[] {
  const recorded = visitPhotos.flatMap(({ sentCopies }) => sentCopies.map(({ pdfPath }) => pdfPath));
  const oldPaths = pdfPaths.filter((path) => !recorded.includes(path));
  return photo.sentCopies.flatMap((copy) =>
    copy.way === 'pdf' && copy.pdfPath === null ? oldPaths.map((pdfPath) => ({ ...copy, pdfPath })) : [copy],
  );
}

const covers = (outer: Box, inner: Box): boolean =>
  outer.x <= inner.x + ROUNDING &&
  outer.y <= inner.y + ROUNDING &&
  outer.x + outer.width >= inner.x + inner.width - ROUNDING &&
  outer.y + outer.height >= inner.y + inner.height - ROUNDING;

const showsWhatIsHidden = ({ hidden }: SentCopy, marks: Marks): boolean =>
  shapesOf(marks, 'hide').some((box) => !hidden.some((earlier) => covers(earlier, box)));

/** Those of the visit's `pdfPaths` that show a part which `photo` now hides. */
export function pdfsExposing(photo: Photo, visitPhotos: Photo[], pdfPaths: string[]): string[] {
  const copies = sentCopiesOf(photo, visitPhotos, pdfPaths).filter((copy) =>
    showsWhatIsHidden(copy, photo.marks),
  );
  return pdfPaths.filter((path) => copies.some(({ pdfPath }) => pdfPath === path));
}

/** What to say when `marks` hide something that is already out. Null if they do not. */
export function alreadySentText(copies: SentCopy[], marks: Marks): string | null {
  const ways = uniq(copies.filter((copy) => showsWhatIsHidden(copy, marks)).map(({ way }) => WAYS[way]));
  if (ways.length === 0) return null;
  return `This photo already went out without this box: ${ways.join(', ')}. Those copies stay as they are.`;
}
