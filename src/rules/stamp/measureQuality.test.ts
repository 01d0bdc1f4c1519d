import fc from 'fast-check';
import sharp from 'sharp';
import { measureQuality } from './measureQuality';
import { qualityOf } from './quality';

beforeEach(() => jest.useRealTimers());

const [WIDTH, HEIGHT] = [600, 800];
const RAW = { raw: { width: WIDTH, height: HEIGHT, channels: 1 } } as const;

const grey = (image: sharp.Sharp) => image.toColourspace('b-w').raw().toBuffer();

/** Overlapping discs, which have the edges and the range of sizes of a real scene. */
function clutter(seed: number) {
  const disc = fc.tuple(fc.nat(WIDTH), fc.nat(HEIGHT), fc.integer({ min: 6, max: 30 }), fc.nat(170));
  const discs = fc
    .sample(fc.noBias(disc), { seed, numRuns: 900 })
    .map(
      ([x, y, r, level]) => `<circle cx="${x}" cy="${y}" r="${r}" fill="rgb(${Array(3).fill(50 + level)})"/>`,
    );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="#888"/>${discs.join('')}</svg>`;
  return grey(sharp(Buffer.from(svg)).removeAlpha());
}

const shots = fc.record({
  seed: fc.nat(),
  kernel: fc.constantFrom('linear', 'cubic', 'lanczos3'),
  sigma: fc.integer({ min: 3, max: 8 }),
  gain: fc.integer({ min: 2, max: 12 }).map((percent) => percent / 100),
  left: fc.nat(WIDTH / 2),
  top: fc.nat(HEIGHT / 2),
});

test.each([
  ['sharp', 'sharp', null],
  ['blurred', 'blurred', 'blurred'],
  ['unlit', 'unlit', 'dark'],
  ['sharp', 'blurred', null],
  ['sharp', 'unlit', null],
  ['blurred', 'unlit', 'dark'],
  ['glaring', 'unlit', 'dark'],
])('a %s quarter in a frame that is %s gets the verdict %s', async (subject, ground, verdict) => {
  const property = fc.asyncProperty(shots, async ({ seed, kernel, sigma, gain, left, top }) => {
    const scene = await clutter(seed);
    const looks = {
      sharp: scene,
      blurred: await grey(sharp(scene, RAW).blur(sigma)),
      unlit: scene.map((level) => level * gain),
      glaring: scene.map((level) => Math.min(255, 2.5 * level)),
    };
    const photo = Buffer.from(looks[ground]);
    for (let y = top; y < top + HEIGHT / 2; y += 1) {
      const start = y * WIDTH + left;
      photo.set(looks[subject].subarray(start, start + WIDTH / 2), start);
    }
    const values = await grey(sharp(photo, RAW).resize(300, 400, { kernel }));
    expect(qualityOf(measureQuality({ width: 300, height: 400, values }))).toBe(verdict);
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test('a perfect edge is sharp wherever it lies', () => {
  const side = fc.integer({ min: 30, max: 60 });
  const property = fc.property(side, side, fc.nat(60), fc.boolean(), (width, height, at, isUpright) => {
    const values = new Uint8Array(width * height).map((_, i) =>
      (isUpright ? i % width : Math.floor(i / width)) < at ? 60 : 200,
    );
    expect(qualityOf(measureQuality({ width, height, values }))).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a picture of one pixel can be measured', () => {
  expect(measureQuality({ width: 1, height: 1, values: Uint8Array.of(99) })).toEqual({
    brightness: 99,
    sharpness: null,
  });
});
