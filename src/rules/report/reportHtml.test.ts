import fc from 'fast-check';
import partition from 'lodash/partition';
import { emWidth } from '@/rules/shared/textFit';
import type { Photo } from '@/types/photo.types';
import type { Visit } from '@/types/visit.types';
import { NO_POSITION, samplePhoto, sampleVisit } from '@test/samples';
import { BODY, SHEET, type Sheet } from './page';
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
const textOf = (marks: Sheet) => marks.flatMap((mark) => (mark.kind === 'text' ? mark.text : [])).join('\n');

test('for any content, all text is there, nothing overlaps or leaves its page, and photos keep their shape', () => {
  const property = fc.property(
    text(1000, '\n'),
    text(60),
    text(80),
    fc.array(photo, { minLength: 1, maxLength: 6 }),
    (remarks, signerName, borrower, shots) => {
      const sheets = reportSheets({
        visit: sampleVisit({
          remarks,
          signerName,
          isSignerTyped: true,
          borrower,
          loanAccountNo: 'W'.repeat(40),
        }),
        photos: shots.map(({ width, height, ...changes }, index) => ({
          photo: samplePhoto({ ...changes, slot: index + 1, accuracyM: 80, clockErrorMs: 4e6 }),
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
        const [body, foot] = partition(lines, ({ y }) => y < BODY.y + BODY.height);
        expect(squeezed(textOf(foot))).toBe(
          squeezed(`${borrower}Account${'W'.repeat(40)}·Branch01234·06Jan2027`),
        );
        return body.map((line) => line.text).filter((line) => line !== 'Remarks (continued)');
      });
      for (const value of [
        remarks,
        signerName,
        ...shots.flatMap(({ caption, address }) => [caption, address]),
      ]) {
        expect(squeezed(printed.join(''))).toContain(squeezed(value));
      }
      expect(textOf(sheets[0])).toContain('Flagged photos');
      const shapes = sheets.flat().filter((mark) => mark.kind === 'photo');
      expect(shapes.map(({ width, height }) => width / height)).toEqual(
        shots.map(({ width, height }) => expect.closeTo(width / height, 5)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});

function sheetsOf(shots: Partial<Photo>[], visit: Partial<Visit> = {}) {
  const photos = shots.map((changes, index) => {
    const photo = samplePhoto({ id: `${index}`, lineageId: `${index}`, slot: index + 1, ...changes });
    return { photo, source: '', width: photo.width!, height: photo.height! };
  });
  const generated = { at: '2027-01-06T05:12:07.000Z', tzOffset: '+05:30' };
  return reportSheets({ visit: sampleVisit(visit), photos, signature: 'M0 0', generated });
}

test('page 1 takes the site from a photo that is not in doubt, and the doubts are printed', () => {
  const elsewhere = {
    lat: 18.6706,
    accuracyM: 3,
    address: 'Elsewhere',
    capturedAt: '2027-01-03T05:00:00.000Z',
  };
  const [first, second, third] = sheetsOf([
    elsewhere,
    { address: null, brightness: 2 },
    { brightness: 90, sharpness: 0 },
    { accuracyM: 300, address: 'Roughly here' },
  ]).map(textOf);
  expect(first).toContain(
    'Site address\n1 Main Rd, Pune 411001\nSite coordinates\n18.520400° N, 73.856700° E ±8 m',
  );
  expect(first).toContain('Flagged photos\n2 (photos 1, 4)');
  expect(second).toContain('Flagged: 16.7 km from others\nFlagged: Taken another day');
  expect(first + second + third).not.toMatch(/dark|blur/i);
});

test('a photo without location says so once, with its tie to the site and its clock', () => {
  const indoors = { ...NO_POSITION, address: null, landmark: null, capturedAt: '2027-01-06T05:13:02.000Z' };
  const [, page] = sheetsOf([{ clockErrorMs: -3 * 86_400_000 }, indoors]).map(textOf);
  expect(page.match(/location|not available/gi)).toEqual(['location']);
  expect(page).toMatch(/clock was 3 days\s+behind.*55 s after photo 1/s);
});

test('a landscape photo takes the whole width, and two take as much as one page allows', () => {
  const wide = { width: 2048, height: 1536 };
  const widthsOf = (shots: Partial<Photo>[]) =>
    sheetsOf(shots).flatMap((marks) => marks.flatMap((mark) => (mark.kind === 'photo' ? mark.width : [])));
  expect(widthsOf([wide])[0]).toBeCloseTo(BODY.width);
  expect(widthsOf([{}, wide])[1]).toBeCloseTo(BODY.width);
  expect(widthsOf([wide, wide, {}])[0]).toBeGreaterThan(0.85 * BODY.width);
});

test('what format 1 stored prints without the invisible characters that reorder or part its digits', () => {
  const stored = '12\u202e345678\u202c9\u00ad0';
  const printed = sheetsOf([{ caption: stored }], { loanAccountNo: stored, remarks: stored }).map(textOf);
  expect(printed.map((page) => page.match(/1234567890/g)?.length)).toEqual([3, 2]);
});
