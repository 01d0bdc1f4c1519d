import exifr from 'exifr';
import fc from 'fast-check';
import { cutOff, jpegOf } from '@test/phone/picture';
import { FACTS, NO_POSITION } from '@test/samples';
import { withExif } from './exif';
import { sourceOf, wholeJpegSize } from './jpeg';

const SIZE = { width: 640, height: 480 };
const JPEG = jpegOf({ name: 'scene', ...SIZE });
const angle = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);

test('any position reads back, and replaces what was there', async () => {
  const property = fc.asyncProperty(
    angle(90),
    angle(180),
    fc.integer({ min: -400, max: 8000 }),
    async (lat, lon, altitudeM) => {
      const tagged = withExif(
        withExif(JPEG, FACTS, SIZE),
        { ...FACTS, lat, lon, altitudeM, tzOffset: '-09:30' },
        SIZE,
      );
      expect(await exifr.parse(tagged, { reviveValues: false })).toMatchObject({
        latitude: expect.closeTo(lat, 7),
        longitude: expect.closeTo(lon, 7),
        GPSAltitude: Math.abs(altitudeM),
        DateTimeOriginal: '2027:01:05 19:42:07',
        OffsetTimeOriginal: '-09:30',
      });
      expect(tagged).toHaveLength(withExif(JPEG, FACTS, SIZE).length);
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('a photo without location has no GPS block', async () => {
  const tags = await exifr.parse(withExif(JPEG, { ...FACTS, ...NO_POSITION }, SIZE));
  expect(Object.keys(tags).filter((tag) => /GPS|DateTime/.test(tag))).toEqual(['DateTimeOriginal']);
});

test('a JPEG is whole with any trailer, and never when cut off', async () => {
  for (const trailer of [0, 4094, 4095, 4096, 300_000]) {
    expect(await wholeJpegSize(sourceOf(Buffer.concat([JPEG, Buffer.alloc(trailer)])))).toEqual(SIZE);
  }
  for (let length = 0; length < JPEG.length; length += 1) {
    expect(await wholeJpegSize(sourceOf(JPEG.slice(0, length)))).toBeNull();
  }
  // An embedded thumbnail has an end marker of its own.
  const thumbnail = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
  expect(
    await wholeJpegSize(sourceOf(Uint8Array.of(0xff, 0xd8, ...thumbnail, ...cutOff(JPEG).slice(2)))),
  ).toBeNull();
});
