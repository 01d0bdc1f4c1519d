import { isKept } from '@/rules/review/slots';
import { pdfsExposing, sentCopiesOf, withSentCopy } from '@/rules/stamp/sentCopies';
import { bestEffort } from '@/services/shared/errorLog';
import { shareFile } from '@/services/shared/shareFile';
import { currentStamp, type StampSource } from '@/services/stamp/currentStamp';
import { earlierPdfs } from '@/services/storage/pdfFiles';
import { withReserve } from '@/services/storage/reserve';
import type { VisitStore } from '@/services/storage/visitStore';
import type { SentCopy } from '@/types/marks.types';
import type { PhotoKey } from '@/types/photo.types';
import { Refusal } from '@/utils/refusal';

// Every stored photo and PDF leaves the app through here, so that none shows what a box covers.

/** The stamp to send out by `way`. That is noted first, so a kill cannot lose it; a full disk does not stop it. */
export async function stampToSend(source: StampSource, key: PhotoKey, way: SentCopy['way']): Promise<string> {
  const photo = await currentStamp(source, key);
  const noted = withReserve(() =>
    source.visits.updatePhotoRows(key.visitId, (photos) => withSentCopy(photos, photo, way)),
  );
  await bestEffort('note that a photo went out', noted);
  // Again, so that nothing is awaited between the last look at its marks and the sending.
  return (await currentStamp(source, key)).stampedPath;
}

/** A PDF is never changed, so one from before a box was added has to stay in. */
export async function requireSendablePdf(visits: VisitStore, visitId: string, path: string): Promise<void> {
  const { visit, photos } = await visits.require(visitId);
  const exposed = photos.find((photo) => isKept(photo) && pdfsExposing(photo, photos, [path]).length > 0);
  if (!exposed && !visit.withheldPdfs.includes(path)) return;
  const name = exposed?.slot ? `photo ${exposed.slot}` : `a ${exposed ? 'removed' : 'deleted'} photo`;
  throw new Refusal(`This PDF cannot leave the app: it shows a part of ${name} that you have hidden since.`);
}

export async function sharePdf(visits: VisitStore, visitId: string, path: string): Promise<void> {
  await requireSendablePdf(visits, visitId, path);
  await shareFile(path);
}

/** For `alreadySentText`. Only a draft's photos can be marked, and all of a draft's PDFs are earlier ones. */
export async function readSentCopies(visits: VisitStore, { id, visitId }: PhotoKey): Promise<SentCopy[]> {
  const { visit, photos } = await visits.require(visitId);
  const paths = (await earlierPdfs(visit)).map(({ path }) => path);
  return photos.flatMap((photo) => (photo.id === id ? sentCopiesOf(photo, photos, paths) : []));
}
