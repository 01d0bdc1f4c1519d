import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ResumableZoomProps } from 'react-native-zoom-toolkit';
import { ZOOMED_SCALE } from '@/constants/zoom';
import type { Photo } from '@/types/photo.types';

const SWIPE_SHARE = 0.2;
const FLICK_VELOCITY = 500;

export interface Paging {
  previous?: Photo;
  next?: Photo;
  onTurn: (photo: Photo) => void;
}

interface ZoomPaging {
  isZoomed: boolean;
  /** The swipes so far. Pages are shifted by it, so that a swipe changes the photo at once and moves no page. */
  swipes: number;
  slide: AnimatedStyle<ViewStyle>;
  handlers: Pick<ResumableZoomProps, 'onUpdate' | 'onOverPanning' | 'onPanEnd'>;
}

/** Turns a drag on an unzoomed photo into a swipe. While zoomed, a drag only pans. */
export function useZoomPaging(stride: number, paging: Paging | undefined): ZoomPaging {
  const [isZoomed, setIsZoomed] = useState(false);
  const [swipes, setSwipes] = useState(0);
  const position = useSharedValue(0);
  const scale = useSharedValue(1);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * stride }] }));
  useAnimatedReaction(
    () => scale.get() > ZOOMED_SCALE,
    (zoomed, before) => zoomed !== (before ?? false) && scheduleOnRN(setIsZoomed, zoomed),
  );
  const [canGoBack, canGoOn] = [paging?.previous !== undefined, paging?.next !== undefined];

  const handlers: ZoomPaging['handlers'] = {
    onUpdate: (state) => {
      'worklet';
      scale.set(state.scale);
    },
    onOverPanning: (x) => {
      'worklet';
      if (scale.get() <= ZOOMED_SCALE && (x > 0 ? canGoBack : canGoOn)) position.set(swipes - x / stride);
    },
    onPanEnd: ({ translationX, translationY, velocityX }) => {
      const direction = Math.sign(translationX);
      const isFar = Math.abs(translationX) > stride * SWIPE_SHARE || velocityX * direction > FLICK_VELOCITY;
      const isSwipe = scale.get() <= ZOOMED_SCALE && isFar && Math.abs(translationX) > Math.abs(translationY);
      const target = isSwipe ? (direction < 0 ? paging?.next : paging?.previous) : undefined;
      const rest = target ? swipes - direction : swipes;
      position.set(withTiming(rest, { duration: 180 }));
      setSwipes(rest);
      if (target) paging?.onTurn(target);
    },
  };
  return { isZoomed, swipes, slide, handlers };
}
