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

export function pdfStatus({ visit }: VisitRecord, route: SaveRoute): CopyStatus {
  const saved = route === 'copy' ? `saved to ${folderText(visit.pdfCopiedTo)}` : 'saved to your downloads';
  return { isSaved: visit.pdfCopied, text: `PDF ${visit.pdfCopied ? saved : 'not saved to storage'}` };
}

export function photosStatus({ photos }: VisitRecord, route: SaveRoute): CopyStatus {
  const live = livePhotos(photos);
  const count = live.filter(({ galleryAssetId }) => galleryAssetId !== null).length;
  const isSaved = count === live.length;
  if (count === 0)
    return { isSaved, text: `Photos not saved to ${route === 'copy' ? 'the gallery' : 'storage'}` };
  const which = isSaved ? 'Photos' : `${count} of ${live.length} photos`;
  return { isSaved, text: `${which} saved to ${route === 'copy' ? 'the gallery' : 'your downloads'}` };
}
