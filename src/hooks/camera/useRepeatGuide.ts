import { useState } from 'react';
import { photosToRepeat } from '@/rules/camera/repeatOrder';
import { lastPhotos } from '@/rules/visit/repeat';
import { cameraMemory } from '@/services/camera/cameraMemory';
import type { Photo } from '@/types/photo.types';
import type { VisitRecord } from '@/types/visit.types';

export interface RepeatGuide {
  /** The last visit's photo that the next shot repeats. */
  photo: Photo;
  /** The one that follows it. */
  next?: Photo;
  /** "2 of 5" */
  place: string;
  skip: () => void;
}

/** Has the visit's camera begin with `photo` when it next opens, and go on in order from there. */
export function repeatFrom(record: VisitRecord, photo: Photo): void {
  const ids = lastPhotos(record).map(({ id }) => id);
  cameraMemory.keep({ skippedIds: ids.slice(0, ids.indexOf(photo.id)), lens: undefined });
}

/** Null on a first visit, and after the last photo. */
export function useRepeatGuide(record: VisitRecord): RepeatGuide | null {
  const [skippedIds, setSkippedIds] = useState(cameraMemory.get().skippedIds);
  const [photo, next] = photosToRepeat(record, skippedIds);
  if (!photo) return null;
  const all = lastPhotos(record);
  return {
    photo,
    next,
    place: `${all.indexOf(photo) + 1} of ${all.length}`,
    skip() {
      cameraMemory.keep({ skippedIds: [...skippedIds, photo.id] });
      setSkippedIds(cameraMemory.get().skippedIds);
    },
  };
}
