import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ImageProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/shared/Button';
import { StoredImage } from '@/components/shared/StoredImage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useZoomPaging, type Paging } from '@/hooks/useZoomPaging';
import { largeImageOf, smallImageOf } from '@/rules/paths';
import { palette } from '@/theme/colors';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn } from '@/utils/size';

const MAX_ZOOM = 5;
const BUTTON_ZOOM = 3;
const PAGE_GAP = 16;

interface PhotoViewerProps {
  photo: Photo;
  /** The accessible name of the picture. */
  label: string;
  showsOriginal?: boolean;
  /** Lets a swipe move to the photos on either side. */
  paging?: Paging;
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

function Pages(props: PhotoViewerProps & { area: Size; onDrawn: () => void }): ReactNode {
  const { photo, label, showsOriginal, paging, testID, children, area, onDrawn } = props;
  const zoom = useRef<ResumableZoomRefType>(null);
  const stride = area.width + PAGE_GAP;
  const { isZoomed, turns, slide, handlers } = useZoomPaging(stride, paging);
  useEffect(() => zoom.current?.reset(false), [photo.id]);

  const fitted =
    photo.width && photo.height ? containIn({ width: photo.width, height: photo.height }, area) : area;
  const page = (shown: Photo | undefined, offset: number): ReactNode => {
    if (!shown) return null;
    const left = (turns + offset) * stride + (fitted.width - area.width) / 2;
    const top = (fitted.height - area.height) / 2;
    const isCurrent = offset === 0;
    const name = isCurrent && ({ testID, accessible: true, role: 'img', 'aria-label': label } as const);
    const path = showsOriginal ? shown.originalPath : largeImageOf(shown);
    // Three originals at full size would take 150 MB.
    const detail = isCurrent || !showsOriginal ? fullDetail(area) : null;
    return (
      <View key={shown.id} collapsable={false} style={[styles.page, area, { left, top }]} {...name}>
        <StoredImage path={path} {...detail} onLoadEnd={isCurrent ? onDrawn : undefined} />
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
      <View style={styles.tools}>
        {children}
        <IconButton
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          style={viewerToolStyle}
          onPress={() => (isZoomed ? zoom.current?.reset() : zoom.current?.zoom(BUTTON_ZOOM))}
        />
      </View>
    </View>
  );
}

/** A photo to pinch, double tap and pan, and to swipe past while it is not zoomed. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const [area, onLayout] = useMeasuredSize();
  const [isDrawn, setIsDrawn] = useState(false);
  return (
    <View style={styles.viewer} onLayout={onLayout}>
      {/* The thumbnail is already decoded, so it shows in the first frame. */}
      {!isDrawn && (
        <View testID="viewer-thumbnail" style={StyleSheet.absoluteFill}>
          <StoredImage path={smallImageOf(props.photo)} />
        </View>
      )}
      {area && <Pages {...props} area={area} onDrawn={() => setIsDrawn(true)} />}
    </View>
  );
}

export const viewerToolStyle = { backgroundColor: palette.band };

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: 64, overflow: 'hidden', backgroundColor: palette.black },
  page: { position: 'absolute' },
  tools: { position: 'absolute', top: 4, right: 4, gap: 4 },
});
