import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import type { CommonZoomState, ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { BUTTON_ZOOM, ZOOMED_SCALE } from '@/constants/zoom';

/** The point of an upright picture that is in the middle, as shares of its size, so that it fits a pane of any size. */
interface Spot {
  scale: number;
  x: number;
  y: number;
}

interface Pane {
  zoom: ResumableZoomRefType;
  /** Its picture has a quarter turn clockwise. */
  isTurned: boolean;
}

export interface LinkedZoom {
  isZoomed: boolean;
  toggle: () => void;
  attach: (id: string, pane: Pane | null) => void;
  /** The pane under the inspector's fingers leads, and the other follows it. */
  lead: (id: string) => void;
  moved: (id: string, state: CommonZoomState<number>) => void;
}

function show({ zoom, isTurned }: Pane, { scale, x, y }: Spot): void {
  const { width, height } = zoom.getState().childSize;
  const [across, down] = isTurned ? [-y, x] : [x, y];
  zoom.setTransformState({ scale, translateX: across * width, translateY: down * height }, false);
}

/** Keeps several zoomable pictures on the same spot. */
export function useLinkedZoom(): LinkedZoom {
  const panes = useRef(new Map<string, Pane>());
  const layouts = useRef(new Map<string, unknown>());
  const leader = useRef<string>(null);
  const spot = useRef<Spot>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  const goTo = useCallback((next: Spot): void => {
    spot.current = next;
    setIsZoomed(next.scale > ZOOMED_SCALE);
    panes.current.forEach((pane, id) => id !== leader.current && show(pane, next));
  }, []);
  const moved = useCallback<LinkedZoom['moved']>(
    (id, { scale, translateX, translateY, childSize, containerSize }) => {
      const pane = panes.current.get(id);
      if (!pane) return;
      // A pane that is new, resized or turned goes to the shared spot, also if it was still gliding.
      const layout = [childSize, containerSize, pane.isTurned];
      if (!isEqual(layouts.current.get(id), layout)) {
        layouts.current.set(id, layout);
        leader.current = null;
        show(pane, spot.current);
      }
      if (id !== leader.current) return;
      const [across, down] = [translateX / childSize.width, translateY / childSize.height];
      goTo(pane.isTurned ? { scale, x: down, y: -across } : { scale, x: across, y: down });
    },
    [goTo],
  );
  const toggle = (): void => {
    leader.current = null;
    goTo({ scale: isZoomed ? 1 : BUTTON_ZOOM, x: 0, y: 0 });
  };

  return {
    isZoomed,
    moved,
    toggle,
    attach: (id, pane) => void (pane ? panes.current.set(id, pane) : panes.current.delete(id)),
    lead: (id) => void (leader.current = id),
  };
}
