import isEqual from 'lodash/isEqual';
import { pointOf } from '@/rules/location/coordinates';
import { isKept, keptPhoto } from '@/rules/review/slots';
import type { Photo, StampInputs } from '@/types/photo.types';

/** The shutter's other facts are left out, since they never change. */
export const stampInputsOf = ({ landmark, address, marks, timeError }: StampInputs): StampInputs => ({
  landmark,
  address,
  marks,
  timeError,
});

/** Whether the photo has a stamp that shows its present address, marks and time error. */
export const isStampCurrent = (photo: Photo): boolean =>
  photo.stampedPath !== null && isEqual(photo.stampedFrom, stampInputsOf(photo));

/** While this is false, a screen must draw the marks over the clean image itself. */
export const stampShowsMarks = (photo: Photo): boolean =>
  photo.stampedPath !== null && isEqual(photo.stampedFrom?.marks, photo.marks);

/** Changes what a stamp shows. `needsSweep` lets the next start find the photo, should the app be killed. */
export function withStampInputs(photos: Photo[], id: string, changes: Partial<Photo>): Photo[] {
  return photos.map((photo) => {
    const changed = { ...photo, ...changes };
    return photo.id !== id || isEqual(changed, photo) ? photo : { ...changed, needsSweep: true };
  });
}

/** The photos that a stored change added, or whose stamp it put out of date. */
export function newlyDue(before: Photo[], after: Photo[]): Photo[] {
  return after.filter((photo) => {
    const earlier = keptPhoto(before, photo.id);
    return isKept(photo) && (!earlier || !isEqual(stampInputsOf(earlier), stampInputsOf(photo)));
  });
}

export type PhotoNeed = 'check' | 'address' | 'stamp' | 'sweep';

/**
 * What a photo needs, in order. The check comes first, since the inspector may want to retake it. Only a first
 * stamp waits for an address. A finalized visit is not checked: it is too late for a retake.
 */
export function needsOf(photo: Photo, isDraft: boolean, isStampDamaged: boolean): PhotoNeed[] {
  const needs: [PhotoNeed, boolean][] = [
    ['check', isDraft && photo.brightness === null],
    ['address', photo.stampedPath === null && pointOf(photo) !== null],
    ['stamp', isStampDamaged || !isStampCurrent(photo)],
    ['sweep', photo.needsSweep],
  ];
  return needs.filter(([, isDue]) => isDue).map(([need]) => need);
}
