import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import type { Photo } from '@/types/photo.types';

const OFFERED_COUNT = 18;

const folded = (caption: string): string => caption.toLowerCase();

/**
 * `recent` is in the order of its visits' photos. What this visit has used goes last, so that someone who
 * photographs the same things in the same order always finds the right caption first. Before them all comes
 * `earlier`, the caption of the last visit's photo that this one repeats.
 */
export function captionsToOffer(recent: string[], photos: Photo[], earlier?: string | null): string[] {
  const used = photos.flatMap(({ caption }) => caption ?? []);
  const unused = uniqBy(differenceBy(recent, used, folded), folded).slice(0, OFFERED_COUNT);
  return uniqBy([...(earlier ? [earlier] : []), ...unused, ...used], folded);
}

/** The next photo without a caption, going round from the last to the first. */
export function nextUncaptioned(photos: Photo[], photo: Photo): Photo | undefined {
  const index = photos.indexOf(photo);
  return [...photos.slice(index + 1), ...photos.slice(0, index)].find(({ caption }) => caption === null);
}
