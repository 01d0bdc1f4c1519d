import fc from 'fast-check';
import sharp from 'sharp';
import { boxProbes, PROBE_EDGE_PX, showsBox } from '@/rules/stamp/boxProof';
import { layoutMarks } from '@/rules/stamp/marks';
import { layoutBand } from '@/rules/stamp/stampBand';
import { PROOF_EDGE_PX, stampDefect, withBoxes } from '@/rules/stamp/stampDefect';
import { lumaOfJpeg } from '@/services/stamp/jpegLuma';
import type { Box, Size } from '@/types/geometry.types';
import type { Marks } from '@/types/marks.types';
import { shrinkToEdge } from '@/utils/size';
import { samplePhoto } from './samples';

// The phone's check of its boxes, on real JPEGs and the real jpeg-js. sharp does the stage's and the manipulator's part.

jest.unmock('jpeg-js');
beforeEach(() => jest.useRealTimers());

const rect = ({ x, y, width, height }: Box, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

/** Rows of digits, which are the worst neighbours that a box's edge can have. */
function page({ width, height }: Size, paper: string, ink: string) {
  const digits = Array.from(
    { length: Math.ceil(height / 30) },
    (_, row) =>
      `<text y="${row * 30 + 24}" font-size="26" fill="${ink}">${'4821 7730 1956 '.repeat(9)}</text>`,
  );
  return rect({ x: 0, y: 0, width, height }, paper) + digits.join('');
}

function band(size: Size, marks: Marks) {
  const { height, shapes, texts } = layoutBand(samplePhoto({ marks }), size);
  const boxes = shapes.map((shape) => (shape.kind === 'box' ? rect(shape, shape.color) : ''));
  const lines = texts.map(
    ({ text, x, y, fontSize, color, bold }) =>
      `<text x="${x}" y="${y + fontSize}" font-size="${fontSize}" font-weight="${bold ? 700 : 400}" fill="${color}">${text}</text>`,
  );
  return `<g transform="translate(0 ${size.height - height})">${boxes.join('')}${lines.join('')}</g>`;
}

const boxesOf = (size: Size, marks: Marks) =>
  layoutMarks(marks, size)
    .map((box) => rect(box, box.color))
    .join('');

const capture = ({ width, height }: Size, drawing: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`,
    ),
  )
    .jpeg({ quality: 85 })
    .toBuffer();

async function pixelsOf(jpeg: Buffer, { x: left, y: top, width, height }: Box, edge: number) {
  const part = sharp(jpeg).extract({ left, top, width, height });
  const small = part.resize({ ...shrinkToEdge({ width, height }, edge), fit: 'fill', kernel: 'linear' });
  return lumaOfJpeg(await small.jpeg({ quality: 95 }).toBuffer());
}

test('boxes that were drawn pass, and each that was not fails, above the band or under it', async () => {
  const share = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 1000);
  const side = fc.oneof(share(10, 50), share(50, 300));
  const box = fc.record({
    kind: fc.constant('hide' as const),
    x: share(0, 700),
    y: share(0, 1000),
    width: side,
    height: side,
  });
  const shapes = fc.array(
    box.map((one) => ({ ...one, y: one.y * (1 - one.height) })),
    { minLength: 12, maxLength: 12 },
  );
  const sizes = fc.constantFrom(
    { width: 1536, height: 2048 },
    { width: 1600, height: 1200 },
    { width: 640, height: 480 },
  );
  const looks = fc.constantFrom(['#fff', '#000'], ['#777', '#fff'], ['#A63D2F', '#eee']);
  let underBand = 0;
  const property = fc.asyncProperty(shapes, sizes, looks, async (shapes, size, [paper, ink]) => {
    const marks: Marks = { turns: 0, shapes };
    const probes = boxProbes(layoutMarks(marks, size), layoutBand(samplePhoto({ marks }), size), size);
    underBand += probes.filter(({ isUnderBand }) => isUnderBand).length;
    for (const isDrawn of [true, false]) {
      const jpeg = await capture(
        size,
        page(size, paper, ink) + (isDrawn ? boxesOf(size, marks) : '') + band(size, marks),
      );
      for (const probe of probes) {
        expect([probe, showsBox(probe, await pixelsOf(jpeg, probe, PROBE_EDGE_PX))]).toEqual([
          probe,
          isDrawn,
        ]);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: Number(process.env.RUNS ?? 10), endOnFailure: true });
  expect(underBand).toBeGreaterThan(5);
});

test('a box over the whole photo is not taken for a blank capture', async () => {
  const size = { width: 900, height: 1200 };
  const marks: Marks = { turns: 0, shapes: [{ kind: 'hide', x: 0, y: 0, width: 1, height: 1 }] };
  const proofOf = async (over: string) =>
    pixelsOf(await capture(size, page(size, '#fff', '#000') + over), { x: 0, y: 0, ...size }, PROOF_EDGE_PX);
  const expected = withBoxes(await proofOf(''), marks);
  expect(stampDefect(expected, await proofOf(boxesOf(size, marks) + band(size, marks)))).toBeNull();
  expect(stampDefect(expected, await proofOf(boxesOf(size, marks)))).toMatch('without its band');
});
