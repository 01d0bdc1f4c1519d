import { REPORT_LAYOUT } from '@/rules/report/page';
import { withNextPdf } from '@/rules/report/revisions';
import { earlierPhotosPrinted } from '@/rules/report/printedHistory';
import { isStillAsAsked, signatureHolds, signerOf } from '@/rules/report/signedContent';
import { signerProblem, storedSigner } from '@/rules/report/signer';
import { livePhotos } from '@/rules/review/slots';
import { folderOf, reportPathOf } from '@/rules/shared/paths';
import { isStampCurrent } from '@/rules/stamp/photoNeeds';
import { withSentCopy } from '@/rules/stamp/sentCopies';
import { UNSIGNED } from '@/rules/visit/draftState';
import { fieldsOf, firstProblem } from '@/rules/visit/visitFields';
import { currentMoment, withClockNow } from '@/services/shared/clock';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import { newId } from '@/services/shared/ids';
import { currentStamp, StampRefusal } from '@/services/stamp/currentStamp';
import type { Stamper } from '@/services/stamp/stamper';
import { files } from '@/services/storage/files';
import { readIssuedPdfs, wholePdf } from '@/services/storage/pdfFiles';
import type { VisitFolders } from '@/services/storage/visitFolders';
import { requireDraft, patchVisit, type VisitStore } from '@/services/storage/visitStore';
import type { Moment } from '@/types/place.types';
import type { PrintedHistory } from '@/types/repeat.types';
import type { Signing } from '@/types/report.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { createObservable } from '@/utils/observable';
import { Refusal } from '@/utils/refusal';
import { PairCopies, type PairCopy } from './pairCopies';
import { printPdf } from './printer';
import type { PublicCopier } from './publicCopier';
import { publicStorage } from './publicStorage';
import { CHANGED, composeReport } from './reportContent';
import { historyToPrint } from './reportHistory';
import { heldInk } from './signatures';

export type ReportProgress =
  | { step: 'stamping' | 'printing' }
  /** With `photoId` when one photo is the cause. */
  | { step: 'failed'; message: string; photoId?: string };

const stampsOf = ({ photos }: VisitRecord): string =>
  livePhotos(photos)
    .map((photo) => isStampCurrent(photo) && photo.stampedPath)
    .join();

async function failureOf(error: unknown): Promise<ReportProgress> {
  if (!(error instanceof StampRefusal)) {
    return { step: 'failed', message: await describeFailure('create report', error) };
  }
  return error.isForLackOfSpace
    ? { step: 'failed', message: 'Could not create report – free up space' }
    : { step: 'failed', message: `${error.message}. Retake or delete it.`, photoId: error.photo.id };
}

function requireReportable(record: VisitRecord, signing?: Signing): void {
  requireDraft(record);
  const invalid = firstProblem(fieldsOf(record.visit));
  if (invalid) throw new Refusal(`Check the visit's details: ${invalid}`);
  if (livePhotos(record.photos).length === 0) throw new Refusal('A report needs at least one photo');
  const mustBeSigned = signing ? signing === 'signed' : record.visit.signaturePath !== null;
  if (mustBeSigned && !signatureHolds(record)) throw new Refusal('The report needs a new signature');
  const problem = signatureHolds(record) && signerProblem(signerOf(record));
  if (problem) throw new Refusal(problem);
}

async function signatureToPrint(record: VisitRecord): Promise<string | null> {
  const ink = await heldInk(record);
  if (ink === null) throw new Refusal('The saved signature is damaged. Please sign again.');
  return ink || null;
}

/** A signature that no longer holds is not in the PDF, and no change can be taken back any more. */
function finalizing(
  record: VisitRecord,
  pdfPath: string,
  generated: Moment,
  history: PrintedHistory | null,
): Partial<Visit> {
  return {
    ...(signatureHolds(record) ? storedSigner(record.visit, signerOf(record)) : UNSIGNED),
    status: 'finalized',
    pdfPath,
    pendingPdfPath: null,
    printedHistory: history,
    earlierPhotosPrinted: earlierPhotosPrinted(record, history),
    reportLayout: REPORT_LAYOUT,
    copiesDue: publicStorage.isAutomatic,
    updatedAt: generated.at,
    finalizedAt: generated.at,
    finalizedOffset: generated.tzOffset,
  };
}

/** Turns a draft into a finalized visit with its PDF. */
export class Reporter {
  /** By visit id, while a report is being made or has failed. */
  readonly progress = createObservable<Record<string, ReportProgress | undefined>>({});
  private readonly runs = new Map<string, object>();
  private readonly pairCopies: PairCopies;

