import { printedHistory } from '@/rules/report/printedHistory';
import { files } from '@/services/storage/files';
import type { PrintedHistory, PrintedPair } from '@/types/repeat.types';
import type { ReportHistory, ReportPair, ReportPicture } from '@/types/report.types';
import type { VisitRecord } from '@/types/visit.types';
import type { PairCopy } from './pairCopies';
import { reportPhotoOf } from './reportContent';

export interface HistoryToPrint {
  shown?: ReportHistory;
  stored: PrintedHistory | null;
  /** Puts the earlier photos beside the PDF, for its preview. Call it under the folder's guard. */
  storeCopies: () => Promise<void>;
}

export function historyToPrint(record: VisitRecord, pdfPath: string, copies: PairCopy[]): HistoryToPrint {
  const stored = printedHistory(
    record,
    pdfPath,
    copies.map(({ earlier }) => earlier),
  );
  const pairs = stored?.pairs ?? [];
  const withPictures = ({ earlier, now }: PrintedPair, index: number): ReportPair => ({
    earlier: { ...earlier, picture: copies[index]?.earlier ?? null },
    now: { ...now, picture: copies[index]?.now ?? null },
  });
  return {
    stored,
    shown: stored ? { ...stored, pairs: pairs.map(withPictures) } : undefined,
    async storeCopies() {
      const writes = pairs.map(({ earlier: { copy } }, index) => {
        const bytes = copies[index]?.earlier?.bytes;
        return copy && bytes && files.write(copy.path, bytes);
      });
      // The guard is held until each write has ended, also when another failed.
      await Promise.allSettled(writes);
      await Promise.all(writes);
    },
  };
}

async function storedPicture({ copy }: PrintedPair['earlier']): Promise<ReportPicture | null> {
  return copy && (await files.open(copy.path)) && { ...copy, source: await files.htmlSource(copy.path) };
}

/** As it was printed, whatever has become of the other visit. */
export async function historyToPreview({ visit, photos }: VisitRecord): Promise<ReportHistory | undefined> {
  if (!visit.printedHistory) return undefined;
  const pairs = visit.printedHistory.pairs.map(async ({ earlier, now }) => {
    const photo = photos.find(({ id }) => id === now.photoId);
    return {
      earlier: { ...earlier, picture: await storedPicture(earlier) },
      now: { ...now, picture: photo ? await reportPhotoOf(photo) : null },
    };
  });
  return { ...visit.printedHistory, pairs: await Promise.all(pairs) };
}
