import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { livePhotos } from '@/rules/review/slots';
import { fieldsOf } from '@/rules/visit/visitFields';
import type { VisitRecord } from '@/types/visit.types';

/**
 * What the inspector vouches for. Stamping and addresses come later by themselves. It is stored with the
 * signature, so its shape is part of the data format.
 */
export function signedContent({ visit, photos }: VisitRecord): string {
  const fields = fieldsOf(visit);
  return JSON.stringify({ fields, photos: livePhotos(photos).map(({ id, caption }) => [id, caption]) });
}

/** An empty field equals an absent one, so that a field added later leaves signatures as they are. */
function comparable(content: string): { fields: object; photos: unknown[] } {
  const { fields, photos } = JSON.parse(content) as { fields: object; photos: unknown[] };
  return { fields: pickBy(fields), photos };
}

/** A signature counts only for the content that was signed, and counts again when a change is taken back. */
export function signatureHolds(record: VisitRecord): boolean {
  const { signaturePath, signedContent: signed } = record.visit;
  return (
    signaturePath !== null &&
    signed !== null &&
    isEqual(comparable(signed), comparable(signedContent(record)))
  );
}