  constructor(
    private readonly visits: VisitStore,
    private readonly folders: VisitFolders,
    private readonly stamps: Stamper,
    private readonly copies: PublicCopier,
  ) {
    this.pairCopies = new PairCopies({ visits, stamps });
  }

  /** Makes a repeat visit's small pictures ahead of its report. Returns the way to let go of them. */
  prepare(visitId: string): () => void {
    bestEffort(
      'prepare the report',
      this.visits.require(visitId).then((record) => this.pairCopies.of(record)),
    );
    return () => void (this.runs.size === 0 && this.pairCopies.release());
  }

  /**
   * Never rejects: the outcome is in the visit's status, or in `progress`. A draft that was signed is printed
   * without its signature only if `signing` asks for that.
   */
  async finalize(visitId: string, signing?: Signing): Promise<void> {
    if (this.runs.has(visitId)) return;
    const run = {};
    this.runs.set(visitId, run);
    const isWanted = (): boolean => this.runs.get(visitId) === run;
    const report = (progress?: ReportProgress): void => void (isWanted() && this.report(visitId, progress));
    try {
      report({ step: 'stamping' });
      // Until then, the account's earlier visits may not be found.
      await this.visits.ensureDerived();
      const asked = await this.visits.edit(visitId, (record) => {
        requireReportable(record, signing);
        return withClockNow(record);
      });
      const [signature, copies] = await Promise.all([
        signatureToPrint(asked),
        this.pairCopies.of(asked),
        this.finishStamps(asked),
      ]);
      report({ step: 'printing' });
      await this.printAndCommit(
        visitId,
        signature,
        copies,
        (record) => isWanted() && isStillAsAsked(asked, record),
      );
      report();
    } catch (error) {
      return report(await failureOf(error));
    } finally {
      if (isWanted()) this.runs.delete(visitId);
      if (this.runs.size === 0) this.pairCopies.release();
    }
    await this.copies.copyFinalized(visitId);
  }

  /** A report that is still being made is given up, and the visit stays a draft. */
  callOff(visitId: string): void {
    this.runs.delete(visitId);
    this.report(visitId, undefined);
  }

  private async finishStamps({ photos }: VisitRecord): Promise<void> {
    const source = { visits: this.visits, stamps: this.stamps };
    await Promise.all(livePhotos(photos).map((photo) => currentStamp(source, photo)));
  }

  private async printAndCommit(
    visitId: string,
    signature: string | null,
    copies: PairCopy[],
    isStillDue: (record: VisitRecord) => boolean,
  ): Promise<void> {
    const printed = withClockNow(await this.visits.require(visitId), 'generated');
    if (!isStillDue(printed)) throw new Refusal(CHANGED);
    const generated = currentMoment();
    const pdfPath = reportPathOf(printed.visit, generated, newId());
    const history = historyToPrint(printed, pdfPath, copies);
    const issuedPdfs = withNextPdf((await readIssuedPdfs(printed.visit)).all, pdfPath, signature !== null);
    const pdfUri = await printPdf(
      await composeReport(patchVisit(printed, { issuedPdfs }), signature, generated, history.shown),
    );
    const finalize = (record: VisitRecord): VisitRecord => {
      if (!isStillDue(record) || stampsOf(record) !== stampsOf(printed)) throw new Refusal(CHANGED);
      const { clock, createdAt, signedAt } = printed.visit;
      const timed = patchVisit(record, { clock, createdAt, signedAt, issuedPdfs });
      const photos = livePhotos(record.photos).reduce(
        (all, photo) => withSentCopy(all, photo, 'pdf', pdfPath),
        record.photos,
      );
      return { ...patchVisit(timed, finalizing(timed, pdfPath, generated, history.stored)), photos };
    };
    try {
      await this.folders.guard(visitId, async ({ visit }) => {
        if (visit.pendingPdfPath) await files.removeFolder(folderOf(visit.pendingPdfPath));
        // Named before it is moved in, so that after a kill it cannot pass for an earlier report.
        await this.visits.edit(visitId, (record) => patchVisit(record, { pendingPdfPath: pdfPath }));
        await history.storeCopies();
        await files.adopt(pdfUri, pdfPath);
        if (!(await wholePdf(pdfPath))) throw new Error('the PDF was cut off');
        await this.visits.edit(visitId, finalize);
      });
    } finally {
      await bestEffort('discard a printed PDF', files.discard(pdfUri));
    }
  }

  private report(visitId: string, progress: ReportProgress | undefined): void {
    this.progress.set({ ...this.progress.get(), [visitId]: progress });
  }
}
