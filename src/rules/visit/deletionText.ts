import compact from 'lodash/compact';
import { removedPhotos } from '@/rules/review/slots';
import { countText } from '@/rules/shared/quantities';
import type { VisitRecord, VisitSummary } from '@/types/visit.types';
import { startOf, statusOf, subjectOf, titleOf } from './visitTitle';

interface Holdings {
  record: VisitRecord;
  hasEarlierPdfs: boolean;
  hasOpenRepeat: boolean;
}

/** The app cannot see what became of a share, and reopening forgets where the last PDF was saved. */
function copiesText(
  { record: { visit, photos }, hasEarlierPdfs }: Holdings,
  isInLaterReport: boolean,
): string {
  const only = isInLaterReport ? 'the only full copy' : 'the only copy';
  const ways = photos.flatMap(({ sentCopies }) => sentCopies.map(({ way }) => way));
  const hasSavedPhotos = photos.some(({ galleryAssetId }) => galleryAssetId !== null);
  const saved = compact([visit.pdfCopied && 'the PDF', hasSavedPhotos && 'photos']);
  if (saved.length > 0) return `Copies of ${saved.join(' and ')} that were saved to storage are kept.`;
  if (hasEarlierPdfs) return `This is ${only}, apart from anything that you saved or shared earlier.`;
  return visit.pdfPath || ways.length > 0
    ? `Nothing was saved to storage, so this is ${only}, unless you shared it.`
    : `This is ${only}.`;
}

/** What tells this visit from others of its borrower, and what is left of it afterwards. Null `holdings` are unknown. */
export function deletionText(summary: VisitSummary, holdings: Holdings | null): string {
  const removedCount = removedPhotos(holdings?.record.photos ?? []).length;
  const photos = countText(summary.photoCount, 'photo');
  const facts = [
    titleOf(summary),
    ...subjectOf(summary),
    startOf(summary),
    `${statusOf(summary)}, ${photos}${removedCount > 0 ? ` and ${removedCount} removed` : ''}`,
  ];
  const isInLaterReport = summary.laterReportCount > 0;
  const outcome = compact([
    'It will be erased from the app, with its photos and reports.',
    holdings && copiesText(holdings, isInLaterReport),
    isInLaterReport && 'Later reports keep copies of its photos, under “Then and now”.',
    holdings?.hasOpenRepeat && 'A draft repeats this visit, and will lose its “Then and now”.',
  ]);
  return `${facts.join('\n')}\n\n${outcome.join(' ')}`;
}
