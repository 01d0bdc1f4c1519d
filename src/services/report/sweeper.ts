import { bestEffort } from '@/services/shared/errorLog';
import type { FileLock } from '@/services/storage/fileLock';
import type { VisitStore } from '@/services/storage/visitStore';
import { removeUnfinishedPdfs } from './pdfFiles';
import type { SignatureStore } from './signatures';

/** Deletes the signature and report files that a kill left in a visit's folder. */
export class Sweeper {
  private readonly swept = new Set<string>();

  constructor(
    private readonly visits: VisitStore,
    private readonly fileLock: FileLock,
    private readonly signatures: SignatureStore,
  ) {}

  /** For each opening of a visit. Only the first since the start can find anything. Never rejects. */
  async sweepOnce(visitId: string): Promise<void> {
    if (this.swept.has(visitId)) return;
    this.swept.add(visitId);
    const pdfs = this.fileLock(() => removeUnfinishedPdfs(this.visits, visitId));
    await Promise.all([bestEffort('sweep reports', pdfs), this.signatures.sweep(visitId)]);
  }
}
