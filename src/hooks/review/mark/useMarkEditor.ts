import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { BUTTON_ZOOM, ZOOMED_SCALE } from '@/constants/zoom';
import { useNotices } from '@/contexts/NoticeContext';
import {
  middleOf,
  onCanvas,
  viewWith,
  WHOLE_VIEW,
  type CanvasView,
  type Stage,
} from '@/rules/review/mark/canvasView';
import { afterEdit, shapesOn, startEditing, type Edit, type Editing } from '@/rules/review/mark/markEdits';
import { nudged, usualBox } from '@/rules/review/mark/shapeBoxes';
import { markedSize, MAX_SHAPES, SHAPE_LIMIT_MESSAGE } from '@/rules/stamp/marks';
import type { Box, Point, Size } from '@/types/geometry.types';
import type { MarkShape } from '@/types/marks.types';
import type { Photo } from '@/types/photo.types';
import { containIn } from '@/utils/size';

export interface MarkEditor extends Editing {
  /** Null until the area is measured and the photo's first stamp has told its shape. */
  stage: (Stage & { pixels: Size }) | null;
  /** In the canvas's pixels. */
  shapes: MarkShape[];
  view: SharedValue<CanvasView>;
  isZoomed: boolean;
  edit: (edit: Edit) => void;
  /** Changes a shape's box, or adds a shape if there is no `index`. */
  place: (index: number | null, box: Box) => void;
  noteZoom: (scale: number) => void;
  // These stand in for gestures.
  addInMiddle: () => void;
  pickNext: () => void;
  nudge: (steps: Partial<Box>) => void;
  toggleZoom: () => void;
}

export function useMarkEditor(photo: Photo, area: Size | null): MarkEditor {
  const { notify } = useNotices();
  const [editing, edit] = useReducer(
    afterEdit,
    startEditing(photo.marks, photo.needsHiding ? 'hide' : 'circle'),
  );
  const { marks, picked, tool } = editing;
  const pixels = markedSize({ ...photo, marks });
  const stage = pixels && area && { area, pixels, canvas: containIn(pixels, area) };
  const shapes = stage ? shapesOn(stage.canvas, marks) : [];
  const pickedShape = shapes[picked ?? -1];

  const view = useSharedValue(WHOLE_VIEW);
  const [isZoomed, setIsZoomed] = useState(false);
  const noteZoom = (scale: number): void => setIsZoomed(scale > ZOOMED_SCALE);
  const lookAt = (spot: Point, scale = view.get().scale): void => {
    if (stage) view.set(viewWith(spot, middleOf(stage.area), scale, stage));
  };
  // A turn or a new size of the area moves the photo under the zoom, which then goes back to the picked shape.
  const lookAgain = useEffectEvent(() => {
    if (stage)
      lookAt(pickedShape ? middleOf(pickedShape) : onCanvas(middleOf(stage.area), view.get(), stage));
  });
  useEffect(() => lookAgain(), [marks.turns, area]);

  const place = (index: number | null, box: Box): void => {
    if (index === null && shapes.length >= MAX_SHAPES) notify(SHAPE_LIMIT_MESSAGE);
    else if (stage) edit({ type: 'place', index, box, canvas: stage.canvas });
  };

  return {
    ...editing,
    stage,
    shapes,
    view,
    isZoomed,
    edit,
    place,
    noteZoom,
    addInMiddle() {
      if (!stage) return;
      const middle = onCanvas(middleOf(stage.area), view.get(), stage);
      place(null, usualBox(tool, middle, stage.canvas, view.get().scale));
    },
    pickNext() {
      const index = ((picked ?? -1) + 1) % shapes.length;
      const shape = shapes[index];
      if (!shape) return;
      edit({ type: 'pick', index });
      lookAt(middleOf(shape));
    },
    nudge(steps) {
      if (!stage || !pickedShape) return;
      const box = nudged(pickedShape, steps, stage.canvas, view.get().scale);
      place(picked, box);
      lookAt(middleOf(box));
    },
    toggleZoom() {
      if (!stage) return;
      const scale = isZoomed ? 1 : BUTTON_ZOOM;
      lookAt(middleOf(pickedShape ?? stage.canvas), scale);
      noteZoom(scale);
    },
  };
}
