import fc from 'fast-check';
import { emWidth } from '@/rules/shared/textFit';
import { sampleVisit } from '@test/samples';
import { BODY } from './page';
import { pairSheets } from './pairSheets';

const taken = { at: '2027-01-06T05:12:07.000Z', tzOffset: '+05:30' };
const edge = fc.integer({ min: 200, max: 800 });
const side = fc.record({
  title: fc.constant('Now, photo 6'),
  taken: fc.constant(taken),
  caption: fc.string({ unit: fc.constantFrom(...'WMa <&', 'ண'), maxLength: 200, size: 'max' }),
  notes: fc.subarray(['Circled by the inspector', 'Part hidden by the inspector']),
  flags: fc.subarray(['Mocked location', '16.7 km from others', 'Taken another day']),
  picture: fc.option(fc.record({ width: edge, height: edge, source: fc.constant('') })),
});

const boxOf = (drawing) =>
  drawing.kind === 'text'
    ? {
        x: drawing.x,
        y: drawing.y - drawing.size,
        width: emWidth(drawing.text) * drawing.size,
        height: drawing.size * 1.25,
      }
    : drawing;
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('for any shapes and captions, three pairs go to a page, uncropped, with every word and nothing overlapping', () => {
  const property = fc.property(
    fc.array(fc.record({ earlier: side, now: side }), { minLength: 1, maxLength: 6 }),
    (pairs) => {
      const history = { check: { outcome: 'deleted' }, isOutsideSignature: false, pairs };
      const sheets = pairSheets({
        visit: sampleVisit(),
        photos: [],
        signature: 'M0 0',
        generated: taken,
        history,
      });
      expect(sheets).toHaveLength(Math.ceil(pairs.length / 3));
      for (const sheet of sheets) {
        const boxes = sheet.filter(({ kind }) => kind !== 'ink').map(boxOf);
        const isOutside = (box) =>
          box.x + box.width > BODY.x + BODY.width + 1 || box.y + box.height > BODY.y + BODY.height + 1;
        expect(boxes.filter((a) => isOutside(a) || boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
      }
      const sides = pairs.flatMap(({ earlier, now }) => [earlier, now]);
      const words = sheets
        .flat()
        .map(({ text = '' }) => text)
        .join('')
        .replace(/ /g, '');
      for (const { caption } of sides) expect(words).toContain(caption.replace(/ /g, ''));
      expect(
        sheets.flat().flatMap(({ kind, width, height }) => (kind === 'photo' ? width / height : [])),
      ).toEqual(
        sides.flatMap(({ picture }) => (picture ? [expect.closeTo(picture.width / picture.height, 5)] : [])),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
