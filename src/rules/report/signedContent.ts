import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import xor from 'lodash/xor';
import { livePhotos } from '@/rules/review/slots';
import { FIELD_NAMES, fieldsOf, tidyField, VISIT_FIELDS, type FieldName } from '@/rules/visit/visitFields';
import type { VisitRecord } from '@/types/visit.types';

/**
 * What the inspector vouches for. Stamping and addresses come later by themselves. It is stored with the
 * signature, so its shape is part of the data format.
 */
export function signedContent({ visit, photos }: VisitRecord): string {
  const fields = fieldsOf(visit);
  return JSON.stringify({ fields, photos: livePhotos(photos).map(({ id, caption }) => [id, caption]) });
}

interface Content {
  /** Without those that were added to the form since. They count as empty. */
  fields: Partial<Record<FieldName, string | null>>;
  photos: [id: string, caption: string | null][];
}

function photoChange(before: Content['photos'], now: Content['photos']): string | null {
  const [idsBefore, idsNow] = [before.map(([id]) => id), now.map(([id]) => id)];
  if (xor(idsBefore, idsNow).length > 0) return 'the photos';
  if (!isEqual(idsBefore, idsNow)) return 'the order of the photos';
  return isEqual(before, now) ? null : 'a caption';
}

/** Names what differs from the content that was signed. */
function changesSince(signed: string, record: VisitRecord): string[] {
  const before = JSON.parse(signed) as Content;
  const now = JSON.parse(signedContent(record)) as Content;
  // The form tidies what an earlier release stored, and that is no change by the inspector.
  const textOf = (content: Content, name: FieldName): string => tidyField(name, content.fields[name] ?? '');
  const fields = FIELD_NAMES.filter((name) => textOf(before, name) !== textOf(now, name));
  return compact([...fields.map((name) => VISIT_FIELDS[name].label), photoChange(before.photos, now.photos)]);
}

/** A signature counts only for the content that was signed, and counts again when a change is taken back. */
export function signatureHolds(record: VisitRecord): boolean {
  const { signaturePath, signedContent: signed } = record.visit;
  return signaturePath !== null && signed !== null && changesSince(signed, record).length === 0;
}

/** Why a stored signature no longer holds. Null if it does, or there is none. */
export function lapseText(record: VisitRecord): string | null {
  const { signedContent: signed } = record.visit;
  const changes = signed === null ? [] : changesSince(signed, record);
  if (changes.length === 0) return null;
  return `The signature no longer holds. Changed after signing: ${changes.join(', ')}. Sign again, or undo the change.`;
}
