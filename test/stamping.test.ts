import exifr from 'exifr';
import { File } from 'expo-file-system';
import countBy from 'lodash/countBy';
import sum from 'lodash/sum';
import { PixelRatio } from 'react-native';
import { patchPhoto } from '@/rules/review/slots';
import { cleanImageOf, largeImageOf } from '@/rules/shared/paths';
import { withFailure } from '@/rules/stamp/photoStatus';
import { eraseVisit } from '@/services/storage/erase';
import { FIX, live, pass, restart, shoot, shootAll, shown, startWithVisit, VISIT } from './field';
import { imaging } from './phone/imagingState';
import { cutOff, type Picture } from './phone/picture';
import { cachedFiles, DOCUMENTS, phone, storedBytes, storedPaths } from './phone/state';

describe('stamping', () => {
  test.each([1, 2, 2.625, 2.75, 3, 3.5])(
    'is upright, sharp and 2,048 px at pixel ratio %s',
    async (ratio) => {
      const spy = jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
      const [photo] = await shootAll(await startWithVisit(), 'gate');
      spy.mockRestore();
      expect(shown(photo.stampedPath)).toMatchObject({
        name: 'gate',
        width: 1536,
        height: 2048,
        quality: 0.85,
      });
      expect(shown(photo.thumbPath)).toMatchObject({ name: 'gate', width: 360, height: 480 });
    },
  );

  test('never enlarges', async () => {
    phone.scene = { name: '', width: 1024, height: 768, orientation: 1 };
    const [photo] = await shootAll(await startWithVisit(), 'small');
    expect(shown(photo.stampedPath)).toMatchObject({ width: 1024, height: 768 });
  });

  test('one 12 MP shot takes these decodes, encodes and bytes through JavaScript, and leaves nothing behind', async () => {
    const app = await startWithVisit();
    const reads = jest.spyOn(File.prototype as any, 'read');
    const [photo] = await shootAll(app, 'large');
    const bytesRead = sum(reads.mock.results.map(({ value }) => value.length));
    reads.mockRestore();
    const countByEdge = (pictures: Picture[]) =>
      countBy(pictures, ({ width, height }) => {
        const edge = Math.max(width, height);
        return edge > 2048 ? 'full size' : edge === 2048 ? 'stamp size' : 'smaller';
      });

    expect(countByEdge(imaging().decodes)).toEqual({ 'full size': 1, 'stamp size': 2 });
    expect(countByEdge(imaging().encodes)).toEqual({ 'stamp size': 2, smaller: 7 });
    // Only the stamp, which takes its EXIF, is a large file read whole.
    expect(bytesRead - storedBytes(photo.stampedPath).length).toBeLessThan(130_000);
    expect(phone.bytesReadFromOriginals).toBeLessThan(12_000);
    expect([phone.heldImages, cachedFiles()]).toEqual([0, []]);
  });

  test('a photo that waits for its address is shown from a screen-size copy, which it keeps', async () => {
    const app = await startWithVisit();
    phone.geocoder = 'hang';
    const [waiting] = await shootAll(app, 'gate');
    expect(shown(largeImageOf(waiting))).toMatchObject({ name: 'gate', width: 1080, height: 1440 });
    await pass(9_000);
    const [photo] = await live(app);
    expect([shown(largeImageOf(photo)).bands!.length, shown(cleanImageOf(photo))]).toEqual([
      1,
      shown(waiting.cleanPath),
    ]);

    phone.disk.delete(DOCUMENTS + photo.cleanPath);
    await app.stamps.ensure(photo);
    expect((await live(app)).map(cleanImageOf)).toEqual([photo.originalPath]);
  });

  test('a 48 MP photo is shrunk in steps that skip no pixels', async () => {
    phone.scene = { name: '', width: 8000, height: 6000, orientation: 1 };
    const [photo] = await shootAll(await startWithVisit(), 'gate');
    expect(new Set(imaging().encodes.map(({ name }) => name))).toEqual(new Set(['gate']));
    expect(photo).toMatchObject({ width: 2048, height: 1536 });
  });

  test.each([
    ['band', 'came out without its band'],
    ['photo', 'came out blank'],
    ['both', 'came out blank'],
  ] as const)(
    'a capture that silently lacks %s is not stored, says so and is retried',
    async (mishap, why) => {
      const app = await startWithVisit();
      imaging().captureMishaps.push(mishap);
      const [photo] = await shootAll(app, 'gate');
      expect([photo.stampedPath, storedPaths().length, cachedFiles()]).toEqual([null, 2, []]);
      expect(withFailure([], app.stamps.failures.get()[photo.id])).toMatchObject([
        { text: 'Stamp failed', advice: expect.stringContaining(why) },
      ]);
      await pass(1_000);
      expect(shown((await live(app))[0].stampedPath)).toMatchObject({
        name: 'gate',
        bands: [expect.any(String)],
      });
    },
  );

  test('a visit that is deleted under its stamp leaves no file or failure behind', async () => {
    const app = await startWithVisit();
    let release = () => {};
    phone.decodeGate = new Promise((resolve) => (release = resolve));
    const [photo] = await shootAll(app, 'gate');
    await eraseVisit(app, VISIT);
    release();
    await pass(0);
    expect([storedPaths(), cachedFiles(), phone.heldImages]).toEqual([[], [], 0]);
    expect(app.stamps.failures.get()[photo.id]).toBeUndefined();
  });

  test('"Stamp failed" names a full disk', async () => {
    const app = await startWithVisit();
    let release = () => {};
    phone.decodeGate = new Promise((resolve) => (release = resolve));
    const [photo] = await shootAll(app, 'gate');
    phone.freeBytes = 0;
    release();
    await pass(0);
    expect(withFailure([], app.stamps.failures.get()[photo.id])[0].advice).toContain('free up space');
  });

  test("the first stamp keeps the address shown at the shutter unless the photo's own position gives one", async () => {
    const app = await startWithVisit();
    const shownAddress = { landmark: null, address: '9 Side St, Pune', addressSource: 'online' } as const;
    for (const geocoder of ['nothing', 'answer'] as const) {
      phone.geocoder = geocoder;
      phone.encodesToSpoil = Infinity;
      await app.profile.change({ onlineLookup: false });
      const { id } = (await shootAll(app, geocoder)).at(-1)!;
      await app.visits.updatePhotoRows(VISIT, (photos) => patchPhoto(photos, id, shownAddress));
      await app.profile.change({ onlineLookup: true });
      phone.encodesToSpoil = 0;
      await pass(1_000);
    }
    expect((await live(app)).map(({ stampedPath }) => shown(stampedPath).bands![0])).toEqual([
      expect.stringContaining('9 Side St'),
      expect.stringContaining('4 Main Rd'),
    ]);
  });

  test('uses the place, time and settings of the shutter, also after a kill and a day', async () => {
    const app = await startWithVisit();
    phone.decodeGate = new Promise(() => {});
    await shoot(app, 'gate', { fix: { ...FIX, lat: -33.8568, lon: -70.6483, mocked: true } });
    await app.profile.change({ coordFormat: 'dms' });
    await pass(0);
    phone.decodeGate = Promise.resolve();
    jest.setSystemTime(new Date('2027-01-07T09:00:00Z'));
    const [photo] = await live(await restart());
    expect(shown(photo.stampedPath).bands![0]).toContain(
      'Mocked location|33.856800° S, 70.648300° W ±8 m|06 Jan 2027 10:42:00 +05:30',
    );
    expect(await exifr.parse(storedBytes(photo.stampedPath), { reviveValues: false })).toMatchObject({
      latitude: expect.closeTo(-33.8568, 7),
      longitude: expect.closeTo(-70.6483, 7),
      DateTimeOriginal: '2027:01:06 10:42:00',
      OffsetTimeOriginal: '+05:30',
      ImageDescription: 'Mocked location',
    });
  });

  test('follows a change of zone, and keeps the offset of earlier photos', async () => {
    const app = await startWithVisit();
    await shootAll(app, 'a');
    phone.timeZone = 'America/St_Johns';
    const times = (await shootAll(app, 'b')).map(
      ({ stampedPath }) => /06 Jan[^|]*/.exec(shown(stampedPath).bands![0])![0],
    );
    expect(times).toEqual(['06 Jan 2027 10:42:00 +05:30', '06 Jan 2027 01:42:00 -03:30']);
    phone.timeZone = 'Nowhere/Known';
    expect((await shootAll(app, 'c'))[2].tzOffset).toBe('+05:30');
  });

  test('keeps the original after a failure and tries again', async () => {
    const app = await startWithVisit();
    phone.encodesToSpoil = Infinity;
    const [photo] = await shootAll(app, 'gate');
    expect([photo.stampedPath, app.stamps.failures.get()]).toEqual([
      null,
      { [photo.id]: { stampFailure: expect.any(String) } },
    ]);
    phone.encodesToSpoil = 0;
    await pass(1_000);
    expect([shown((await live(app))[0].stampedPath).name, app.stamps.failures.get()]).toEqual(['gate', {}]);
  });

  test('rebuilds a damaged stamp from the original, and says when both are gone', async () => {
    const app = await startWithVisit();
    const [damaged, lost, thumbless] = await shootAll(app, 'a', 'b', 'c');
    phone.disk.set(DOCUMENTS + damaged.stampedPath, cutOff(storedBytes(damaged.stampedPath)));
    for (const path of [lost.stampedPath, lost.originalPath, thumbless.thumbPath, thumbless.originalPath]) {
      phone.disk.delete(DOCUMENTS + path);
    }
    await Promise.allSettled([damaged, lost, thumbless].map((photo) => app.stamps.ensure(photo)));
    const [rebuilt, , kept] = await live(app);
    expect(rebuilt.stampedPath).not.toBe(damaged.stampedPath);
    expect(shown(rebuilt.stampedPath).bands).toEqual([expect.stringContaining('4 Main Rd')]);
    expect(kept).toMatchObject({ stampedPath: thumbless.stampedPath, thumbPath: null });
    expect(app.stamps.failures.get()).toEqual({ [lost.id]: 'lost' });
  });
});

test('a stamp waits while the next shot is being stored, and no longer', async () => {
  const app = await startWithVisit();
  app.stamps.pauseFor(new Promise((resolve) => setTimeout(resolve, 300)));
  const [waiting] = await shootAll(app, 'gate');
  await pass(400);
  expect([waiting.stampedPath, shown((await live(app))[0].stampedPath).name]).toEqual([null, 'gate']);
});
