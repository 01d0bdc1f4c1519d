import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { livePhotos } from '@/rules/review/slots';
import { publicStorage } from '@/services/report/publicStorage';
import { composeReport } from '@/services/report/reportContent';
import { bestEffort } from '@/services/shared/errorLog';
import { shareFile } from '@/services/shared/shareFile';
import { files } from '@/services/storage/files';
import type { VisitRecord } from '@/types/visit.types';
import { Refusal } from '@/utils/refusal';

export const STORAGE_REFUSED =
  'Not everything was copied to storage. The report and photos stay in the app, and you can still share them.';
export const PDF_MISSING = 'The PDF file is missing. Reopen the visit as a draft and generate it again.';

export interface FinishedReport {
  html: string | null;
  /** Null if the file is gone. */
  bytes: number | null | undefined;
  isOnlyPrivate: boolean;
  share: () => void;
  save: () => void;
}

export function useFinishedReport(record: VisitRecord, pdfPath: string): FinishedReport {
  const { copies, stamps, visits } = useServices();
  const { attempt, notify } = useNotices();
  const { visit, photos } = record;
  const [html, setHtml] = useState<string | null>(null);
  const [bytes, setBytes] = useState<number | null>();
  const isBusy = useRef(false);

  const load = useEffectEvent(async () => {
    setBytes((await files.open(pdfPath))?.size ?? null);
    await Promise.all(livePhotos(photos).map((photo) => bestEffort('stamp a photo', stamps.ensure(photo))));
    const generated = {
      at: visit.finalizedAt ?? visit.updatedAt,
      tzOffset: visit.finalizedOffset ?? visit.createdOffset,
    };
    setHtml(await composeReport(await visits.require(visit.id), generated));
  });
  useEffect(() => void attempt('show the preview', () => load()), [attempt, pdfPath]);

  // Android rejects a share while another is open.
  const oneAtATime = async (action: string, work: () => Promise<void>): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    await attempt(action, () => (bytes === null ? Promise.reject(new Refusal(PDF_MISSING)) : work()));
    isBusy.current = false;
  };

  const isInGallery = livePhotos(photos).every(({ galleryAssetId }) => galleryAssetId !== null);
  const savedText = isInGallery
    ? 'Report saved. The photos were added to the gallery earlier.'
    : 'Report and photos saved';
  return {
    html,
    bytes,
    isOnlyPrivate: publicStorage.isAutomatic && !visit.copiesDue && !(visit.pdfCopied && isInGallery),
    share: () => oneAtATime('share the report', () => shareFile(pdfPath)),
    save: () =>
      oneAtATime('save to storage', async () => {
        const isSaved = await copies.copy(visit.id, 'request');
        notify(isSaved ? savedText : 'Not saved: storage was refused or no folder was picked');
      }),
  };
}
