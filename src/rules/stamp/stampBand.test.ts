import fc from 'fast-check';
import { emWidth } from '@/rules/shared/textFit';
import type { BandText } from '@/types/stamp.types';
import { samplePhoto } from '@test/samples';
import { slabAdvances } from '@test/slabAdvances';
import { layoutBand } from './stampBand';
import { positionText, timeText } from './stampText';

const ADVANCES = { regular: slabAdvances('400Regular'), bold: slabAdvances('700Bold') };

/** Without the kerning that would narrow it. */
function drawnWidth({ text, fontSize, bold }: BandText): number {
  const advances = bold ? ADVANCES.bold : ADVANCES.regular;
  return [...text].reduce((sum, character) => sum + advances[character] * fontSize, 0);
}

const side = fc.integer({ min: 200, max: 2048 });
const shutterChoices = {
  mocked: fc.boolean(),
  showMap: fc.boolean(),
  coordFormat: fc.constantFrom('decimal', 'dms'),
  clockErrorMs: fc.constantFrom(null, 3e8),
  timeError: fc.constantFrom(null, { errorMs: -1e8, isSure: true }, { errorMs: 1e8, isSure: false }),
  accuracyM: fc.constantFrom(8, 4_800, null),
};

test('the band holds all of any address, and whole coordinates and time, without overlap', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'Wim 1,', 'कि', 'ண்', '😀'),
    maxLength: 300,
    size: 'max',
  });
  const facts = fc.record({ ...shutterChoices, landmark: words, address: words });
  const property = fc.property(facts, side, side, (changes, width, height) => {
    const photo = samplePhoto(changes);
    const band = layoutBand(photo, { width, height });
    const lines = band.texts.filter(({ align }) => align === 'left');
    const texts = lines.map(({ text }) => text);
    expect(band.height / height).toBeCloseTo(0.22, 2);
    expect(texts.slice(-2)).toEqual([positionText(photo), timeText(photo)]);
    expect(texts.join('').replace(/ /g, '')).toContain(
      (changes.landmark + changes.address).replace(/ /g, ''),
    );
    expect(band.texts.length - lines.length).toBe(Number(changes.showMap));
    const isInside = lines.every(
      (line, index) =>
        line.x + emWidth(line.text) * line.fontSize <= width &&
        line.y >= 0 &&
        line.y + line.height <= (lines[index + 1]?.y ?? band.height) + 1e-6,
    );
    expect(isInside).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

const overflowing = (changes: object, width = 1536, height = 2048) =>
  layoutBand(samplePhoto(changes), { width, height })
    .texts.filter((line) => !(drawnWidth(line) <= line.width) || line.x + line.width > width)
    .map(({ text }) => text);

test('in Roboto Slab, every line fits its box', () => {
  const words = fc.string({ unit: 'grapheme-ascii', maxLength: 200, size: 'max' });
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const place = fc.oneof(
    fc.record({ lat: degrees(90), lon: degrees(180) }),
    fc.constant({ lat: null, lon: null }),
  );
  const facts = fc.record({ ...shutterChoices, landmark: words, address: words });
  const property = fc.property(facts, place, side, side, (changes, point, width, height) => {
    expect(overflowing({ ...changes, ...point }, width, height)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test('so does a line of any one ASCII character', () => {
  const characters = Object.keys(ADVANCES.regular).filter((character) => /[!-~]/.test(character));
  const isTooWide = (text: string) => overflowing({ landmark: text, address: text }).length > 0;
  expect(characters.filter((character) => isTooWide(character.repeat(120)))).toEqual([]);
});
