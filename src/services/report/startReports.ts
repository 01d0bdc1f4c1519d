import type { StampServices } from '@/services/stamp/startStamping';
import type { StorageServices } from '@/services/storage/openStorage';
import { PublicCopier } from './publicCopier';
import { Reporter } from './reporter';
import { SignatureStore } from './signatures';

export interface ReportServices {
  copies: PublicCopier;
  reports: Reporter;
  signatures: SignatureStore;
}

export function startReports(
  { visits, folders }: StorageServices,
  { stamps }: StampServices,
): ReportServices {
  const copies = new PublicCopier(visits, stamps);
  const signatures = new SignatureStore(visits, folders);
  return {
    copies,
    signatures,
    reports: new Reporter(visits, folders, stamps, copies),
  };
}
