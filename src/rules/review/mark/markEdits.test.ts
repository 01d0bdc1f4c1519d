import fc from 'fast-check';
import { layoutMarks, MAX_SHAPES, NO_MARKS, storableMarks } from '@/rules/stamp/marks';
import { onCanvas, viewWith } from './canvasView';
import { afterEdit, shapesOn, startEditing, type Edit } from './markEdits';
import { nudged, usualBox } from './shapeBoxes';
import { draggedBox, gripAt, shapeAt } from './shapeGrip';

const share = fc.double({ min: 0, max: 1, noNaN: true });
const spot = fc.record({ x: share, y: share });
const CANVAS = { width: 300, height: 400 };

test('a drag hides the part of the original that lay under the finger, at any turn, zoom and pan', () => {
  const area = { width: 360, height: 480 };
  const quarter = fc.constantFrom(0, 1, 2, 3);
  fc.assert(
    fc.property(quarter, fc.integer({ min: 1, max: 8 }), spot, spot, spot, (turns, scale, look, a, b) => {
      fc.pre(Math.abs(a.x - b.x) > 0.03 && Math.abs(a.y - b.y) > 0.03);
      const canvas = turns % 2 ? { width: 360, height: 240 } : { width: 320, height: 480 };
      const stage = { area, canvas };
      const view = viewWith(
        { x: look.x * canvas.width, y: look.y * canvas.height },
        { x: 180, y: 240 },
        scale,
        stage,
      );
      // As a screen draws a point of the original: rotated about the middle, enlarged, then shifted.
      const onScreen = ({ x, y }) => {
        const [across, down] = turns % 2 ? [canvas.height, canvas.width] : [canvas.width, canvas.height];
        const [u, v, angle] = [(x - 0.5) * across, (y - 0.5) * down, (turns * Math.PI) / 2];
        return {
          x: 180 + view.x + scale * (u * Math.cos(angle) - v * Math.sin(angle)),
          y: 240 + view.y + scale * (u * Math.sin(angle) + v * Math.cos(angle)),
        };
      };
      const [from, to] = [onScreen(a), onScreen(b)];
      const by = { x: (to.x - from.x) / scale, y: (to.y - from.y) / scale };
      const grip = gripAt(onCanvas(from, view, stage), by, { shapes: [], picked: null, tool: 'hide' }, scale);
      const box = draggedBox(grip, by, canvas);
      const { marks } = afterEdit(startEditing({ turns, shapes: [] }), {
        type: 'place',
        index: null,
        box,
        canvas,
      });
      expect(marks.shapes[0]).toMatchObject({
        x: expect.closeTo(Math.min(a.x, b.x), 6),
        y: expect.closeTo(Math.min(a.y, b.y), 6),
        width: expect.closeTo(Math.abs(a.x - b.x), 6),
        height: expect.closeTo(Math.abs(a.y - b.y), 6),
      });
    }),
    { seed: 1 },
  );
});

test('whatever is done, even off the photo, the marks can be stored as shown, and Undo leads back to none', () => {
  const anywhere = fc.record({
    x: fc.integer({ min: -200, max: 600 }),
    y: fc.integer({ min: -200, max: 600 }),
  });
  const kind = fc.constantFrom('tap', 'tap', 'drag', 'drag', 'nudge', 'remove', 'rotate', 'undo');
  fc.assert(
    fc.property(fc.array(fc.tuple(kind, anywhere, anywhere), { maxLength: 60, size: 'max' }), (steps) => {
      let editing = startEditing(NO_MARKS);
      for (const [step, at, to] of steps) {
        const canvas = editing.marks.turns % 2 ? { width: 300, height: 225 } : CANVAS;
        const shapes = shapesOn(canvas, editing.marks);
        const by = { x: to.x - at.x, y: to.y - at.y };
        const [grip, { picked }] = [gripAt(at, by, { ...editing, shapes }, 1), editing];
        const place = (index, box): Edit => ({ type: 'place', index, box, canvas });
        if (step === 'tap') editing = afterEdit(editing, place(null, usualBox('hide', at, canvas, 1)));
        else if (step === 'drag')
          editing = afterEdit(editing, place(grip.index, draggedBox(grip, by, canvas)));
        else if (step !== 'nudge') editing = afterEdit(editing, { type: step });
        else if (picked !== null)
          editing = afterEdit(
            editing,
            place(picked, nudged(shapes[picked], { ...at, width: by.x, height: by.y }, canvas, 1)),
          );

        expect(editing.marks.shapes.length).toBeLessThanOrEqual(MAX_SHAPES);
        storableMarks(editing.marks).shapes.forEach(({ width, height }, index) => {
          const shown = editing.marks.shapes[index];
          expect(Math.abs(width - shown.width) + Math.abs(height - shown.height)).toBeLessThan(1e-9);
          expect(Math.min(width, height)).toBeGreaterThan(0.011);
        });
      }
      while (editing.earlier.length > 0) editing = afterEdit(editing, { type: 'undo' });
      expect(editing).toMatchObject({ marks: NO_MARKS, picked: null });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a box can be put inside a circle, and the smaller of two shapes is the one picked', () => {
  const circle = { kind: 'circle', x: 50, y: 50, width: 200, height: 200 } as const;
  const box = { kind: 'hide', x: 100, y: 100, width: 40, height: 10 } as const;
  const found = (tool, x, y) => shapeAt({ x, y }, { shapes: [box, circle], picked: null, tool }, 1);
  expect([found('hide', 150, 180), found('hide', 248, 150), found('circle', 150, 180)]).toEqual([null, 1, 1]);
  expect([found('hide', 120, 105), found('circle', 120, 105), found('circle', 10, 10)]).toEqual([0, 0, null]);
});

test('a small picked shape is moved by its middle, and resized from near a corner', () => {
  const box = { kind: 'hide', x: 100, y: 100, width: 30, height: 10 } as const;
  const dragged = (x, y, by = { x: 20, y: 20 }) =>
    draggedBox(gripAt({ x, y }, by, { shapes: [box], picked: 0, tool: 'hide' }, 1), by, CANVAS);
  expect(dragged(116, 104)).toEqual({ x: 120, y: 120, width: 30, height: 10 });
  expect(dragged(116, 112, { x: 20, y: 0 })).toEqual({ x: 120, y: 100, width: 30, height: 10 });
  expect(dragged(140, 120)).toEqual({ x: 100, y: 100, width: 50, height: 30 });
  expect(dragged(133, 115, { x: -10, y: 0 })).toEqual({ x: 100, y: 100, width: 20, height: 10 });
});

test("a circle's line leaves its middle clear, however it is drawn, tapped or shrunk", () => {
  const point = spot.map(({ x, y }) => ({ x: x * CANVAS.width, y: y * CANVAS.height }));
  fc.assert(
    fc.property(point, point, fc.integer({ min: 1, max: 8 }), (from, to, scale) => {
      const by = { x: to.x - from.x, y: to.y - from.y };
      const drawn = draggedBox(
        gripAt(from, by, { shapes: [], picked: null, tool: 'circle' }, scale),
        by,
        CANVAS,
      );
      const shrunk = nudged({ kind: 'circle', ...drawn }, { width: -400, height: -400 }, CANVAS, scale);
      for (const box of [drawn, shrunk, usualBox('circle', from, CANVAS, scale)]) {
        const [ring] = layoutMarks({ turns: 0, shapes: [{ kind: 'circle', ...box }] }, CANVAS) as any[];
        expect(Math.min(ring.width, ring.height)).toBeGreaterThan(4 * ring.strokeWidth);
      }
    }),
    { seed: 1 },
  );
});
