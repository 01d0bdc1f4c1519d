import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAG_HOLD_MS, TILE_SLIDE_MS } from '@/constants/review';
import type { Box, Point } from '@/types/geometry.types';

const SLIDE = { duration: TILE_SLIDE_MS };
const LIFTED_SCALE = 1.04;

interface GridCellProps {
  name: string;
  box: Box;
  canDrag: boolean;
  /** A browser lets a finger either scroll or drag upright, so it must be told which. */
  isInScroller: boolean;
  /** Where the finger is in the grid, from when the cell is lifted. */
  onDrag: (finger: Point) => void;
  /** Not `isDropped` if the system took the touch away. */
  onRelease: (isDropped: boolean) => void;
  children: ReactNode;
}

/** Slides to its box, and follows a finger that has held it. */
export function GridCell({
  name,
  box,
  canDrag,
  isInScroller,
  onDrag,
  onRelease,
  children,
}: GridCellProps): ReactNode {
  const { x, y, width, height } = box;
  const lifted = useSharedValue<Point | null>(null);
  const grip = useSharedValue({ cell: { x, y }, finger: { x, y } });
  const place = useAnimatedStyle(() => {
    const at = lifted.get();
    return {
      zIndex: at ? 1 : 0,
      transform: [
        { translateX: at ? at.x : withTiming(x, SLIDE) },
        { translateY: at ? at.y : withTiming(y, SLIDE) },
        { scale: withTiming(at ? LIFTED_SCALE : 1, SLIDE) },
      ],
    };
  });

  const follow = (byX: number, byY: number): void => {
    'worklet';
    const { cell, finger } = grip.get();
    lifted.set({ x: cell.x + byX, y: cell.y + byY });
    scheduleOnRN(onDrag, { x: finger.x + byX, y: finger.y + byY });
  };
  const drag = Gesture.Pan()
    .withTestId(`drag ${name}`)
    .enabled(canDrag)
    .activateAfterLongPress(DRAG_HOLD_MS)
    .onStart((touch) => {
      grip.set({ cell: { x, y }, finger: { x: x + touch.x, y: y + touch.y } });
      follow(0, 0);
    })
    .onUpdate(({ translationX, translationY }) => follow(translationX, translationY))
    .onEnd((_touch, isDropped) => {
      lifted.set(null);
      scheduleOnRN(onRelease, isDropped);
    });

  return (
    <GestureDetector gesture={drag} touchAction={isInScroller ? 'pan-y' : 'none'}>
      <Animated.View style={[styles.cell, { width, height }, place]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0 },
});
