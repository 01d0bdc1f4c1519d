import { livePhotos } from '@/rules/review/slots';
import type { VisitRecord } from '@/types/visit.types';

/** A phone copies to its gallery and a folder. A browser downloads. */
export type SaveRoute = 'copy' | 'download';

export interface CopyStatus {
  isSaved: boolean;
  text: string;
}

export const folderText = (name: string | null): string =>
  name ? `the folder ${name}` : 'the folder you picked';

const copiedPhotoCount = ({ photos }: VisitRecord): number =>
  livePhotos(photos).filter(({ galleryAssetId }) => galleryAssetId !== null).length;

function pdfStatus({ visit }: VisitRecord, route: SaveRoute): CopyStatus {
  const saved = route === 'copy' ? `saved to ${folderText(visit.pdfCopiedTo)}` : 'saved to your downloads';
  return { isSaved: visit.pdfCopied, text: `PDF ${visit.pdfCopied ? saved : 'not saved to storage'}` };
}

function photosStatus(record: VisitRecord, route: SaveRoute): CopyStatus {
  const live = livePhotos(record.photos);
  const count = copiedPhotoCount(record);
  const isSaved = count === live.length;
  if (count === 0)
    return { isSaved, text: `Photos not saved to ${route === 'copy' ? 'the gallery' : 'storage'}` };
  const which = isSaved ? 'Photos' : `${count} of ${live.length} photos`;
  return { isSaved, text: `${which} saved to ${route === 'copy' ? 'the gallery' : 'your downloads'}` };
}

/** One line where the PDF and the photos fared alike, and otherwise one for each. */
export function copyStatuses(record: VisitRecord, route: SaveRoute): CopyStatus[] {
  const [pdf, photos] = [pdfStatus(record, route), photosStatus(record, route)];
  if (pdf.isSaved && photos.isSaved) {
    const rest = route === 'copy' ? 'and photos to the gallery' : 'with its photos';
    return [{ isSaved: true, text: `${pdf.text}, ${rest}` }];
  }
  const hasNone = !pdf.isSaved && copiedPhotoCount(record) === 0;
  return hasNone ? [{ isSaved: false, text: 'PDF and photos not saved to storage' }] : [pdf, photos];
}
