import type { LocationServices } from '@/services/location/startLocation';
import type { StorageServices } from '@/services/storage/openStorage';
import { Stamper } from './stamper';

export interface StampServices {
  stamps: Stamper;
}

export function startStamping(
  { visits, fileLock }: StorageServices,
  { addresses }: LocationServices,
): StampServices {
  return { stamps: new Stamper(visits, fileLock, addresses) };
}
