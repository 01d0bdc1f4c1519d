import compact from 'lodash/compact';
import { REPORT_LAYOUT } from '@/rules/report/page';
import { livePhotos } from '@/rules/review/slots';
import type { Services } from '@/services/services.types';
import { logFailure } from '@/services/shared/errorLog';
import { currentStamp, StampRefusal } from '@/services/stamp/currentStamp';
import { composeReport } from './reportContent';
import { historyToPreview } from './reportHistory';
import { readSignature } from './signatures';

const OLD_LAYOUT =
  'An earlier version made this PDF. It is unchanged, so it looks different from this preview.';
const SIGNATURE_LOST = 'The signature’s file is missing, so the preview lacks it. The PDF itself is signed.';
const COPY_LOST = 'An earlier photo’s file is missing, so the preview lacks it. The PDF itself has it.';

export interface ReportPreview {
  html: string | null;
  /** How it differs from the PDF. */
  caveats: string[];
}

/** A finalized visit's report, composed again from its parts, since Android's WebView cannot show a PDF. */
export async function previewOf({ visits, stamps }: Services, visitId: string): Promise<ReportPreview> {
  try {
    const { visit, photos } = await visits.require(visitId);
    await Promise.all(livePhotos(photos).map((photo) => currentStamp({ visits, stamps }, photo)));
    const generated = {
      at: visit.finalizedAt ?? visit.updatedAt,
      tzOffset: visit.finalizedOffset ?? visit.createdOffset,
    };
    const ink = visit.signaturePath === null ? null : ((await readSignature(visit)) ?? '');
    const record = await visits.require(visitId);
    const history = await historyToPreview(record);
    const isCopyLost = visit.printedHistory?.pairs.some(
      ({ earlier }, index) => earlier.copy && !history?.pairs[index]?.earlier.picture,
    );
    return {
      html: await composeReport(record, ink, generated, history),
      caveats: compact([
        visit.reportLayout !== REPORT_LAYOUT && OLD_LAYOUT,
        ink === '' && SIGNATURE_LOST,
        isCopyLost && COPY_LOST,
      ]),
    };
  } catch (error) {
    logFailure('show the preview', error);
    const cause = error instanceof StampRefusal ? error.message : 'A file that it needs could not be read';
    return { html: null, caveats: [`The preview cannot be shown. ${cause}. The PDF does not need it.`] };
  }
}
