import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { folderText } from '@/rules/report/savedCopies';
import { livePhotos, patchPhoto } from '@/rules/review/slots';
import { bestEffort, logFailure } from '@/services/shared/errorLog';
import { describeFailure } from '@/services/shared/failures';
import type { Stamper } from '@/services/stamp/stamper';
import { withReserve } from '@/services/storage/reserve';
import { patchVisit, type VisitStore } from '@/services/storage/visitStore';
import type { Photo } from '@/types/photo.types';
import type { Visit, VisitRecord } from '@/types/visit.types';
import { createQueue } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { Refusal } from '@/utils/refusal';
import { publicStorage } from './publicStorage';
import type { FolderPrompt } from './publicStorage.types';
import { requireSendablePdf, stampToSend } from './sendOut';

/** Records a copy in its visit. It leaves any other visit's record as it is. */
export type CopyNote = (record: VisitRecord) => VisitRecord;

export const withNotes = (record: VisitRecord, notes: CopyNote[]): VisitRecord =>
  notes.reduce((noted, note) => note(noted), record);

/** Unless the visit was reopened meanwhile. */
const reportNote =
  ({ pdfPath }: Visit, changes: Partial<Visit>): CopyNote =>
  (record) =>
    record.visit.pdfPath === pdfPath ? patchVisit(record, changes) : record;

/** Puts a finalized visit's photos and PDF where other apps can reach them. */
export class PublicCopier {
  /** True during the copy that follows finalizing, whose system prompts come without a tap. */
  readonly mayPrompt = createObservable(false);
  /** What a full disk would not store. The copies exist all the same. */
  readonly unstoredNotes = createObservable<CopyNote[]>([]);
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
   * Copies what storage does not have yet. A resumed run asks nothing. Failure with one file costs no other
   * its copy. Resolves to why anything was left out, in words, which is empty if nothing was.
   */
  copy(visitId: string, occasion: 'finalize' | 'resume' | 'request'): Promise<string> {
    return this.oneAtATime(async () => {
      const record = await this.read(visitId);
      const { visit } = record;
      if (!visit.pdfPath) throw new Refusal('This visit has no report');
      const mayAsk = occasion !== 'resume';
      const photos = await this.copyPhotos(record, mayAsk).catch((error) =>
        describeFailure('save the photos', error),
      );
      const pdf = await this.copyPdf(visit, mayAsk ? 'ifNeeded' : 'never').catch((error) =>
        describeFailure('save the PDF', error),
      );
      if (visit.copiesDue) await this.note(visitId, reportNote(visit, { copiesDue: false }));
      return compact([pdf, photos]).join('. ');
    });
  }

  /** Asks for another folder for reports, and puts this visit's PDF there. Resolves as `copy` does. */
  changeFolder(visitId: string): Promise<string> {
    return this.oneAtATime(async () => this.copyPdf((await this.read(visitId)).visit, 'always'));
  }

  /** The visit, with every copy that was made of it. */
  async read(visitId: string): Promise<VisitRecord> {
    return withNotes(await this.visits.require(visitId), this.unstoredNotes.get());
  }

  private async copyPdf(visit: Visit, prompt: FolderPrompt): Promise<string> {
    const { id, pdfPath, pdfCopied } = visit;
    if (pdfPath) await requireSendablePdf(this.visits, id, pdfPath);
    const copy = pdfPath && (await publicStorage.savePdf(pdfPath, prompt, pdfCopied));
    if (!copy) return 'No folder was picked';
    await this.note(id, reportNote(visit, { pdfCopied: true, pdfCopiedTo: copy.folderName }));
    return copy.wasThere ? `The PDF is already in ${folderText(copy.folderName)}` : '';
  }

  private async copyPhotos(record: VisitRecord, mayAsk: boolean): Promise<string> {
    const { route } = publicStorage;
    const due = livePhotos(record.photos).filter(
      (photo) => route === 'download' || photo.galleryAssetId === null,
    );
    if (due.length === 0) return 'The photos were added to the gallery earlier';
    if ((await publicStorage.galleryAccess(mayAsk)) !== 'granted') {
      return 'For the photos, allow the gallery in the system settings';
    }
    const failures: { slot: Photo['slot']; error: unknown }[] = [];
    for (const photo of due) {
      await this.copyPhoto(photo).catch((error) => failures.push({ slot: photo.slot, error }));
    }
    const which = `${failures.length === 1 ? 'photo' : 'photos'} ${failures.map(({ slot }) => slot).join(', ')}`;
    return failures[0] ? describeFailure(`save ${which}`, failures[0].error) : '';
  }

  private async copyPhoto({ id, visitId, stampedFrom }: Photo): Promise<void> {
    const source = { visits: this.visits, stamps: this.stamps };
    const way = publicStorage.route === 'download' ? 'download' : 'gallery';
    const galleryAssetId = await publicStorage.savePhoto(await stampToSend(source, { id, visitId }, way));
    await this.note(visitId, (record) => {
      const isSameStamp = record.photos.some((now) => now.id === id && isEqual(now.stampedFrom, stampedFrom));
      return isSameStamp ? { ...record, photos: patchPhoto(record.photos, id, { galleryAssetId }) } : record;
    });
  }

  /** Never rejects, since the copy was made. */
  private async note(visitId: string, note: CopyNote): Promise<void> {
    try {
      await withReserve(() => this.visits.edit(visitId, note));
    } catch (error) {
      logFailure('note a copy', error);
      this.unstoredNotes.set([...this.unstoredNotes.get(), note]);
    }
  }
}
