import type { Photo } from './photo.types';

/** A visit, or with `id` one of its photos. */
export interface DeletionTarget {
  visitId: string;
  id?: string;
}

export type PhotoPaths = Pick<Photo, 'originalPath' | 'cleanPath' | 'stampedPath' | 'thumbPath'>;
