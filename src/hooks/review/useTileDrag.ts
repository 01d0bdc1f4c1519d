import { useRef, useState } from 'react';
import { TILE_SLIDE_MS } from '@/constants/review';
import type { Photo } from '@/types/photo.types';

interface TileDrag {
  /** The photos as they would lie if the held one were dropped now. */
  order: Photo[];
  /** `index` may be past the photos, as over Add photo, and then means last. */
  holdOver: (photo: Photo, index: number) => void;
  release: (photo: Photo, isDropped: boolean) => Promise<void>;
  /** A browser ends a drag with a click on the tile, which must not open it. */
  isDragging: () => boolean;
}

export function useTileDrag(
  photos: Photo[],
  onMove?: (photo: Photo, places: number) => Promise<unknown>,
): TileDrag {
  const [held, setHeld] = useState<{ id: string; index: number } | null>(null);
  // The last move can reach this hook in the same frame as the release.
  const target = useRef<number>(null);
  const order = photos.filter(({ id }) => id !== held?.id);
  if (held) order.splice(held.index, 0, ...photos.filter(({ id }) => id === held.id));

  return {
    order,
    isDragging: () => target.current !== null,
    holdOver({ id }, over) {
      const index = Math.min(over, photos.length - 1);
      if (index !== target.current) setHeld({ id, index });
      target.current = index;
    },
    async release(photo, isDropped) {
      const from = photos.findIndex(({ id }) => id === photo.id);
      const places = (target.current ?? from) - from;
      setTimeout(() => (target.current = null), TILE_SLIDE_MS);
      if (isDropped && places !== 0) await onMove?.(photo, places);
      setHeld((now) => (now?.id === photo.id ? null : now));
    },
  };
}
