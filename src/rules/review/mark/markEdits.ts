import isEqual from 'lodash/isEqual';
import { MAX_SHAPES, turnedBox } from '@/rules/stamp/marks';
import type { Box, Size } from '@/types/geometry.types';
import type { Marks, MarkShape, Turns } from '@/types/marks.types';

export interface Editing {
  marks: Marks;
  /** What Undo returns to, the latest last. */
  earlier: Marks[];
  picked: number | null;
  tool: MarkShape['kind'];
}

export type Edit =
  | { type: 'choose'; tool: MarkShape['kind'] }
  | { type: 'pick'; index: number | null }
  /** Without an `index`, a new shape of the tool's kind. `box` is in the pixels of `canvas`, the turned photo. */
  | { type: 'place'; index: number | null; box: Box; canvas: Size }
  | { type: 'remove' | 'rotate' | 'undo' };

export const startEditing = (marks: Marks, tool: Editing['tool'] = 'circle'): Editing => ({
  marks,
  earlier: [],
  picked: null,
  tool,
});

const scaled = ({ x, y, width, height }: Box, across: number, down: number): Box => ({
  x: x * across,
  y: y * down,
  width: width * across,
  height: height * down,
});

/** The shapes where they show on the turned photo. */
export function shapesOn(canvas: Size, { shapes, turns }: Marks): MarkShape[] {
  return shapes.map((shape) => ({
    ...shape,
    ...scaled(turnedBox(shape, turns), canvas.width, canvas.height),
  }));
}

function changed(editing: Editing, changes: Partial<Marks>, picked: number | null): Editing {
  const marks = { ...editing.marks, ...changes };
  const earlier = isEqual(marks, editing.marks) ? editing.earlier : [...editing.earlier, editing.marks];
  return { ...editing, marks, earlier, picked };
}

function placed(editing: Editing, index: number | null, box: Box, canvas: Size): Editing {
  const { shapes, turns } = editing.marks;
  const stored = turnedBox(scaled(box, 1 / canvas.width, 1 / canvas.height), 4 - turns);
  if (index !== null) {
    const moved = shapes.map((shape, at) => (at === index ? { ...shape, ...stored } : shape));
    return changed(editing, { shapes: moved }, index);
  }
  if (shapes.length >= MAX_SHAPES) return editing;
  return changed(editing, { shapes: [...shapes, { kind: editing.tool, ...stored }] }, shapes.length);
}

export function afterEdit(editing: Editing, edit: Edit): Editing {
  const { marks, earlier, picked } = editing;
  switch (edit.type) {
    case 'choose':
      return { ...editing, tool: edit.tool, picked: null };
    case 'pick':
      return { ...editing, picked: edit.index };
    case 'place':
      return placed(editing, edit.index, edit.box, edit.canvas);
    case 'remove':
      return changed(editing, { shapes: marks.shapes.filter((_, index) => index !== picked) }, null);
    case 'rotate':
      return changed(editing, { turns: ((marks.turns + 1) % 4) as Turns }, picked);
    case 'undo': {
      const before = earlier.at(-1) ?? marks;
      const isSameShape = before.shapes.length === marks.shapes.length;
      return {
        ...editing,
        marks: before,
        earlier: earlier.slice(0, -1),
        picked: isSameShape ? picked : null,
      };
    }
  }
}
