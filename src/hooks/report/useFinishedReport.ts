import { useEffect, useState } from 'react';
import { announce, useNotices } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { OpenSheet } from '@/hooks/shared/useSystemSheet';
import { wholePdf } from '@/services/storage/pdfFiles';
import { previewOf, type ReportPreview } from '@/services/report/reportPreview';
import { sharePdf } from '@/services/report/sendOut';
import type { StoredPdf } from '@/types/report.types';
import { Refusal } from '@/utils/refusal';

export const PDF_MISSING =
  'The PDF file is missing or damaged. Reopen the visit as a draft and generate it again.';

export interface FinishedReport {
  /** These two are undefined while loading. */
  preview: ReportPreview | undefined;
  /** Null if the file is gone or cut off. */
  pdf: StoredPdf | null | undefined;
  share: () => void;
  save: () => void;
  changeFolder: () => void;
}

export function useFinishedReport(visitId: string, pdfPath: string, openSheet: OpenSheet): FinishedReport {
  const services = useServices();
  const { attempt, notify, dismiss } = useNotices();
  const [preview, setPreview] = useState<ReportPreview>();
  const [pdf, setPdf] = useState<StoredPdf | null>();

  useEffect(() => {
    attempt('read the PDF', () => wholePdf(pdfPath).then(setPdf));
    previewOf(services, visitId).then(setPreview);
  }, [attempt, services, visitId, pdfPath]);

  const withPdf = (action: string, work: () => Promise<void>) => (): Promise<void> =>
    openSheet(action, () => (pdf === null ? Promise.reject(new Refusal(PDF_MISSING)) : work()));
  // Success shows in the screen's own line, which a screen reader does not follow on a phone.
  const tell = (leftOut: string): void => {
    if (leftOut) return notify(leftOut);
    dismiss();
    announce('Saved to storage');
  };
  return {
    preview,
    pdf,
    share: withPdf('share the report', () => sharePdf(services.visits, visitId, pdfPath)),
    save: withPdf('save to storage', () => services.copies.copy(visitId, 'request').then(tell)),
    changeFolder: withPdf('save the PDF', () => services.copies.changeFolder(visitId).then(tell)),
  };
}
