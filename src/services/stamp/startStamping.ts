import type { LocationServices } from '@/services/location/startLocation';
import type { StorageServices } from '@/services/storage/openStorage';
import { PhotoFiles } from './photoFiles';
import { QualityChecker } from './qualityChecker';
import { RightOfWay } from './rightOfWay';
import { Stamper } from './stamper';

export interface StampServices {
  stamps: Stamper;
  checks: QualityChecker;
  rightOfWay: RightOfWay;
}

export function startStamping(
  { visits, fileLock }: StorageServices,
  { addresses }: LocationServices,
): StampServices {
  const photoFiles = new PhotoFiles(visits, fileLock);
  const checks = new QualityChecker(photoFiles);
  const rightOfWay = new RightOfWay();
  return { stamps: new Stamper(visits, photoFiles, addresses, checks, rightOfWay), checks, rightOfWay };
}
