import { logFailure } from '@/services/shared/errorLog';
import type { Photo } from '@/types/photo.types';
import type { Sample } from '@/types/stamp.types';
import { settled, withDeadline } from '@/utils/async';
import { createObservable } from '@/utils/observable';
import type { PhotoFiles } from './photoFiles';

export const CHECK_TIMEOUT_MS = 30_000;

/** Measures photos for blur and darkness. A check that fails is logged, and not tried again until the next start. */
export class QualityChecker {
  readonly failedIds = createObservable<string[]>([]);
  private readonly underway = new Set<string>();

  constructor(private readonly photoFiles: PhotoFiles) {}

  /** Resolves once the sample is taken. The measuring goes on beside the stamp. */
  async start(photo: Photo, takeSample: () => Promise<Sample>): Promise<void> {
    const { id } = photo;
    if (this.underway.has(id) || this.failedIds.get().includes(id)) return;
    this.underway.add(id);
    const sample = takeSample();
    const stored = sample.then(async ({ measure }) => this.photoFiles.patch(photo, await measure()));
    withDeadline(stored, CHECK_TIMEOUT_MS, new Error('the check timed out'))
      .catch((error) => {
        logFailure('check a photo', error);
        this.failedIds.set([...this.failedIds.get(), id]);
      })
      .finally(() => this.underway.delete(id));
    await settled(sample);
  }
}
