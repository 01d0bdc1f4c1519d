import exifr from 'exifr';
import { PixelRatio } from 'react-native';
import { FIX, live, pass, restart, shoot, shootAll, shown, startWithVisit } from './field';
import { cutOff } from './phone/picture';
import { cachedFiles, DOCUMENTS, phone, storedBytes } from './phone/state';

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
    phone.encodesToSpoil = Infinity;
    const [photo] = await shootAll(app, 'gate');
    expect([photo.stampedPath, app.stamps.troubles.get()]).toEqual([
      null,
      { [photo.id]: { stampFailure: expect.any(String) } },
    ]);
    phone.encodesToSpoil = 0;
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
