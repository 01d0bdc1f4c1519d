import fc from 'fast-check';
import { Platform } from 'react-native';
import { patchPhoto } from '@/rules/review/slots';
import { isStampCurrent, needsOf, withStampInputs } from '@/rules/stamp/photoNeeds';
import { currentStamp } from '@/services/stamp/currentStamp';
import { eraseVisit } from '@/services/storage/erase';
import { FIX, live, pass, restart, settle, shoot, shootAll, shown, startWithVisit, VISIT } from './field';
import { imaging } from './phone/imagingState';
import { DOCUMENTS, phone, storedPaths } from './phone/state';
import { samplePhoto } from './samples';

function holdDecodes() {
  let release = () => {};
  phone.decodeGate = new Promise((resolve) => (release = resolve));
  return () => (release(), settle());
}

const stampedScenes = () =>
  imaging()
    .encodes.filter(({ bands, height }) => bands?.length && height === 2048)
    .map(({ name }) => name);

test('a stamp is due exactly when what it shows differs from the row', () => {
  const text = fc.constantFrom(null, 'Gate', 'gate', '"Mill"\n');
  const shown = fc.record({ landmark: text, address: text, turns: fc.constantFrom(0, 1 as const) });
  const inputs = ({ turns, ...place }: any) => ({ ...place, marks: { turns, shapes: [] } });
  const property = fc.property(shown, shown, text, (drawn, now, caption) => {
    const stamped = samplePhoto({ ...inputs(drawn), brightness: 99 });
    const [photo] = withStampInputs([{ ...stamped, caption }], stamped.id, inputs(now));
    const isSame = JSON.stringify(drawn) === JSON.stringify(now);
    expect(needsOf(photo, true, false)).toEqual(isSame ? [] : ['stamp', 'sweep']);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a change that was stored just before a kill is stamped at the next start', async () => {
  const app = await startWithVisit();
  const [{ id }, other] = await shootAll(app, 'gate', 'shed');
  holdDecodes();
  // A sweep for the other photo's sake must not clear this one's `needsSweep`.
  await app.visits.updatePhotoRows(VISIT, (photos) => patchPhoto(photos, other.id, { needsSweep: true }));
  await app.visits.updatePhotoRows(VISIT, (photos) => withStampInputs(photos, id, { address: '9 Mill Rd' }));
  await app.folders.sweep(VISIT);
  await settle();
  phone.decodeGate = Promise.resolve();
  const [photo] = await live(await restart());
  expect([shown(photo.stampedPath).bands, storedPaths().length]).toEqual([
    [expect.stringContaining('9 Mill Rd')],
    8,
  ]);
});

test('a change under a stamp in the making is not lost', async () => {
  const app = await startWithVisit();
  const [first] = await shootAll(app, 'gate');
  const release = holdDecodes();
  for (const address of ['1 Old Rd', '2 New Rd']) {
    await app.visits.updatePhotoRows(VISIT, (photos) => withStampInputs(photos, first.id, { address }));
    void app.stamps.ensure(first);
    await settle();
  }
  await release();
  const [photo] = await live(app);
  expect([isStampCurrent(photo), shown(photo.stampedPath).bands]).toEqual([
    true,
    [expect.stringContaining('2 New Rd')],
  ]);
});

test('a photo that is being sent out goes before those that only wait', async () => {
  const app = await startWithVisit();
  const release = holdDecodes();
  const photos = await shootAll(app, 'a', 'b', 'c', 'd');
  const sent = currentStamp(app, photos[3]);
  await settle();
  await release();
  expect([shown((await sent).stampedPath).name, stampedScenes()]).toEqual(['d', ['d', 'a', 'b', 'c']]);
  expect(phone.fullSizeDecodes).toBe(4);
});

test('a whole stamp is handed out while the loop is stuck on another photo', async () => {
  const app = await startWithVisit();
  const [ready] = await shootAll(app, 'a');
  holdDecodes();
  await shootAll(app, 'b');
  expect(await currentStamp(app, ready)).toEqual(ready);
});

// On Android the geocoder blocks the thread that also decodes.
(Platform.OS === 'ios' ? test : test.skip)('a hanging geocoder holds up no other photo', async () => {
  const app = await startWithVisit();
  phone.geocoder = 'hang';
  await shootAll(app, 'waiting');
  await shoot(app, 'unlocated', { fix: null });
  await settle();
  expect(stampedScenes()).toEqual(['unlocated']);
  await pass(9_000);
  expect([stampedScenes(), phone.fullSizeDecodes]).toEqual([['unlocated', 'waiting'], 2]);
});

test('a run of photos sits out a hanging geocoder together', async () => {
  const app = await startWithVisit();
  phone.geocoder = 'hang';
  for (const step of [1, 2, 3, 4, 5, 6]) {
    await shoot(app, `photo ${step}`, { fix: { ...FIX, lat: 18 + step / 100 } });
    await pass(500);
  }
  await pass(17_000);
  expect(stampedScenes()).toHaveLength(6);
});

test('Refresh address leaves alone the stamp of a photo whose original is lost', async () => {
  const app = await startWithVisit();
  phone.isOnline = false;
  const [photo] = await shootAll(app, 'gate');
  phone.disk.delete(DOCUMENTS + photo.originalPath);
  phone.isOnline = true;
  await expect(app.stamps.refreshAddress(photo)).rejects.toThrow('missing or damaged');
  expect(await currentStamp(app, photo)).toEqual(photo);
});

test.each([0, 1, 2, 3, 5, 8, 13, 21, 34])(
  'no signature outlives a visit deleted %i ticks into its save',
  async (ticks) => {
    const app = await startWithVisit();
    await shootAll(app, 'gate');
    await app.signatures.save(VISIT, 'M10 10l0.1 0L200 90');
    const saving = app.signatures.save(VISIT, 'M10 10l0.1 0L300 90').catch(() => {});
    for (let tick = 0; tick < ticks; tick += 1) await null;
    await Promise.all([eraseVisit(app, VISIT), saving, settle()]);
    expect(storedPaths()).toEqual([]);
  },
);
