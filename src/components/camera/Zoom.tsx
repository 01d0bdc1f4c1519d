import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/shared/Button';
import { pinched, stopsAround, ZOOM_SCALES, type ZoomScale } from '@/rules/camera/zoom';
import { palette } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';

const SCALE: ZoomScale = Platform.select({ ...ZOOM_SCALES, default: ZOOM_SCALES.web });

interface ZoomProps {
  zoom: number;
  disabled: boolean;
  onZoom: (zoom: number) => void;
}

/** Lies over the picture and takes its pinches. */
export function PinchArea({ zoom, disabled, onZoom }: ZoomProps): ReactNode {
  const [restingZoom, setRestingZoom] = useState<number | null>(null);
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .enabled(!disabled)
    .onStart(() => setRestingZoom(zoom))
    .onUpdate(({ scale }) => onZoom(pinched(SCALE, restingZoom ?? zoom, scale)))
    .onFinalize(() => setRestingZoom(null));
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** The level is shown in steps, with no "2×": a phone does not tell how much it magnifies. */
export function ZoomButtons({ zoom, disabled, onZoom }: ZoomProps): ReactNode {
  const { wider, closer } = stopsAround(SCALE, zoom);
  const button = (label: string, icon: 'zoom-in' | 'zoom-out', stop?: number): ReactNode => (
    <IconButton
      repeatable
      label={label}
      icon={icon}
      disabled={disabled || stop === undefined}
      onPress={() => onZoom(stop ?? zoom)}
    />
  );
  return (
    <View style={styles.bar}>
      {button('Zoom out', 'zoom-out', wider)}
      {SCALE.stops.slice(0, -1).map((stop, index) => (
        <View key={stop} style={[styles.step, { height: 5 + 3 * index }, zoom > stop && styles.reached]} />
      ))}
      {button('Zoom in', 'zoom-in', closer)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.band,
  },
  step: { width: 4, borderRadius: 2, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.white },
});
