import type { ReactNode } from 'react';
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
import { markedSize, unturnedSize } from '@/rules/stamp/marks';
import { progressText } from '@/rules/stamp/photoStatus';
import { palette } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo, StampFailure } from '@/types/photo.types';
import { containIn, fullScreenFit, onItsSide } from '@/utils/size';
import { StampedImage } from './StampedImage';
import { Turned } from './Turned';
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
  fullScreen: FullScreen;
  failure?: StampFailure;
}

function MissingOriginal(): ReactNode {
  return (
    <View style={styles.failure}>
      <Warning text="The original file is missing or damaged" />
    </View>
  );
}

function Pages(props: PhotoViewerProps & { area: Size }): ReactNode {
  const { photo, label, showsOriginal, paging, testID, fullScreen, area } = props;
  const stride = area.width + PAGE_GAP;
  const { isZoomed, swipes, slide, handlers } = useZoomPaging(stride, paging);
  const fitOf = (shown: Photo): { size: Size; turns: number } => {
    const shape = (showsOriginal ? unturnedSize(shown) : markedSize(shown)) ?? area;
    return fullScreen.isOn ? fullScreenFit(shape, area) : { size: containIn(shape, area), turns: 0 };
  };
  const fitted = fitOf(photo);
  const zoom = useZoomBounds(`${photo.id} ${fitted.turns}`, fitted.size, area);

  const page = (shown: Photo | undefined, offset: number): ReactNode => {
    if (!shown) return null;
    const isCurrent = offset === 0;
    const left = (swipes + offset) * stride + (fitted.size.width - area.width) / 2;
    const top = (fitted.size.height - area.height) / 2;
    const name = isCurrent && ({ testID, accessible: true, role: 'img', 'aria-label': label } as const);
    const { turns } = fitOf(shown);
    const upright = turns ? onItsSide(area) : area;
    const clean = isCurrent && isZoomed ? shown.originalPath : cleanImageOf(shown);
    const path = showsOriginal ? clean : largeImageOf(shown);
    // An original at full size takes 50 MB, which only zooming is worth.
    const isDetailed = path !== shown.originalPath || (isCurrent && isZoomed);
    return (
      <View key={shown.id} collapsable={false} style={[styles.page, area, { left, top }]} {...name}>
        <Turned size={area} turns={turns}>
          <StampedImage
            photo={shown}
            area={upright}
            isBare={showsOriginal}
            path={path}
            zoomArea={isDetailed ? upright : undefined}
            placeholder={(isCurrent && shown.thumbPath) || undefined}
            failure={showsOriginal && <MissingOriginal />}
          />
        </Turned>
      </View>
    );
  };

  return (
    <>
      <ResumableZoom ref={zoom} extendGestures maxScale={MAX_ZOOM} {...handlers}>
        <Animated.View style={[fitted.size, slide]}>
          {[page(paging?.previous, -1), page(photo, 0), page(paging?.next, 1)]}
        </Animated.View>
      </ResumableZoom>
      <ViewerTools
        paging={paging}
        fullScreen={fullScreen}
        isZoomed={isZoomed}
        onZoom={() => (isZoomed ? zoom.current?.reset() : zoom.current?.zoom(BUTTON_ZOOM))}
      />
    </>
  );
}

/** A photo to pinch, double tap and pan, and to swipe past while it is not zoomed. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const [area, onLayout] = useMeasuredSize();
  const status = props.showsOriginal ? 'Original photo' : progressText(props.photo, props.failure);
  return (
    <View style={styles.viewer} onLayout={onLayout} testID="photo-viewer">
      {area ? <Pages {...props} area={area} /> : <StoredImage path={smallImageOf(props.photo)} />}
      {status && (
        <Pill tone="detail" maxFontSizeMultiplier={1.5} style={styles.status}>
          {status}
        </Pill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: palette.black },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 56 },
  status: { position: 'absolute', top: TOUCH_TARGET + 4, left: 8, pointerEvents: 'none' },
  page: { position: 'absolute' },
});
