import clamp from 'lodash/clamp';
import { useEffect, useRef, type RefObject } from 'react';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '@/types/geometry.types';

function withinEdges(shift: number, picture: number, view: number): number {
  const reach = Math.max(0, picture - view) / 2;
  return clamp(shift, -reach, reach);
}

/**
 * The ref for a zoom that starts afresh with each `pictureKey`. When the picture or its area changes size, as when a
 * stamp tells its shape, a zoomed picture is brought back to its edges, which the library does not do.
 */
export function useZoomBounds(
  pictureKey: string,
  picture: Size,
  area: Size,
): RefObject<ResumableZoomRefType | null> {
  const zoom = useRef<ResumableZoomRefType>(null);
  const shownKey = useRef(pictureKey);
  useEffect(() => {
    if (!zoom.current) return;
    if (shownKey.current !== pictureKey) {
      shownKey.current = pictureKey;
      return zoom.current.reset(false);
    }
    const { scale, translateX: x, translateY: y } = zoom.current.getState();
    const translateX = withinEdges(x, picture.width * scale, area.width);
    const translateY = withinEdges(y, picture.height * scale, area.height);
    if (translateX !== x || translateY !== y)
      zoom.current.setTransformState({ scale, translateX, translateY }, true);
  }, [pictureKey, picture.width, picture.height, area.width, area.height]);
  return zoom;
}
