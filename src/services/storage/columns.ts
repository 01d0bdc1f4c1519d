import type { Photo } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';

/** Every stored field, so that a new one does not compile until it is listed. SQLite keeps a flag as 0 or 1. */
export type Columns<Row> = {
  [Name in keyof Row]-?: Row[Name] extends boolean
    ? 'flag'
    : NonNullable<Row[Name]> extends object
      ? 'json'
      : 'value';
};

export const VISIT_COLUMNS: Columns<Visit> = {
  id: 'value',
  status: 'value',
  inspectorName: 'value',
  pfNumber: 'value',
  branchCode: 'value',
  activity: 'value',
  borrower: 'value',
  loanAccountNo: 'value',
  loanAmountText: 'value',
  loanAmount: 'value',
  loanType: 'value',
  remarks: 'value',
  signaturePath: 'value',
  signerName: 'value',
  isSignerTyped: 'flag',
  signedContent: 'value',
  signedAt: 'value',
  signedOffset: 'value',
  pdfPath: 'value',
  pendingPdfPath: 'value',
  pdfCopied: 'flag',
  pdfCopiedTo: 'value',
  reportLayout: 'value',
  copiesDue: 'flag',
  clock: 'json',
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
  rank: 'value',
  removalNo: 'value',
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
  clockErrorMs: 'value',
  clockSpanId: 'value',
  timeError: 'json',
  zoom: 'value',
  isFront: 'flag',
  coordFormat: 'value',
  showMap: 'flag',
  landmark: 'value',
  address: 'value',
  addressSource: 'value',
  originalPath: 'value',
  marks: 'json',
  stampedPath: 'value',
  stampedFrom: 'json',
  thumbPath: 'value',
  cleanPath: 'value',
  width: 'value',
  height: 'value',
  brightness: 'value',
  sharpness: 'value',
  isQualityAccepted: 'flag',
  needsSweep: 'flag',
  galleryAssetId: 'value',
};
