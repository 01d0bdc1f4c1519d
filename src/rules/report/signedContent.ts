import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { siteCheck } from '@/rules/review/sameSite';
import { livePhotos } from '@/rules/review/slots';
import { NO_MARKS } from '@/rules/stamp/marks';
import { pairsOf } from '@/rules/visit/repeat';
import { FIELD_NAMES, fieldsOf, tidyField, VISIT_FIELDS, type FieldName } from '@/rules/visit/visitFields';
import type { Photo } from '@/types/photo.types';
import type { SiteCheck } from '@/types/repeat.types';
import type { Visit, VisitRecord } from '@/types/visit.types';

// The promise: ink is printed only with the content and the signer's name that it was given for.

const ADDRESS = 'an address';
const LAST_VISIT = 'the last visit';

/**
 * What is signed of each photo, with how to name a change to it. The keys and values are stored. Signatures
 * from before a part existed count it as null, so a part must be null for a photo that has none of it.
 */
const PHOTO_PARTS: Record<string, { label: string; of: (photo: Photo) => unknown }> = {
  caption: { label: 'a caption', of: ({ caption }) => caption },
  pairedWith: { label: 'a pairing', of: ({ pairedWith }) => pairedWith },
  marks: { label: 'a mark', of: ({ marks }) => (isEqual(marks, NO_MARKS) ? null : marks) },
  landmark: { label: ADDRESS, of: ({ landmark }) => landmark },
  address: { label: ADDRESS, of: ({ address }) => address },
};

/** Stored as JSON with the signature, so its shape is part of the data format. */
interface Content {
  /** Without those that were added to the form since. They count as empty. */
  fields: Partial<Record<FieldName, string | null>>;
  /** The name that stood beside the ink. Null for the inspector. */
  signer: string | null;
  photos: ({ id: string } & Record<string, unknown>)[];
  /** These two are missing from signatures of formats 1 and 2. */
  siteCheck?: SiteCheck | null;
  earlierPhotos?: Content['photos'];
}

const typedSignerOf = ({ isSignerTyped, signerName }: Visit): string | null =>
  isSignerTyped ? signerName : null;

const partsOf = (photo: Photo): Content['photos'][number] => ({
  id: photo.id,
  ...mapValues(PHOTO_PARTS, ({ of }) => of(photo)),
});

export function signedContent(record: VisitRecord): string {
  const content: Content = {
    fields: fieldsOf(record.visit),
    signer: typedSignerOf(record.visit),
    photos: livePhotos(record.photos).map(partsOf),
    siteCheck: siteCheck(record),
    // What the earlier photo is paired with in its own visit is not printed here.
    earlierPhotos: pairsOf(record).map(({ earlier }) => partsOf({ ...earlier, pairedWith: null })),
  };
  return JSON.stringify(content);
}

const parsed = (stored: string): Content => JSON.parse(stored) as Content;

function photoChanges(before: Content['photos'], now: Content['photos']): string[] {
  const [idsBefore, idsNow] = [before.map(({ id }) => id), now.map(({ id }) => id)];
  if (xor(idsBefore, idsNow).length > 0) return ['the photos'];
  if (!isEqual(idsBefore, idsNow)) return ['the order of the photos'];
  const valuesOf = (photos: Content['photos'], key: string): unknown[] =>
    photos.map((photo) => photo[key] ?? null);
  return Object.entries(PHOTO_PARTS)
    .filter(([key]) => !isEqual(valuesOf(before, key), valuesOf(now, key)))
    .map(([, { label }]) => label);
}

const isOnlyAddresses = (changes: string[]): boolean => changes.every((label) => label === ADDRESS);

function historyChanges(before: Content, now: Content): string[] {
  if (before.siteCheck === undefined) return [];
  const changes = photoChanges(before.earlierPhotos ?? [], now.earlierPhotos ?? []);
  return isOnlyAddresses(changes) && isEqual(before.siteCheck, now.siteCheck) ? changes : [LAST_VISIT];
}

/** Names what differs from the content that was signed. */
function changesSince(signed: string | null, record: VisitRecord): string[] {
  if (signed === null) return [];
  const [before, now] = [parsed(signed), parsed(signedContent(record))];
  // The form tidies what an earlier release stored, and that is no change by the inspector.
  const textOf = (content: Content, name: FieldName): string => tidyField(name, content.fields[name] ?? '');
  const fields = FIELD_NAMES.filter((name) => textOf(before, name) !== textOf(now, name));
  const labels = fields.map((name) => VISIT_FIELDS[name].label);
  const own = [...labels, ...photoChanges(before.photos, now.photos)];
  // Other changes move the check along with them. A finalized report keeps what it printed of other visits.
  const isJudged = isOnlyAddresses(own) && record.visit.status === 'draft';
  return union(own, isJudged ? historyChanges(before, now) : []);
}

/** A signature counts only for the content that was signed, and counts again when a change is taken back. */
export function signatureHolds(record: VisitRecord): boolean {
  const { signaturePath, signedContent: signed } = record.visit;
  return signaturePath !== null && signed !== null && changesSince(signed, record).length === 0;
}

/** Whether a report that was asked for `asked` may print `now`. Unsigned, it may take addresses found since. */
export function isStillAsAsked(asked: VisitRecord, now: VisitRecord): boolean {
  const changes = changesSince(signedContent(asked), now);
  return signatureHolds(asked) === signatureHolds(now) && isOnlyAddresses(changes);
}

/** The name that stood beside the stored ink, whatever was typed while that did not hold. */
export function inkSignerOf(visit: Visit): string {
  const typed = visit.signedContent === null ? typedSignerOf(visit) : parsed(visit.signedContent).signer;
  return typed ?? visit.inspectorName;
}

/** Whose name goes beside the pad: that of ink which holds, or else the inspector's, unless another was typed. */
export function signerOf(record: VisitRecord): string {
  const { visit } = record;
  return signatureHolds(record) ? inkSignerOf(visit) : (typedSignerOf(visit) ?? visit.inspectorName);
}

/** Why a stored signature no longer holds. Null if it does, or there is none. */
export function lapseText(record: VisitRecord): string | null {
  const changes = changesSince(record.visit.signedContent, record);
  if (changes.length === 0) return null;
  const ways = compact([
    'Sign again',
    ![ADDRESS, LAST_VISIT].some((label) => changes.includes(label)) && 'or undo the change',
  ]);
  return `The signature no longer holds. Changed after signing: ${changes.join(', ')}. ${ways.join(', ')}.`;
}

/** What the stored signature says of the last visit. Undefined if there is none, or it is from before such checks. */
export function signedSiteCheck({ signedContent: signed }: Visit): SiteCheck | null | undefined {
  return signed === null ? undefined : parsed(signed).siteCheck;
}
