import { visitFolder } from '@/rules/shared/paths';
import { bestEffort } from '@/services/shared/errorLog';
import type { VisitRecord } from '@/types/visit.types';
import { createQueue } from '@/utils/async';
import { files } from './files';
import { sweep } from './sweep';
import type { VisitStore } from './visitStore';

/** Guards the visits' folders. Only the shutter, whose photo's folder is new, and `despiteFullDisk` go round it. */
export class VisitFolders {
  private readonly oneAtATime = createQueue();
  private readonly swept = new Set<string>();

  constructor(private readonly visits: VisitStore) {}

  /**
   * The way to write into a visit's folder or erase from it. `work` runs alone, and not at all for a deleted
   * visit, whose folder must not come back. A sweep follows, however the work ends.
   */
  guard<T>(visitId: string, work: (record: VisitRecord) => Promise<T>): Promise<T> {
    const result = this.oneAtATime(async () => work(await this.visits.require(visitId)));
    void this.sweep(visitId);
    return result;
  }

  /** Never rejects. */
  sweep(visitId: string): Promise<void> {
    const sweeping = this.oneAtATime(() => sweep(this.visits, visitId));
    return bestEffort('sweep a visit', sweeping);
  }

  /** For each opening of a visit. Only the first since the start can find what a kill left. */
  async sweepOnce(visitId: string): Promise<void> {
    if (this.swept.has(visitId)) return;
    this.swept.add(visitId);
    await this.sweep(visitId);
  }

  /** For a visit that is marked as deleted. Work that began before the mark ends first. */
  remove(visitId: string): Promise<void> {
    return this.oneAtATime(() => files.removeFolder(visitFolder(visitId)));
  }
}
