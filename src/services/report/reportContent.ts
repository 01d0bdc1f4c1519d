import { reportHtml } from '@/rules/report/reportHtml';
import { livePhotos } from '@/rules/review/slots';
import { isStampCurrent } from '@/rules/stamp/photoNeeds';
import { files } from '@/services/storage/files';
import type { Photo, StampedPhoto } from '@/types/photo.types';
import type { Moment } from '@/types/place.types';
import type { ReportHistory, ReportPhoto } from '@/types/report.types';
import type { VisitRecord } from '@/types/visit.types';
import { Refusal } from '@/utils/refusal';

export const CHANGED = 'The visit changed while its report was being made. Generate it again.';

/** Only an up-to-date stamp is ever printed. */
export async function reportPhotoOf(photo: Photo): Promise<ReportPhoto> {
  if (!isStampCurrent(photo)) throw new Refusal(CHANGED);
  const { stampedPath, width, height } = photo as StampedPhoto;
  return { photo, source: await files.htmlSource(stampedPath), width, height };
}

/** The HTML that is printed, and shown as the preview. Get each live photo's `currentStamp` first. */
export async function composeReport(
  { visit, photos }: VisitRecord,
  signature: string | null,
  generated: Moment,
  history: ReportHistory | undefined,
): Promise<string> {
  const shown = livePhotos(photos).map(reportPhotoOf);
  return reportHtml({ visit, photos: await Promise.all(shown), signature, generated, history });
}
