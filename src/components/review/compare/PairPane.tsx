import { useDeferredValue, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, type CommonZoomState } from 'react-native-zoom-toolkit';
import { StampedImage } from '@/components/review/StampedImage';
import { Turned } from '@/components/review/Turned';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { StoredImage } from '@/components/shared/StoredImage';
import { MAX_ZOOM } from '@/constants/zoom';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { largeImageOf, smallImageOf } from '@/rules/shared/paths';
import { hidesSomething, markedSize } from '@/rules/stamp/marks';
import { stampShowsMarks } from '@/rules/stamp/photoNeeds';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn, fullScreenFit, onItsSide } from '@/utils/size';

export interface PairSide {
  /** One word, such as "Previous". */
  name: string;
  /** What a screen reader calls it. */
  label: string;
  photo: Photo;
  /** When it was taken. */
  brief: string;
  /** Its worst warning in a word or two, or what is still being done to it. */
  status?: { text: string; tone: 'warning' | 'detail' };
}

interface PairPaneProps {
  side: PairSide;
  area: Size;
  /** Stands in for the photo's own shape until its stamp tells that. */
  likelyShape: Size;
  zoom: LinkedZoom;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

/** One photo of a pair. Words lie over the picture, so that both pictures always have the same room. */
export function PairPane({
  side,
  area,
  likelyShape,
  zoom,
  isFullScreen,
  onToggleFullScreen,
}: PairPaneProps): ReactNode {
  const { name, label, photo, brief, status } = side;
  const shape = markedSize(photo) ?? likelyShape;
  const { size, turns } = isFullScreen
    ? fullScreenFit(shape, area)
    : { size: containIn(shape, area), turns: 0 };
  const upright = turns ? onItsSide(size) : size;
  const [isDrawn, setIsDrawn] = useState(false);
  // The words and the thumbnail show first: the zoom's gestures take a while to set up.
  const isZoomable = useDeferredValue(true, false);
  // Not its name: a pane that returns after the other's full screen must count as new.
  const id = useId();
  const { moved } = zoom;
  const lead = (): void => zoom.lead(id);
  const onUpdate = (state: CommonZoomState<number>): void => {
    'worklet';
    scheduleOnRN(moved, id, state);
  };

  return (
    <View style={styles.pane}>
      {!isDrawn && (stampShowsMarks(photo) || !hidesSomething(photo.marks)) && (
        <View testID="viewer-thumbnail" style={StyleSheet.absoluteFill}>
          <StoredImage path={smallImageOf(photo)} />
        </View>
      )}
      {isZoomable && (
        <ResumableZoom
          ref={(pane) => zoom.attach(id, pane && { zoom: pane, isTurned: turns > 0 })}
          extendGestures
          maxScale={MAX_ZOOM}
          onPinchStart={lead}
          onPanStart={lead}
          onDoubleTapStart={lead}
          onUpdate={onUpdate}
        >
          <View testID={`take-${name.toLowerCase()}`} accessible role="img" aria-label={label} style={size}>
            <Turned size={size} turns={turns}>
              <StampedImage
                photo={photo}
                area={upright}
                path={largeImageOf(photo)}
                onSettled={() => setIsDrawn(true)}
                zoomArea={upright}
              />
            </Turned>
          </View>
        </ResumableZoom>
      )}
      <View style={styles.labels}>
        <Pill tone="white" maxFontSizeMultiplier={1.3}>
          {name}
        </Pill>
        <Label size={12} color="detail" maxFontSizeMultiplier={1} style={styles.brief}>
          {brief}
        </Label>
        {status && (
          <Pill tone={status.tone} maxFontSizeMultiplier={1.3}>
            {status.text}
          </Pill>
        )}
      </View>
      <IconButton
        label={isFullScreen ? 'Show both' : `${label} in full screen`}
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        style={styles.tool}
        onPress={onToggleFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: palette.black },
  labels: {
    position: 'absolute',
    top: 4,
    left: 4,
    right: 54,
    alignItems: 'flex-start',
    gap: 2,
    pointerEvents: 'none',
  },
  brief: { paddingHorizontal: 4, borderRadius: 4, backgroundColor: palette.navy },
  tool: { position: 'absolute', top: 4, right: 4, backgroundColor: palette.band },
});
