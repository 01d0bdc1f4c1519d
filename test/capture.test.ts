import { Platform } from 'react-native';
import { deletePhoto, removedPhotos } from '@/rules/review/slots';
import { describeFailure } from '@/services/shared/failures';
import { erasePhoto, eraseVisit } from '@/services/storage/erase';
import { FIX, live, pass, restart, settle, shoot, shootAll, shown, startWithVisit, VISIT } from './field';
import { sensorFile } from './phone/camera';
import { gazetteer } from './phone/location';
import { lacksAddress } from '@/rules/location/photoAddress';
import { resetDatabase, rows } from './phone/sqlite';
import { cachedFiles, phone, storedPaths } from './phone/state';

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
    expect(storedPaths()).toHaveLength(4);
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
    await settle();
  });
});

describe('addresses', () => {
  afterEach(() => (gazetteer.answer = null));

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

  test('the address shown at the shutter survives a kill before the stamp', async () => {
    const app = await startWithVisit();
    phone.geocoder = 'hang';
    const place = { landmark: 'Godown', address: '9 Mill Rd, Pune' };
    await shoot(app, 'a', { shownAddress: { outcome: 'found', place, source: 'online' } });
    phone.isOnline = false;
    const restarted = await restart();
    await pass(12_000);
    const [photo] = await live(restarted);
    expect(photo).toMatchObject({ ...place, addressSource: 'online' });
    expect(shown(photo.stampedPath).bands).toEqual([expect.stringContaining('Godown|9 Mill Rd, Pune')]);
  });

  test("the address of the photo's own position beats the one that was shown", async () => {
    const app = await startWithVisit();
    const place = { landmark: 'Godown', address: '9 Mill Rd, Pune' };
    await shoot(app, 'a', { shownAddress: { outcome: 'found', place, source: 'cache' } });
    await settle();
    expect(await live(app)).toMatchObject([
      { landmark: 'City Hall', address: '4 Main Rd, Pune, 411001', addressSource: 'online' },
    ]);
  });

  test('a country or a state is no address, and is not cached', async () => {
    const app = await startWithVisit();
    gazetteer.answer = { name: 'Maharashtra', region: 'Maharashtra', country: 'India' };
    expect(await shootAll(app, 'a')).toMatchObject([{ address: null, addressSource: 'none' }]);
    expect(rows('SELECT * FROM geoCache')).toEqual([]);
  });

  test('one that is already in the cache and on a photo can be refreshed', async () => {
    const app = await startWithVisit();
    await shootAll(app, 'a');
    for (const table of ['geoCache', 'photos'])
      await app.database((sql) =>
        sql.runAsync(`UPDATE ${table} SET landmark = NULL, address = 'Goa, India'`, []),
      );
    const [photo] = await live(app);
    expect(lacksAddress(photo)).toBe(true);
    expect(await app.stamps.refreshAddress(photo)).toBe('found');
    expect(shown((await live(app))[0].stampedPath).bands).toEqual([expect.stringContaining('4 Main Rd')]);
    expect(rows('SELECT address FROM geoCache')).toEqual([{ address: '4 Main Rd, Pune, 411001' }]);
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
      ['fail', 'error'],
    ] as const) {
      phone.geocoder = geocoder;
      expect([await refresh(), await live(app)]).toEqual([outcome, [photo]]);
    }
    phone.geocoder = 'answer';
    expect(await refresh()).toBe('found');
    expect(shown((await live(app))[0].stampedPath).bands).toEqual([
      expect.stringMatching(/City Hall\|4 Main Rd.*10:42:00/),
    ]);
    expect(storedPaths()).toHaveLength(4);
  });
});

test('an empty database never costs an original', async () => {
  const [photo] = await shootAll(await startWithVisit(), 'a');
  await resetDatabase();
  await restart();
  expect(storedPaths()).toContain(photo.originalPath);
});
