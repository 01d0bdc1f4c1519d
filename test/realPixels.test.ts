import sharp, { type KernelEnum } from 'sharp';
import { measureQuality, sampleSteps } from '@/rules/stamp/measureQuality';
import { qualityOf } from '@/rules/stamp/quality';
import { layoutBand } from '@/rules/stamp/stampBand';
import { PROOF_EDGE_PX, stampDefect } from '@/rules/stamp/stampDefect';
import { lumaOfJpeg, lumaOfStrips, stripsOf } from '@/services/stamp/jpegLuma';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/photo.types';
import { shrinkSteps } from '@/utils/size';
import { BLURRED_SCENES, DARK_SCENES, SHARP_SCENES } from '../e2e/support/qualityScenes';
import { samplePhoto } from './samples';

// The phone's way to pixels, on real JPEGs and the real jpeg-js. sharp does the manipulator's part.

jest.unmock('jpeg-js');
beforeEach(() => jest.useRealTimers());

async function shrunk(image: Buffer, stepsOf: (size: Size) => Size[], kernel: keyof KernelEnum = 'linear') {
  const size = await sharp(image).metadata();
  const { width, height } = stepsOf(size).at(-1) ?? size;
  return { width, height, image: sharp(image).resize(width, height, { fit: 'fill', kernel }) };
}

async function verdictOn(image: Buffer, kernel: keyof KernelEnum) {
  const small = await shrunk(image, sampleSteps, kernel);
  const strips = stripsOf(small).map(({ x: left, y: top, width, height }) =>
    small.image.clone().extract({ left, top, width, height }).jpeg({ quality: 95 }).toBuffer(),
  );
  return qualityOf(measureQuality(await lumaOfStrips(await Promise.all(strips))));
}

describe.each([
  [null, SHARP_SCENES],
  ['blurred', BLURRED_SCENES],
  ['dark', DARK_SCENES],
])('the verdict is %s', (verdict, scenes) => {
  test.each(Object.keys(scenes))('for %s', async (name) => {
    const image = await scenes[name]();
    expect([await verdictOn(image, 'linear'), await verdictOn(image, 'lanczos3')]).toEqual([
      verdict,
      verdict,
    ]);
  });
});

describe('examining a stamp', () => {
  async function proofOf(image: Buffer) {
    const tiny = await shrunk(image, (size) => shrinkSteps(size, PROOF_EDGE_PX));
    return lumaOfJpeg(await tiny.image.jpeg({ quality: 95 }).toBuffer());
  }

  async function drawn(photo: Buffer, svgOf: (size: Size) => string) {
    const { width, height } = await sharp(photo).metadata();
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svgOf({ width, height })}</svg>`;
    return proofOf(
      await sharp(photo)
        .composite([{ input: Buffer.from(svg) }])
        .jpeg({ quality: 85 })
        .toBuffer(),
    );
  }

  // The faintest band there is: two short lines, and no map.
  const BARE: Partial<Photo> = { lat: null, lon: null, landmark: null, address: null };
  function band(size: Size) {
    const { height, shapes, texts } = layoutBand(samplePhoto(BARE), size);
    const lines = texts.map(
      ({ text, x, y, fontSize, color }) =>
        `<text x="${x}" y="${y + fontSize}" font-size="${fontSize}" fill="${color}">${text}</text>`,
    );
    return `<g transform="translate(0 ${size.height - height})"><rect width="100%" height="${height}" fill="${shapes[0].color}"/>${lines.join('')}</g>`;
  }

  const SCENES = { ...SHARP_SCENES, ...DARK_SCENES };
  test.each(['site', 'low resolution', 'flat navy', 'wall', 'document', 'night', 'covered lens'])(
    'passes a sound stamp of %s, and not one without its band',
    async (name) => {
      const photo = await SCENES[name]();
      const proof = await proofOf(photo);
      expect(stampDefect(proof, await drawn(photo, band))).toBeNull();
      expect(stampDefect(proof, await drawn(photo, () => ''))).toMatch('without its band');
    },
  );

  test.each([
    ['site', '<rect width="100%" height="100%" fill="#fff"/>'],
    ['flat colour', '<rect width="100%" height="100%"/>'],
    ['document', '<rect y="45%" width="100%" height="55%" fill="#808080"/>'],
  ])('finds %s gone blank under its band', async (name, cover) => {
    const photo = await SCENES[name]();
    expect(stampDefect(await proofOf(photo), await drawn(photo, (size) => cover + band(size)))).toMatch(
      'blank',
    );
  });
});
