import { STAMPED_EDGE_PX } from '@/constants/limits';
import { reportHtml } from '@/rules/report/reportHtml';
import { livePhotos } from '@/rules/review/slots';
import { largeImageOf } from '@/rules/shared/paths';
import { files } from '@/services/storage/files';
import type { Moment } from '@/types/place.types';
import type { VisitRecord } from '@/types/visit.types';

/** The HTML that is printed, and shown as the preview. Every live photo must be stamped. */
export async function composeReport(
  { visit, photos }: VisitRecord,
  signature: string | null,
  generated: Moment,
): Promise<string> {
  const shown = livePhotos(photos).map(async (photo) => ({
    photo,
    source: await files.htmlSource(largeImageOf(photo)),
    width: photo.width ?? STAMPED_EDGE_PX,
    height: photo.height ?? STAMPED_EDGE_PX,
  }));
  return reportHtml({ visit, photos: await Promise.all(shown), signature, generated });
}
