import fc from 'fast-check';
import { emWidth } from '@/rules/shared/textFit';
import { samplePhoto, sampleVisit } from '@test/samples';
import { BODY, SHEET } from './page';
import { reportSheets } from './reportHtml';

const text = (maxLength: number, ...extra: string[]) =>
  fc.string({ unit: fc.constantFrom(...'WMa <&', 'ண', 'क', ...extra), maxLength, size: 'max' });
const side = fc.integer({ min: 300, max: 2048 });
const photo = fc.record({
  width: side,
  height: side,
  caption: text(200),
  address: text(300),
  mocked: fc.boolean(),
});
const squeezed = (value: string) => value.replace(/\s/g, '');

test('for any content, all text is there, nothing overlaps or leaves its page, and photos keep their shape', () => {
  const property = fc.property(
    text(1000, '\n'),
    text(60),
    fc.array(photo, { minLength: 1, maxLength: 6 }),
    (remarks, signerName, shots) => {
      const sheets = reportSheets({
        visit: sampleVisit({ remarks, signerName }),
        photos: shots.map(({ width, height, ...changes }, index) => ({
          photo: samplePhoto({ ...changes, slot: index + 1, accuracyM: 80 }),
          source: '',
          width,
          height,
        })),
        signature: 'M0 0',
        generated: { at: '2027-01-06T05:12:07.000Z', tzOffset: '+05:30' },
      });
      const printed = sheets.flatMap((marks, index) => {
        const lines = marks.filter((mark) => mark.kind === 'text');
        const boxes = [
          ...marks.filter((mark) => mark.kind === 'photo'),
          ...lines.map(({ x, y, size, text }) => ({
            x,
            y: y - size,
            width: emWidth(text) * size,
            height: size * 1.25,
          })),
        ];
        const faults = boxes.filter(
          (a) =>
            a.x + a.width > BODY.x + BODY.width + 1 ||
            a.y + a.height > SHEET.height ||
            boxes.some(
              (b) =>
                a !== b &&
                a.x < b.x + b.width &&
                b.x < a.x + a.width &&
                a.y < b.y + b.height &&
                b.y < a.y + a.height,
            ),
        );
        expect([faults, lines.pop()?.text, lines.length > 0]).toEqual([
          [],
          `${index + 1} of ${sheets.length}`,
          true,
        ]);
        return lines.map((line) => line.text).filter((line) => line !== 'Remarks (continued)');
      });
      for (const value of [
        remarks,
        signerName,
        ...shots.flatMap(({ caption, address }) => [caption, address]),
      ]) {
        expect(squeezed(printed.join(''))).toContain(squeezed(value));
      }
      const shapes = sheets.flat().filter((mark) => mark.kind === 'photo');
      expect(shapes.map(({ width, height }) => width / height)).toEqual(
        shots.map(({ width, height }) => expect.closeTo(width / height, 5)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});
