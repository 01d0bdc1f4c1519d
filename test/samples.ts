import { NO_MARKS } from '@/rules/stamp/marks';
import { stampInputsOf } from '@/rules/stamp/photoNeeds';
import { FIRST_VISIT, UNREPORTED, UNSIGNED } from '@/rules/visit/draftState';
import type { Photo } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';

export const FIELDS = {
  inspectorName: 'Test Inspector',
  pfNumber: '007A12',
  branchCode: '01234',
  activity: 'Stock inspection',
  borrower: '',
  loanAccountNo: '',
  loanAmountText: '',
  loanType: '',
  remarks: '',
};

export const FACTS = {
  lat: 18.5204,
  lon: 73.8567,
  accuracyM: 8,
  altitudeM: 560,
  mocked: false,
  capturedAt: '2027-01-06T05:12:07.000Z',
  tzOffset: '+05:30',
  clockErrorMs: null,
  clockSpanId: null,
  timeError: null,
  coordFormat: 'decimal' as const,
  showMap: true,
};

export const NO_POSITION = { lat: null, lon: null, accuracyM: null, altitudeM: null };

const PHOTO: Photo = {
  ...FACTS,
  id: 'photo',
  visitId: 'visit',
  lineageId: 'photo',
  state: 'live',
  slot: 1,
  rank: 1,
  removalNo: null,
  formerSlot: null,
  removedAs: null,
  caption: null,
  pairedWith: null,
  landmark: 'City Hall',
  address: '1 Main Rd, Pune 411001',
  addressSource: 'online',
  originalPath: 'original.jpg',
  marks: NO_MARKS,
  stampedPath: 'stamped.jpg',
  stampedFrom: null,
  thumbPath: 'thumb.jpg',
  cleanPath: null,
  width: 1536,
  height: 2048,
  zoom: 0,
  isFront: false,
  brightness: null,
  sharpness: null,
  isQualityAccepted: false,
  needsHiding: false,
  needsSweep: false,
  galleryAssetId: null,
  sentCopies: [],
};

/** With an up-to-date stamp, unless `changes` say otherwise. */
export const samplePhoto = (changes: Partial<Photo> = {}): Photo => ({
  ...PHOTO,
  stampedFrom: stampInputsOf({ ...PHOTO, ...changes }),
  ...changes,
});

export const sampleVisit = (changes: Partial<Visit> = {}): Visit => ({
  ...FIELDS,
  id: 'visit',
  status: 'draft',
  loanAccountNo: null,
  loanAmount: null,
  loanType: null,
  ...FIRST_VISIT,
  ...UNSIGNED,
  ...UNREPORTED,
  issuedPdfs: [],
  withheldPdfs: [],
  clock: { spans: [], events: {} },
  createdAt: FACTS.capturedAt,
  createdOffset: FACTS.tzOffset,
  updatedAt: FACTS.capturedAt,
  ...changes,
});

/** A position given in metres from a fixed point. */
export const spot = (east: number, north: number, accuracyM: number | null = 8) => ({
  lat: 18 + north / 111_195,
  lon: 73 + east / (111_195 * Math.cos(Math.PI / 10)),
  accuracyM,
});
