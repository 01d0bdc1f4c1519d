import { STAMPED_EDGE_PX } from '@/constants/limits';
import { reportHtml } from '@/rules/report/reportHtml';
import { signatureHolds } from '@/rules/report/signedContent';
import { livePhotos } from '@/rules/review/slots';
import { largeImageOf } from '@/rules/shared/paths';
import { files } from '@/services/storage/files';
import type { Moment } from '@/types/place.types';
import type { VisitRecord } from '@/types/visit.types';
import { Refusal } from '@/utils/refusal';
import { readSignature } from './signatures';

/** The HTML that is printed, and shown as the preview. Every live photo must be stamped. */
export async function composeReport(record: VisitRecord, generated: Moment): Promise<string> {
  const { visit, photos } = record;
  const isSigned = signatureHolds(record);
  const signature = isSigned ? await readSignature(visit) : null;
  if (isSigned && !signature) throw new Refusal('The saved signature is damaged. Please sign again.');
  const shown = livePhotos(photos).map(async (photo) => ({
    photo,
    source: await files.htmlSource(largeImageOf(photo)),
    width: photo.width ?? STAMPED_EDGE_PX,
    height: photo.height ?? STAMPED_EDGE_PX,
  }));
  return reportHtml({ visit, photos: await Promise.all(shown), signature, generated });
}
