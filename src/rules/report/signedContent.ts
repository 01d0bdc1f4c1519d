import { livePhotos } from '@/rules/review/slots';
import { fieldsOf } from '@/rules/visit/visitFields';
import type { VisitRecord } from '@/types/visit.types';

/** What the inspector vouches for, as comparable text. Stamping and addresses come later by themselves. */
export function signedContent({ visit, photos }: VisitRecord): string {
  return JSON.stringify([fieldsOf(visit), livePhotos(photos).map(({ id, caption }) => [id, caption])]);
}

/** A signature never outlives a change to what it signed. */
export function unsignIfChanged(before: VisitRecord, after: VisitRecord): VisitRecord {
  return after.visit.signaturePath && signedContent(before) !== signedContent(after)
    ? { ...after, visit: { ...after.visit, signaturePath: null } }
    : after;
}
