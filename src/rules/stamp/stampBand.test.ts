import fc from 'fast-check';
import { emWidth } from '@/rules/shared/textFit';
import { samplePhoto } from '@test/samples';
import { layoutBand } from './stampBand';
import { positionText, timeText } from './stampText';

const words = fc.string({ unit: fc.constantFrom(...'Wim 1,', 'कि', 'ண்', '😀'), maxLength: 300, size: 'max' });
const side = fc.integer({ min: 200, max: 2048 });

test('the band holds all of any address, and whole coordinates and time, without overlap', () => {
  const facts = fc.record({
    landmark: words,
    address: words,
    mocked: fc.boolean(),
    showMap: fc.boolean(),
    coordFormat: fc.constantFrom('decimal', 'dms'),
  });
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
