import { signedContent } from '@/rules/report/signedContent';
import { livePhotos } from '@/rules/review/slots';
import { folderOf, reportPathOf } from '@/rules/shared/paths';
import { fieldProblem, fieldsOf, firstInvalidField } from '@/rules/visit/visitFields';
import { currentMoment } from '@/services/shared/clock';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure, isDiskFull, reasonOf } from '@/services/shared/failures';
import { newId } from '@/services/shared/ids';
import type { Stamper } from '@/services/stamp/stamper';
import type { FileLock } from '@/services/storage/fileLock';
import { files } from '@/services/storage/files';
import { requireDraft, patchVisit, type VisitStore } from '@/services/storage/visitStore';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';
import { createObservable } from '@/utils/observable';
import { Refusal } from '@/utils/refusal';
import { printPdf } from './printer';
import type { PublicCopier } from './publicCopier';
import { publicStorage } from './publicStorage';
import { composeReport } from './reportContent';

export type ReportProgress =
  | { step: 'stamping' | 'printing' }
  /** With `photoId` when one photo is the cause. */
  | { step: 'failed'; message: string; photoId?: string };

class UnstampablePhoto extends Refusal {
  constructor(
    readonly photo: Photo,
    cause: unknown,
  ) {
    super(`Photo ${photo.slot} could not be stamped: ${reasonOf(cause)}. Retake or delete it.`);
  }
}

const CHANGED = 'The visit changed while its report was being made. Generate it again.';

const stampsOf = ({ photos }: VisitRecord): string =>
  livePhotos(photos)
    .map(({ stampedPath }) => stampedPath)
    .join();

function requireReportable(record: VisitRecord): void {
  requireDraft(record);
  const fields = fieldsOf(record.visit);
  const invalid = firstInvalidField(fields);
  if (invalid) throw new Refusal(`Check the visit's details: ${fieldProblem(invalid, fields[invalid])}`);
  if (livePhotos(record.photos).length === 0) throw new Refusal('A report needs at least one photo');
}

async function isWholePdf(path: string): Promise<boolean> {
  const file = await files.open(path);
  const tail = await file?.read(Math.max(0, file.size - 32), 32);
  return String.fromCharCode(...(tail ?? [])).includes('%%EOF');
}

/** Turns a draft into a finalized visit with its PDF. */
export class Reporter {
  /** By visit id, while a report is being made or has failed. */
  readonly progress = createObservable<Record<string, ReportProgress | undefined>>({});
  private readonly runs = new Map<string, object>();

  constructor(
    private readonly visits: VisitStore,
    private readonly fileLock: FileLock,
    private readonly stamps: Stamper,
    private readonly copies: PublicCopier,
  ) {}

  /** Never rejects: the outcome is in the visit's status, or in `progress`. */
  async finalize(visitId: string): Promise<void> {
    if (this.runs.has(visitId)) return;
    const run = {};
    this.runs.set(visitId, run);
    const isWanted = (): boolean => this.runs.get(visitId) === run;
    const report = (progress?: ReportProgress): void => void (isWanted() && this.report(visitId, progress));
    try {
      report({ step: 'stamping' });
      const signed = await this.visits.require(visitId);
      await this.finishStamps(signed);
      report({ step: 'printing' });
      await this.printAndCommit(
        visitId,
        (record) => isWanted() && signedContent(record) === signedContent(signed),
      );
      report();
    } catch (error) {
      const photoId = error instanceof UnstampablePhoto ? error.photo.id : undefined;
      return report({ step: 'failed', message: await describeFailure('create report', error), photoId });
    } finally {
      if (isWanted()) this.runs.delete(visitId);
    }
    await this.copies.copyFinalized(visitId);
  }

  /** A report that is still being made is given up, and the visit stays a draft. */
  callOff(visitId: string): void {
    this.runs.delete(visitId);
    this.report(visitId, undefined);
  }

  private async finishStamps(record: VisitRecord): Promise<void> {
    requireReportable(record);
    // Twice, since locking the phone can time a stamp out.
    const stamp = (photo: Photo): Promise<void> =>
      this.stamps
        .ensure(photo)
        .catch(() => this.stamps.ensure(photo))
        .catch(async (error) => {
          throw (await isDiskFull(error)) ? error : new UnstampablePhoto(photo, error);
        });
    await Promise.all(livePhotos(record.photos).map(stamp));
  }

  private async printAndCommit(visitId: string, isStillDue: (record: VisitRecord) => boolean): Promise<void> {
    const printed = await this.visits.require(visitId);
    if (!isStillDue(printed)) throw new Refusal(CHANGED);
    const generated = currentMoment();
    const pdfPath = reportPathOf(printed.visit, generated, newId());
    const pdfUri = await printPdf(await composeReport(printed, generated));

    await this.fileLock(async () => {
      try {
        // The visit may have been deleted meanwhile, and its folder must not come back.
        await this.visits.require(visitId);
        await files.adopt(pdfUri, pdfPath);
        if (!(await isWholePdf(pdfPath))) throw new Error('the PDF was cut off');
        await this.visits.edit(visitId, (record) => {
          if (!isStillDue(record) || stampsOf(record) !== stampsOf(printed)) throw new Refusal(CHANGED);
          const times = {
            updatedAt: generated.at,
            finalizedAt: generated.at,
            finalizedOffset: generated.tzOffset,
          };
          return patchVisit(record, {
            status: 'finalized',
            pdfPath,
            copiesDue: publicStorage.isAutomatic,
            ...times,
          });
        });
      } catch (error) {
        await bestEffort('discard a printed PDF', files.discard(pdfUri));
        await bestEffort('remove an unfinished report', files.removeFolder(folderOf(pdfPath)));
        throw error;
      }
    });
  }

  private report(visitId: string, progress: ReportProgress | undefined): void {
    this.progress.set({ ...this.progress.get(), [visitId]: progress });
  }
}
