import type { Photo } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';

/** Every stored field, so that a new one does not compile until it is listed. SQLite keeps a flag as 0 or 1. */
export type Columns<Row> = { [Name in keyof Row]-?: Row[Name] extends boolean ? 'flag' : 'value' };

export const VISIT_COLUMNS: Columns<Visit> = {
  id: 'value',
  status: 'value',
  inspectorName: 'value',
  pfNumber: 'value',
  branchCode: 'value',
  activity: 'value',
  loanAccountNo: 'value',
  loanAmountText: 'value',
  loanAmount: 'value',
  loanType: 'value',
  remarks: 'value',
  signaturePath: 'value',
  signerName: 'value',
  pdfPath: 'value',
  pdfCopied: 'flag',
  copiesDue: 'flag',
  createdAt: 'value',
  createdOffset: 'value',
  updatedAt: 'value',
  finalizedAt: 'value',
  finalizedOffset: 'value',
};

export const PHOTO_COLUMNS: Columns<Photo> = {
  id: 'value',
  visitId: 'value',
  lineageId: 'value',
  state: 'value',
  slot: 'value',
  formerSlot: 'value',
  removedAs: 'value',
  caption: 'value',
  lat: 'value',
  lon: 'value',
  accuracyM: 'value',
  altitudeM: 'value',
  mocked: 'flag',
  capturedAt: 'value',
  tzOffset: 'value',
  coordFormat: 'value',
  showMap: 'flag',
  landmark: 'value',
  address: 'value',
  addressSource: 'value',
  originalPath: 'value',
  stampedPath: 'value',
  thumbPath: 'value',
  width: 'value',
  height: 'value',
  needsSweep: 'flag',
  galleryAssetId: 'value',
};
