import exifr from 'exifr';
import { PixelRatio, Platform } from 'react-native';
import { deletePhoto, removedPhotos } from '@/rules/review/slots';
import { describeFailure } from '@/services/shared/failures';
import { erasePhoto, eraseVisit } from '@/services/storage/erase';
import { FIX, live, pass, restart, settle, shoot, shootAll, shown, startWithVisit, VISIT } from './field';
import { sensorFile } from './phone/camera';
import { cutOff } from './phone/picture';
import { resetDatabase } from './phone/sqlite';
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

  test('decodes the original once, keeps it out of JavaScript and leaves nothing behind', async () => {
    await shootAll(await startWithVisit(), 'large');
    expect(phone).toMatchObject({ fullSizeDecodes: 1, heldImages: 0 });
    expect(phone.bytesReadFromOriginals).toBeLessThan(10_000);
    expect(cachedFiles()).toEqual([]);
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
    phone.encodesToSpoil = 1;
    const [photo] = await shootAll(app, 'gate');
    expect([photo.stampedPath, app.stamps.troubles.get()]).toEqual([null, { [photo.id]: 'failed' }]);
    await pass(1_000);
    expect([shown((await live(app))[0].stampedPath).name, app.stamps.troubles.get()]).toEqual(['gate', {}]);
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
    expect(app.stamps.troubles.get()).toEqual({ [lost.id]: 'lost' });
  });
});

describe('a failed capture', () => {
  test.each([
    ['empty', 'Could not save the photo – the camera gave an empty or cut-off file'],
    ['cutOff', 'Could not save the photo – the camera gave an empty or cut-off file'],
    ['hang', 'Could not save the photo – the camera did not answer'],
  ] as const)('(%s) says what happened and leaves the old photo as it was', async (mishap, message) => {
    const app = await startWithVisit();
    const before = await shootAll(app, 'old');
    phone.cameraMishap = mishap;
    const outcome = shoot(app, 'new', { lineageId: before[0].lineageId }).catch((error) =>
      describeFailure('save the photo', error),
    );
    await pass(12_000);
    expect(await outcome).toBe(message);
    expect((await app.visits.require(VISIT)).photos).toEqual(before);
    expect(storedPaths()).toHaveLength(3);
  });

  test('refuses a photo past the pixel limit without decoding it', async () => {
    phone.scene = { name: '', width: 20_000, height: 15_000, orientation: 1 };
    await expect(shoot(await startWithVisit(), 'huge')).rejects.toThrow('300 megapixels; the limit is 250');
    expect([phone.fullSizeDecodes, storedPaths()]).toEqual([0, []]);
  });

  test('puts a retake that was left meanwhile in Removed', async () => {
    const app = await startWithVisit();
    const [old] = await shootAll(app, 'old');
    await expect(shoot(app, 'new', { lineageId: old.lineageId, isAbandoned: () => true })).rejects.toThrow(
      'in Removed',
    );
    expect(await live(app)).toEqual([old]);
    expect(shown(removedPhotos((await app.visits.require(VISIT)).photos)[0].originalPath).name).toBe('new');
  });

  test('leaves no file in the cache, however late it comes', async () => {
    const app = await startWithVisit();
    const takePicture = () => new Promise((resolve) => setTimeout(resolve, 20_000)).then(sensorFile);
    await Promise.all([
      expect(shoot(app, 'late', { takePicture })).rejects.toThrow('did not answer'),
      pass(20_000),
    ]);
    expect(cachedFiles()).toEqual([]);
    await sensorFile();
    await restart();
    expect(cachedFiles()).toEqual([]);
  });

  test('two shots racing for the last slot lose no photo', async () => {
    const app = await startWithVisit();
    await shootAll(app, 'a', 'b', 'c', 'd', 'e');
    await Promise.allSettled([shoot(app, 'f'), shoot(app, 'g')]);
    const { photos } = await app.visits.require(VISIT);
    expect(photos.map(({ slot }) => slot)).toEqual([1, 2, 3, 4, 5, 6, null]);
    await expect(shoot(app, 'h')).rejects.toThrow('Limit of 6 photos reached');
  });
});

describe('addresses', () => {
  test('each photo gets that of its own position, from the cache when it was known before', async () => {
    const app = await startWithVisit();
    await shoot(app, 'a');
    await shoot(app, 'b', { fix: { ...FIX, lat: 18.5207 } });
    await settle();
    app.addresses.cameraOpened();
    phone.isOnline = false;
    await shoot(app, 'c', { fix: { ...FIX, lat: 18.52071 } });
    await shoot(app, 'd', { fix: { ...FIX, lat: 18.5209 } });
    await settle();
    expect((await live(app)).map(({ address, addressSource }) => [address, addressSource])).toEqual([
      ['4 Main Rd, Pune, 411001', 'online'],
      ['7 Main Rd, Pune, 411001', 'online'],
      ['7 Main Rd, Pune, 411001', 'cache'],
      [null, 'none'],
    ]);
    expect([phone.geocoderCalls.length, phone.networkRequests]).toEqual([2, []]);
  });

  test('a hanging geocoder never holds the shutter, and its late answer is not used', async () => {
    const app = await startWithVisit();
    phone.geocoder = 'hang';
    await shootAll(app, 'a');
    await shoot(app, 'b', { fix: { ...FIX, lat: 18.6 } });
    expect(await live(app)).toHaveLength(2);
    await pass(9_000);
    expect(await live(app)).toMatchObject(
      Array(2).fill({ addressSource: 'none', stampedPath: expect.any(String) }),
    );
    // On Android the second lookup would only have blocked the module thread for longer.
    expect(phone.geocoderCalls).toHaveLength(Platform.OS === 'android' ? 1 : 2);
  });

  test.each(['photo', 'visit'])('an answer after the %s was erased brings no file back', async (erased) => {
    const app = await startWithVisit();
    phone.geocoder = 'hang';
    const [photo] = await shootAll(app, 'a');
    await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, photo.id));
    await (erased === 'photo' ? erasePhoto(app, photo) : eraseVisit(app, VISIT));
    await pass(20_000);
    expect(storedPaths()).toEqual([]);
  });

  test('Refresh names each miss and changes nothing, then stamps once more with the original time', async () => {
    const app = await startWithVisit();
    phone.isOnline = false;
    const [photo] = await shootAll(app, 'a');
    const refresh = async () => (await Promise.all([app.stamps.refreshAddress(photo), pass(9_000)]))[0];
    expect(await refresh()).toBe('offline');
    phone.isOnline = true;
    await app.profile.change({ onlineLookup: false });
    expect([await refresh(), phone.geocoderCalls]).toEqual(['lookupOff', []]);
    await app.profile.change({ onlineLookup: true });
    for (const [geocoder, outcome] of [
      ['hang', 'timeout'],
      ['nothing', 'nothing'],
      ['fail', 'nothing'],
    ] as const) {
      phone.geocoder = geocoder;
      expect([await refresh(), await live(app)]).toEqual([outcome, [photo]]);
    }
    phone.geocoder = 'answer';
    expect(await refresh()).toBe('found');
    expect(shown((await live(app))[0].stampedPath).bands).toEqual([
      expect.stringMatching(/City Hall\|4 Main Rd.*10:42:00/),
    ]);
    expect(storedPaths()).toHaveLength(3);
  });
});

test('an empty database never costs an original', async () => {
  const [photo] = await shootAll(await startWithVisit(), 'a');
  await resetDatabase();
  await restart();
  expect(storedPaths()).toContain(photo.originalPath);
});
