import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { distance, onCanvas, viewWith, type Stage } from '@/rules/review/mark/canvasView';
import { usualBox } from '@/rules/review/mark/shapeBoxes';
import { draggedBox, gripAt, shapeAt, type Grip } from '@/rules/review/mark/shapeGrip';
import type { Box, Point } from '@/types/geometry.types';
import type { MarkEditor } from './useMarkEditor';

/** A finger that strays less than this is tapping. */
const TAP_SLOP = 8;

type Touch =
  | { kind: 'press'; start: Point }
  | { kind: 'drag'; start: Point; grip: Grip }
  | { kind: 'pinch'; spot: Point; spread: number; scale: number };

interface MarkTouches {
  gesture: PanGesture;
  /** The box under the finger, or else the picked shape's. */
  activeBox: SharedValue<Box | null>;
  /** While a finger drags a shape, or a new one without an index. */
  dragged: Pick<Grip, 'kind' | 'index'> | null;
}

function midway(a: Point, b: Point): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** One finger places and changes shapes, and two zoom and pan. React hears only of a drag's start and end. */
export function useMarkTouches(editor: MarkEditor, stage: Stage): MarkTouches {
  const { shapes, picked, tool, view, edit, place, noteZoom } = editor;
  const { canvas } = stage;
  const scene = { shapes, picked, tool };
  const pickedBox = shapes[picked ?? -1] ?? null;
  const touch = useSharedValue<Touch | null>(null);
  const activeBox = useSharedValue<Box | null>(pickedBox);
  const [dragged, setDragged] = useState<MarkTouches['dragged']>(null);
  useEffect(() => {
    if (!dragged) activeBox.set(pickedBox);
  });

  const drop = (index: number | null, box: Box): void => {
    setDragged(null);
    place(index, box);
  };
  const boxOf = (start: Point, finger: Point, grip: Grip): Box => {
    'worklet';
    const { scale } = view.get();
    return draggedBox(grip, { x: (finger.x - start.x) / scale, y: (finger.y - start.y) / scale }, canvas);
  };
  const tap = (at: Point): void => {
    'worklet';
    const { scale } = view.get();
    const spot = onCanvas(at, view.get(), stage);
    const index = shapeAt(spot, scene, scale);
    const isOnPhoto = spot.x >= 0 && spot.x <= canvas.width && spot.y >= 0 && spot.y <= canvas.height;
    if (index === null && isOnPhoto) scheduleOnRN(place, null, usualBox(tool, spot, canvas, scale));
    else scheduleOnRN(edit, { type: 'pick', index });
  };
  const callOff = (): void => {
    'worklet';
    const kind = touch.get()?.kind;
    touch.set(null);
    if (kind === 'pinch') scheduleOnRN(noteZoom, view.get().scale);
    if (kind !== 'drag') return;
    activeBox.set(pickedBox);
    scheduleOnRN(setDragged, null);
  };

  // A pan that starts at once keeps the touches from anything else. Only its raw touches are read.
  const gesture = Gesture.Pan()
    .withTestId('mark-touches')
    .minDistance(0)
    .onTouchesDown(({ allTouches: [first, second] }) => {
      // The first finger of a pinch lands a moment early, and must leave no shape behind.
      callOff();
      if (!first) return;
      if (!second) return touch.set({ kind: 'press', start: { x: first.x, y: first.y } });
      const spot = onCanvas(midway(first, second), view.get(), stage);
      touch.set({
        kind: 'pinch',
        spot,
        spread: Math.max(1, distance(first, second)),
        scale: view.get().scale,
      });
    })
    .onTouchesMove(({ allTouches: [first, second] }) => {
      let now = touch.get();
      if (!now || !first) return;
      if (now.kind === 'press' && distance(first, now.start) > TAP_SLOP) {
        const heading = { x: first.x - now.start.x, y: first.y - now.start.y };
        const grip = gripAt(onCanvas(now.start, view.get(), stage), heading, scene, view.get().scale);
        now = { kind: 'drag', start: now.start, grip };
        touch.set(now);
        scheduleOnRN(setDragged, { kind: grip.kind, index: grip.index });
      }
      if (now.kind === 'drag') activeBox.set(boxOf(now.start, first, now.grip));
      if (now.kind === 'pinch' && second) {
        const scale = (now.scale * distance(first, second)) / now.spread;
        view.set(viewWith(now.spot, midway(first, second), scale, stage));
      }
    })
    .onTouchesUp(({ changedTouches: [finger] }) => {
      const now = touch.get();
      if (!now || !finger || now.kind === 'pinch') return callOff();
      touch.set(null);
      if (now.kind === 'press') tap(now.start);
      else scheduleOnRN(drop, now.grip.index, boxOf(now.start, finger, now.grip));
    })
    .onTouchesCancelled(callOff);

  return { gesture, activeBox, dragged };
}
