import { logFailure } from '@/services/shared/errorLog';
import type { Photo } from '@/types/photo.types';
import type { Sample } from '@/types/stamp.types';
import { createQueue, settled, withDeadline } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import type { PhotoFiles } from './photoFiles';

export const CHECK_TIMEOUT_MS = 30_000;

/** Measures photos for blur and darkness. A check that fails is logged, and not tried again until the next start. */
export class QualityChecker {
  readonly failedIds = createObservable<string[]>([]);
  private readonly underway = new Set<string>();
  private readonly inOrder = createQueue();

  constructor(private readonly photoFiles: PhotoFiles) {}

  /** Checks `photo` if it is due. Resolves once its sample is taken; the measuring goes on behind. */
  async start(photo: Photo, takeSample: () => Promise<Sample>): Promise<void> {
    const { id } = photo;
    if (photo.brightness !== null || this.underway.has(id) || this.failedIds.get().includes(id)) return;
    this.underway.add(id);
    const sample = takeSample();
    this.inOrder(() =>
      withDeadline(this.finish(photo, sample), CHECK_TIMEOUT_MS, new Error('the check timed out')),
    )
      .catch((error) => {
        logFailure('check a photo', error);
        this.failedIds.set([...this.failedIds.get(), id]);
      })
      .finally(() => this.underway.delete(id));
    await settled(sample);
  }

  private async finish(photo: Photo, sample: Promise<Sample>): Promise<void> {
    await this.photoFiles.patch(photo, await (await sample).measure());
  }
}
