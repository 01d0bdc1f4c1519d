import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { addInk, isSigned, SIGNATURE_BOX, SIGNATURE_STROKE_WIDTH } from '@/rules/report/signature';
import { palette } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

export function SignaturePad({
  ink,
  onDraw,
}: {
  ink: string;
  onDraw: (change: (ink: string) => string) => void;
}): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  const draw = (point: { x: number; y: number }, startsStroke: boolean): void => {
    if (size) onDraw((drawn) => addInk(drawn, point, size, startsStroke));
  };
  // Active from the first touch, so that no scroll view or back swipe takes the stroke.
  const pen = Gesture.Pan()
    .withTestId('signature-pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => draw(point, true))
    .onUpdate((point) => draw(point, false));

  return (
    <GestureDetector gesture={pen}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={isSigned(ink) ? 'Signature pad, signed' : 'Signature pad, empty'}
      >
        <View testID="signature-pad" style={styles.pad} onLayout={onLayout}>
          <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}>
            <Path
              d={ink}
              fill="none"
              stroke={palette.navy}
              strokeWidth={SIGNATURE_STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: RADIUS,
    backgroundColor: palette.white,
  },
});
