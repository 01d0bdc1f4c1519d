import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ImageProps } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/shared/Button';
import { StoredImage } from '@/components/shared/StoredImage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { largeImageOf } from '@/rules/paths';
import { palette } from '@/theme/colors';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn } from '@/utils/size';

const MAX_ZOOM = 5;
const BUTTON_ZOOM = 3;
const PAGE_GAP = 16;
const SWIPE_SHARE = 0.2;
const FLICK_VELOCITY = 500;

interface PhotoViewerProps {
  photo: Photo;
  /** The accessible name of the picture. */
  label: string;
  showsOriginal?: boolean;
  /** Lets a swipe move to the photos on either side. */
  paging?: { previous?: Photo; next?: Photo; onTurn: (photo: Photo) => void };
  testID?: string;
  /** More buttons, to go above Zoom. */
  children?: ReactNode;
}

/** Phones decode an image at the size of its view, which zooming would only enlarge. */
function fullDetail({ width, height }: Size): Pick<ImageProps, 'resizeMethod' | 'style'> {
  if (Platform.OS !== 'ios') return { resizeMethod: 'none' };
  const enlarged = { width: width * BUTTON_ZOOM, height: height * BUTTON_ZOOM };
  return { style: { ...enlarged, transformOrigin: 'top left', transform: [{ scale: 1 / BUTTON_ZOOM }] } };
}

function Pages({
  photo,
  label,
  showsOriginal,
  paging,
  testID,
  children,
  area,
}: PhotoViewerProps & { area: Size }): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  // Pages lie relative to the current one, shifted by the swipes so far. So a swipe moves none of them,
  // and the buttons and Delete act at once on the photo that is sliding in.
  const [turns, setTurns] = useState(0);
  const stride = area.width + PAGE_GAP;
  const position = useSharedValue(0);
  const scale = useSharedValue(1);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * stride }] }));

  useEffect(() => zoom.current?.reset(false), [photo.id]);

  const [canGoBack, canGoOn] = [paging?.previous !== undefined, paging?.next !== undefined];
  const drag = (x: number): void => {
    'worklet';
    // While zoomed, a drag only pans.
    if (scale.get() <= 1.01 && (x > 0 ? canGoBack : canGoOn)) position.set(turns - x / stride);
  };
  const release = ({
    translationX,
    translationY,
    velocityX,
  }: {
    translationX: number;
    translationY: number;
    velocityX: number;
  }): void => {
    const isFar =
      Math.abs(translationX) > area.width * SWIPE_SHARE ||
      velocityX * Math.sign(translationX) > FLICK_VELOCITY;
    const isSwipe = scale.get() <= 1.01 && isFar && Math.abs(translationX) > Math.abs(translationY);
    const target = isSwipe ? (translationX < 0 ? paging?.next : paging?.previous) : undefined;
    const rest = target ? turns - Math.sign(translationX) : turns;
    position.set(withTiming(rest, { duration: 180 }));
    setTurns(rest);
    if (target) paging?.onTurn(target);
  };
  useAnimatedReaction(
    () => scale.get() > 1.01,
    (zoomed, before) => zoomed !== (before ?? false) && scheduleOnRN(setIsZoomed, zoomed),
  );

  const fitted =
    photo.width && photo.height ? containIn({ width: photo.width, height: photo.height }, area) : area;
  const page = (shown: Photo | undefined, offset: number): ReactNode => {
    if (!shown) return null;
    const left = (turns + offset) * stride + (fitted.width - area.width) / 2;
    const named = offset === 0 ? { testID, accessible: true, 'aria-label': label } : null;
    const path = showsOriginal ? shown.originalPath : largeImageOf(shown);
    return (
      <View key={shown.id} style={[styles.page, area, { left, top: (fitted.height - area.height) / 2 }]}>
        <StoredImage
          key={path}
          path={path}
          {...(offset === 0 || !showsOriginal ? fullDetail(area) : null)}
          {...named}
        />
      </View>
    );
  };

  return (
    <>
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MAX_ZOOM}
        onUpdate={(state) => {
          'worklet';
          scale.set(state.scale);
        }}
        onOverPanning={drag}
        onPanEnd={release}
      >
        <Animated.View style={[fitted, slide]}>
          {[page(paging?.previous, -1), page(photo, 0), page(paging?.next, 1)]}
        </Animated.View>
      </ResumableZoom>
      <View style={styles.tools}>
        {children}
        <IconButton
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          style={viewerToolStyle}
          onPress={() => (isZoomed ? zoom.current?.reset() : zoom.current?.zoom(BUTTON_ZOOM))}
        />
      </View>
    </>
  );
}

/** A photo to pinch, double tap and pan, and to swipe past while it is not zoomed. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const [area, measuring] = useMeasuredSize();
  return (
    <View style={styles.viewer} {...measuring}>
      {area && (
        <View style={StyleSheet.absoluteFill}>
          <Pages {...props} area={area} />
        </View>
      )}
    </View>
  );
}

export const viewerToolStyle = { backgroundColor: palette.band };

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: 64, overflow: 'hidden', backgroundColor: palette.black },
  page: { position: 'absolute' },
  tools: { position: 'absolute', top: 4, right: 4, gap: 4 },
});
