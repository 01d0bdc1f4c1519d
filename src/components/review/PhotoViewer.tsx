import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Pill } from '@/components/shared/Pill';
import { StoredImage } from '@/components/shared/StoredImage';
import { Warning } from '@/components/shared/Warning';
import { BUTTON_ZOOM, MAX_ZOOM } from '@/constants/zoom';
import { useZoomBounds } from '@/hooks/review/useZoomBounds';
import { useZoomPaging, type Paging } from '@/hooks/review/useZoomPaging';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { cleanImageOf, largeImageOf, smallImageOf } from '@/rules/shared/paths';
import { progressText } from '@/rules/stamp/photoStatus';
import { palette } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampFailure } from '@/types/photo.types';
import { containIn, knownSize } from '@/utils/size';
import { ViewerTools, type FullScreen } from './ViewerTools';

const PAGE_GAP = 16;

interface PhotoViewerProps {
  photo: Photo;
  /** The accessible name of the picture. */
  label: string;
  showsOriginal?: boolean;
  /** Lets a swipe move to the photos on either side. */
  paging?: Paging;
  testID?: string;
  fullScreen?: FullScreen;
  failure?: StampFailure;
}

function MissingOriginal(): ReactNode {
  return (
    <View style={styles.failure}>
      <Warning text="The original file is missing or damaged" />
    </View>
  );
}

/** `onDrawn` is given while the viewer's own thumbnail lies behind the pages. */
function Pages(props: PhotoViewerProps & { area: Size; onDrawn?: () => void }): ReactNode {
  const { photo, label, showsOriginal, paging, testID, fullScreen, area, onDrawn } = props;
  const stride = area.width + PAGE_GAP;
  const { isZoomed, turns, slide, handlers } = useZoomPaging(stride, paging);
  const shape = knownSize(photo);
  const fitted = shape ? containIn(shape, area) : area;
  const zoom = useZoomBounds(photo.id, fitted, area);

  const page = (shown: Photo | undefined, offset: number): ReactNode => {
    const isCurrent = offset === 0;
    // The neighbours' decoding would hold up the photo that was asked for.
    if (!shown || (onDrawn && !isCurrent)) return null;
    const left = (turns + offset) * stride + (fitted.width - area.width) / 2;
    const top = (fitted.height - area.height) / 2;
    const name = isCurrent && ({ testID, accessible: true, role: 'img', 'aria-label': label } as const);
    const clean = isCurrent && isZoomed ? shown.originalPath : cleanImageOf(shown);
    const path = showsOriginal ? clean : largeImageOf(shown);
    // An original at full size takes 50 MB, which only zooming is worth.
    const zoomArea = path !== shown.originalPath || (isCurrent && isZoomed) ? area : undefined;
    return (
      <View key={shown.id} collapsable={false} style={[styles.page, area, { left, top }]} {...name}>
        <StoredImage
          path={path}
          zoomArea={zoomArea}
          onSettled={isCurrent ? onDrawn : undefined}
          placeholder={(isCurrent && !onDrawn && shown.thumbPath) || undefined}
          failure={showsOriginal && <MissingOriginal />}
        />
      </View>
    );
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <ResumableZoom ref={zoom} extendGestures maxScale={MAX_ZOOM} {...handlers}>
        <Animated.View style={[fitted, slide]}>
          {[page(paging?.previous, -1), page(photo, 0), page(paging?.next, 1)]}
        </Animated.View>
      </ResumableZoom>
      <ViewerTools
        paging={paging}
        fullScreen={fullScreen}
        isZoomed={isZoomed}
        onZoom={() => (isZoomed ? zoom.current?.reset() : zoom.current?.zoom(BUTTON_ZOOM))}
      />
    </View>
  );
}

/** A photo to pinch, double tap and pan, and to swipe past while it is not zoomed. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const [measured, onLayout] = useMeasuredSize();
  // The pages and their gestures are slow to set up, and must not hold up the thumbnail's frame.
  const area = useDeferredValue(measured);
  // The photo that the viewer opened on, until it is drawn or left.
  const [awaitedId, setAwaitedId] = useState<string | null>(props.photo.id);
  if (awaitedId !== null && awaitedId !== props.photo.id) setAwaitedId(null);
  const progress = progressText(props.photo, props.failure);
  return (
    <View style={styles.viewer} onLayout={onLayout}>
      {/* The thumbnail needs no measuring and little decoding, so it shows first. */}
      {awaitedId !== null && (
        <View testID="viewer-thumbnail" style={StyleSheet.absoluteFill}>
          <StoredImage path={smallImageOf(props.photo)} />
        </View>
      )}
      {area && <Pages {...props} area={area} onDrawn={awaitedId ? () => setAwaitedId(null) : undefined} />}
      {progress && (
        <Pill tone="detail" style={styles.progress}>
          {progress}
        </Pill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: 64, overflow: 'hidden', backgroundColor: palette.black },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 56 },
  progress: { position: 'absolute', top: TOUCH_TARGET + 4, alignSelf: 'center', pointerEvents: 'none' },
  page: { position: 'absolute' },
});
