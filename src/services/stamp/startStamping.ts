import type { LocationServices } from '@/services/location/startLocation';
import type { StorageServices } from '@/services/storage/openStorage';
import { PhotoFiles } from './photoFiles';
import { QualityChecker } from './qualityChecker';
import { Stamper } from './stamper';

export interface StampServices {
  stamps: Stamper;
  checks: QualityChecker;
}

export function startStamping(
  { visits, folders }: StorageServices,
  { addresses }: LocationServices,
): StampServices {
  const photoFiles = new PhotoFiles(visits, folders);
  const checks = new QualityChecker(photoFiles);
  return { stamps: new Stamper({ visits, folders, addresses, photoFiles, checks }), checks };
}
