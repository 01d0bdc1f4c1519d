import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, type CommonZoomState } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/shared/Button';
import { Label } from '@/components/shared/Label';
import { Pill } from '@/components/shared/Pill';
import { StoredImage } from '@/components/shared/StoredImage';
import { MAX_ZOOM } from '@/constants/zoom';
import type { LinkedZoom } from '@/hooks/review/compare/useLinkedZoom';
import { largeImageOf, smallImageOf } from '@/rules/shared/paths';
import { captureMoment, wallClock } from '@/rules/shared/time';
import { briefText } from '@/rules/stamp/stampText';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { containIn, knownSize } from '@/utils/size';

export type TakeName = 'Previous' | 'New';

interface TakePaneProps {
  name: TakeName;
  photo: Photo;
  /** Null until it is measured. */
  area: Size | null;
  /** Stands in for the photo's own shape until its stamp tells that. */
  likelyShape: Size;
  /** Its worst warning in a word or two, or what is still being done to it. */
  status: { text: string; tone: 'warning' | 'detail' } | null;
  zoom: LinkedZoom;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

/** One of the two takes. Words lie over the picture, so that both pictures always have the same room. */
export function TakePane({
  name,
  photo,
  area,
  likelyShape,
  status,
  zoom,
  isFullScreen,
  onToggleFullScreen,
}: TakePaneProps): ReactNode {
  const shape = knownSize(photo) ?? likelyShape;
  const [isDrawn, setIsDrawn] = useState(false);
  const fitted = area && containIn(shape, area);
  const { moved } = zoom;
  const lead = (): void => zoom.lead(name);
  const onUpdate = (state: CommonZoomState<number>): void => {
    'worklet';
    scheduleOnRN(moved, name, state);
  };

  return (
    <View style={styles.pane}>
      {/* The thumbnail needs no measuring and little decoding, so it shows first. */}
      {!isDrawn && (
        <View testID="viewer-thumbnail" style={StyleSheet.absoluteFill}>
          <StoredImage path={smallImageOf(photo)} />
        </View>
      )}
      {fitted && (
        <ResumableZoom
          ref={(pane) => zoom.attach(name, pane)}
          extendGestures
          maxScale={MAX_ZOOM}
          onPinchStart={lead}
          onPanStart={lead}
          onDoubleTapStart={lead}
          onUpdate={onUpdate}
        >
          <View
            testID={`take-${name.toLowerCase()}`}
            accessible
            role="img"
            aria-label={`${name} take`}
            style={fitted}
            onLayout={zoom.realign}
          >
            <StoredImage path={largeImageOf(photo)} onSettled={() => setIsDrawn(true)} zoomArea={fitted} />
          </View>
        </ResumableZoom>
      )}
      <View style={styles.labels}>
        <Pill tone="white" maxFontSizeMultiplier={1.3}>
          {name}
        </Pill>
        <Label size={12} color="detail" maxFontSizeMultiplier={1} style={styles.brief}>
          {briefText(photo, wallClock(captureMoment(photo)).time)}
        </Label>
        {status && (
          <Pill tone={status.tone} maxFontSizeMultiplier={1.3}>
            {status.text}
          </Pill>
        )}
      </View>
      <IconButton
        label={isFullScreen ? 'Show both' : `${name} take in full screen`}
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
