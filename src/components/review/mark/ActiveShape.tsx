import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { inArea, type CanvasView, type Stage } from '@/rules/review/mark/canvasView';
import { layoutMarks } from '@/rules/stamp/marks';
import { palette } from '@/theme/colors';
import type { Box, Size } from '@/types/geometry.types';
import type { MarkFigure, MarkShape } from '@/types/marks.types';

const HANDLE = 14;
const CORNERS = (['top', 'bottom'] as const).flatMap((end) =>
  (['left', 'right'] as const).map((side): ViewStyle => ({ [end]: -HANDLE / 2, [side]: -HANDLE / 2 })),
);

function boxStyle(box: Box | null): ViewStyle {
  'worklet';
  const { x, y, width, height } = box ?? { x: 0, y: 0, width: 0, height: 0 };
  return { opacity: box ? 1 : 0, left: x, top: y, width, height };
}

/** The stamp's own colours and strokes on plain views, which a phone resizes without drawing them again. */
function figureStyle(figure: MarkFigure): ViewStyle {
  if (figure.kind === 'box') return { inset: 0, backgroundColor: figure.color };
  const { strokeWidth, color } = figure;
  return { inset: -strokeWidth / 2, borderWidth: strokeWidth, borderColor: color, borderRadius: '50%' };
}

interface DraggedShapeProps {
  kind: MarkShape['kind'];
  box: SharedValue<Box | null>;
  canvas: Size;
}

/** The shape under the finger. It lies on the canvas, and so zooms with it. */
export function DraggedShape({ kind, box, canvas }: DraggedShapeProps): ReactNode {
  const place = useAnimatedStyle(() => boxStyle(box.get()));
  const figures = layoutMarks({ turns: 0, shapes: [{ kind, x: 0, y: 0, width: 1, height: 1 }] }, canvas);
  return (
    <Animated.View testID="dragged-shape" style={[styles.loose, place]}>
      {figures.map((figure) => (
        <View key={figure.color} style={[styles.loose, figureStyle(figure)]} />
      ))}
    </Animated.View>
  );
}

interface HandlesProps {
  box: SharedValue<Box | null>;
  view: SharedValue<CanvasView>;
  stage: Stage;
}

/** The frame of the picked shape. It lies over the area, so that its handles keep their size at any zoom. */
export function Handles({ box, view, stage }: HandlesProps): ReactNode {
  const place = useAnimatedStyle(() => {
    const onCanvas = box.get();
    return boxStyle(onCanvas && inArea(onCanvas, view.get(), stage));
  });
  return (
    <Animated.View testID="picked-shape" style={[styles.loose, place]}>
      <View style={styles.frame} />
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.handle, corner]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loose: { position: 'absolute', pointerEvents: 'none' },
  frame: { position: 'absolute', inset: -1, borderWidth: 1, borderColor: palette.white },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    borderWidth: 2,
    borderColor: palette.navy,
    backgroundColor: palette.white,
  },
});
