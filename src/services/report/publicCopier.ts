import { folderText, pdfStatus, photosStatus } from '@/rules/report/savedCopies';
import { livePhotos, patchPhoto } from '@/rules/review/slots';
import { bestEffort } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import type { Stamper } from '@/services/stamp/stamper';
import { patchVisit, type VisitStore } from '@/services/storage/visitStore';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { createQueue } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { Refusal } from '@/utils/refusal';
import { publicStorage } from './publicStorage';
import type { FolderPrompt } from './publicStorage.types';
import { requireSendablePdf, stampToSend } from './sendOut';

/** Puts a finalized visit's photos and PDF where other apps can reach them. */
export class PublicCopier {
  /** True during the copy that follows finalizing, whose system prompts come without a tap. */
  readonly mayPrompt = createObservable(false);
  private readonly oneAtATime = createQueue();

  constructor(
    private readonly visits: VisitStore,
    private readonly stamps: Stamper,
  ) {}

  async copyFinalized(visitId: string): Promise<void> {
    if (!publicStorage.isAutomatic) return;
    this.mayPrompt.set(true);
    await bestEffort('copy the report', this.copy(visitId, 'finalize'));
    this.mayPrompt.set(false);
  }

  /**
   * Copies what storage does not have yet. A resumed run asks nothing. Resolves to what became of the PDF
   * and of the photos, in words; failure with one does not cost the other its copy.
   */
  copy(visitId: string, occasion: 'finalize' | 'resume' | 'request'): Promise<string> {
    return this.oneAtATime(async () => {
      const record = await this.visits.require(visitId);
      if (!record.visit.pdfPath) throw new Refusal('This visit has no report');
      const mayAsk = occasion !== 'resume';
      const photos = await this.copyPhotos(record, mayAsk).catch((error) =>
        describeFailure('save the photos', error),
      );
      const pdf = await this.copyPdf(record, mayAsk ? 'ifNeeded' : 'never').catch((error) =>
        describeFailure('save the PDF', error),
      );
      if (record.visit.copiesDue) await this.note(record, { copiesDue: false });
      return `${pdf}. ${photos}.`;
    });
  }

  /** Asks for another folder for reports, and puts this visit's PDF there. */
  changeFolder(visitId: string): Promise<string> {
    return this.oneAtATime(async () => this.copyPdf(await this.visits.require(visitId), 'always'));
  }

  private async copyPdf(record: VisitRecord, prompt: FolderPrompt): Promise<string> {
    const { pdfPath, pdfCopied } = record.visit;
    if (pdfPath) await requireSendablePdf(this.visits, record.visit.id, pdfPath);
    const copy = pdfPath && (await publicStorage.savePdf(pdfPath, prompt, pdfCopied));
    if (!copy) return pdfCopied ? 'No folder was picked' : 'PDF not saved: no folder was picked';
    const copied = await this.note(record, { pdfCopied: true, pdfCopiedTo: copy.folderName });
    if (copy.wasThere) return `The PDF is already in ${folderText(copy.folderName)}`;
    return pdfStatus(copied, publicStorage.route).text;
  }

  private async copyPhotos(record: VisitRecord, mayAsk: boolean): Promise<string> {
    const { route } = publicStorage;
    const due = livePhotos(record.photos).filter(
      (photo) => route === 'download' || photo.galleryAssetId === null,
    );
    if (due.length === 0) return 'The photos were added to the gallery earlier';
    if ((await publicStorage.galleryAccess(mayAsk)) !== 'granted') {
      return 'Photos not saved: allow the gallery in the system settings';
    }
    const source = { visits: this.visits, stamps: this.stamps };
    const way = route === 'download' ? 'download' : 'gallery';
    let copied = record;
    for (const { id, visitId } of due) {
      const galleryAssetId = await publicStorage.savePhoto(await stampToSend(source, { id, visitId }, way));
      copied = await this.visits.updatePhotoRows(visitId, (all) => patchPhoto(all, id, { galleryAssetId }));
    }
    return photosStatus(copied, route).text;
  }

  /** Unless the visit was reopened meanwhile. */
  private note({ visit }: VisitRecord, changes: Partial<Visit>): Promise<VisitRecord> {
    return this.visits.edit(visit.id, (record) =>
      record.visit.pdfPath === visit.pdfPath ? patchVisit(record, changes) : record,
    );
  }
}
