import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Navigation } from '@/types/navigation.types';
import type { Photo } from '@/types/photo.types';

// The route only serves a reload, and changing it redraws every screen in the stack.
const ROUTE_DELAY_MS = 250;

/** Follows one lineage through `photos`. While it is deleted, the photo that took its place is shown. */
export function useShownPhoto(
  photos: Photo[],
  opened: string,
): { index: number; show: (photo?: Photo) => void } {
  const navigation = useNavigation<Navigation>();
  const [wanted, setWanted] = useState({ lineageId: opened, index: 0 });
  const found = photos.findIndex(({ lineageId }) => lineageId === wanted.lineageId);
  if (found >= 0 && found !== wanted.index) setWanted({ ...wanted, index: found });
  const index = found >= 0 ? found : Math.min(wanted.index, photos.length - 1);

  const lineageId = photos[index]?.lineageId;
  useEffect(() => {
    if (!lineageId || lineageId === opened) return;
    const timer = setTimeout(() => navigation.setParams({ lineageId }), ROUTE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, lineageId, opened]);

  const show = useCallback(
    (photo?: Photo) =>
      photo &&
      setWanted((last) =>
        last.lineageId === photo.lineageId ? last : { ...last, lineageId: photo.lineageId },
      ),
    [],
  );
  return { index, show };
}
