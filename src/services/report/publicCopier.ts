import { livePhotos, patchPhoto } from '@/rules/review/slots';
import { bestEffort } from '@/services/shared/errorLog';
import { patchVisit, type VisitStore } from '@/services/storage/visitStore';
import type { Photo } from '@/types/photo.types';
import { createQueue } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import { publicStorage } from './publicStorage';

/** Puts a finalized visit's photos and PDF where other apps can reach them. */
export class PublicCopier {
  /** True during the copy that follows finalizing, whose system prompts come without a tap. */
  readonly mayPrompt = createObservable(false);
  private readonly oneAtATime = createQueue();

  constructor(private readonly visits: VisitStore) {}

  async copyFinalized(visitId: string): Promise<void> {
    if (!publicStorage.isAutomatic) return;
    this.mayPrompt.set(true);
    await bestEffort('copy the report', this.copy(visitId, 'finalize'));
    this.mayPrompt.set(false);
  }

  /**
   * Copies to the gallery what is not there yet, and the PDF to the inspector's folder. A resumed run
   * asks nothing. Resolves to whether storage took everything.
   */
  copy(visitId: string, occasion: 'finalize' | 'resume' | 'request'): Promise<boolean> {
    return this.oneAtATime(async () => {
      const { visit, photos } = await this.visits.require(visitId);
      const { pdfPath } = visit;
      if (!pdfPath) return false;
      const mayAsk = occasion !== 'resume';
      let { pdfCopied } = visit;
      try {
        // A failure with the gallery must not cost the PDF its copy.
        const gallery = this.copyPhotos(livePhotos(photos), mayAsk);
        await bestEffort('copy photos to the gallery', gallery);
        const isSaved =
          (pdfCopied && occasion !== 'request') || (await publicStorage.savePdf(pdfPath, mayAsk));
        pdfCopied ||= isSaved;
        return (await gallery) && isSaved;
      } finally {
        await this.visits.edit(visitId, (record) =>
          record.visit.pdfPath === pdfPath ? patchVisit(record, { pdfCopied, copiesDue: false }) : record,
        );
      }
    });
  }

  private async copyPhotos(photos: Photo[], mayAsk: boolean): Promise<boolean> {
    const due = photos.filter(({ galleryAssetId }) => galleryAssetId === null);
    if (due.length > 0 && (await publicStorage.galleryAccess(mayAsk)) !== 'granted') return false;
    for (const { id, visitId, stampedPath } of due) {
      const galleryAssetId = stampedPath && (await publicStorage.savePhoto(stampedPath));
      await this.visits.updatePhotoRows(visitId, (all) => patchPhoto(all, id, { galleryAssetId }));
    }
    return true;
  }
}
