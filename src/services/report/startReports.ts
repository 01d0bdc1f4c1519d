import type { StampServices } from '@/services/stamp/startStamping';
import type { StorageServices } from '@/services/storage/openStorage';
import { PublicCopier } from './publicCopier';
import { Reporter } from './reporter';
import { SignatureStore } from './signatures';
import { Sweeper } from './sweeper';

export interface ReportServices {
  copies: PublicCopier;
  reports: Reporter;
  signatures: SignatureStore;
  sweeper: Sweeper;
}

export function startReports(
  { visits, fileLock }: StorageServices,
  { stamps }: StampServices,
): ReportServices {
  const copies = new PublicCopier(visits);
  const signatures = new SignatureStore(visits);
  return {
    copies,
    signatures,
    reports: new Reporter(visits, fileLock, stamps, copies, signatures),
    sweeper: new Sweeper(visits, fileLock, signatures),
  };
}
