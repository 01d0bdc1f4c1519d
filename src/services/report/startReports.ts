import type { StampServices } from '@/services/stamp/startStamping';
import type { StorageServices } from '@/services/storage/openStorage';
import { PublicCopier } from './publicCopier';
import { Reporter } from './reporter';

export interface ReportServices {
  copies: PublicCopier;
  reports: Reporter;
}

export function startReports(
  { visits, fileLock }: StorageServices,
  { stamps }: StampServices,
): ReportServices {
  const copies = new PublicCopier(visits);
  return { copies, reports: new Reporter(visits, fileLock, stamps, copies) };
}
