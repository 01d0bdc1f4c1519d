import fc from 'fast-check';
import { cellAt, layoutGrid } from './gridLayout';

const PORTRAIT = { width: 3, height: 3.1 };
const LANDSCAPE = { width: 4, height: 2.3 };

test('the cells never overlap, and reach every edge of an area that has room for them', () => {
  const pictures = fc.array(fc.constantFrom(PORTRAIT, LANDSCAPE, { width: 7, height: 2.3 }), {
    maxLength: 6,
  });
  const area = fc.record({
    width: fc.integer({ min: 290, max: 1200 }),
    height: fc.integer({ min: 330, max: 1200 }),
  });
  fc.assert(
    fc.property(pictures, area, (shapes, room) => {
      const { tiles, add } = layoutGrid(shapes, shapes.length < 6, room);
      const cells = add ? [...tiles, add] : tiles;
      expect(cells).toHaveLength(Math.min(6, shapes.length + 1));
      expect(Math.max(...cells.map(({ x, width }) => x + width))).toBeCloseTo(room.width);
      expect(Math.max(...cells.map(({ y, height }) => y + height))).toBeCloseTo(room.height);
      cells.forEach(({ x, y, width, height }, index) => {
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
        for (const corner of [
          { x, y },
          { x: x + width, y: y + height },
        ])
          expect(cellAt(cells, corner)).toBe(index);
      });
    }),
    { seed: 1 },
  );
});

test('an area too low for readable tiles scrolls, and sooner with large text', () => {
  const six = Array(6).fill(PORTRAIT);
  expect(layoutGrid(six, false, { width: 336, height: 200 }).height).toBe(304);
  expect(layoutGrid(six, false, { width: 336, height: 400 }, 1.5).height).toBe(448);
});
