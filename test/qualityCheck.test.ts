import { patchPhoto } from '@/rules/review/slots';
import { progressText, uncheckedFailures } from '@/rules/stamp/photoStatus';
import { qualityOf } from '@/rules/stamp/quality';
import type { Services } from '@/services/services.types';
import { readErrorLog } from '@/services/shared/errorLog';
import * as jpegLuma from '@/services/stamp/jpegLuma';
import { CHECK_TIMEOUT_MS } from '@/services/stamp/qualityChecker';
import { patchVisit } from '@/services/storage/visitStore';
import { live, pass, restart, settle, shootAll, shown, startWithVisit, VISIT } from './field';
import { imaging } from './phone/imagingState';
import { cachedFiles, phone } from './phone/state';

afterEach(() => jest.restoreAllMocks());

async function progress(app: Services) {
  const failures = uncheckedFailures(await app.visits.require(VISIT), app.checks.failedIds.get());
  return (await live(app)).map((photo) => progressText(photo, failures[photo.id]));
}

/** A visit as 0.1.0 left it: stamped, and never checked. */
async function uncheckedVisit(name: string) {
  const app = await startWithVisit();
  const [{ id }] = await shootAll(app, name);
  await app.visits.updatePhotoRows(VISIT, (photos) =>
    patchPhoto(photos, id, { brightness: null, sharpness: null }),
  );
  return restart();
}

test('each photo gets its own verdict, which outlasts a restart', async () => {
  await shootAll(await startWithVisit(), 'blurred gate', 'shed', 'dark store');
  expect((await live(await restart())).map(qualityOf)).toEqual(['blurred', null, 'dark']);
});

test('the verdict does not wait for the geocoder', async () => {
  const app = await startWithVisit();
  phone.geocoder = 'hang';
  const [photo] = await shootAll(app, 'blurred gate');
  expect([qualityOf(photo), photo.stampedPath]).toEqual(['blurred', null]);
  await pass(9_000);
});

test('the stamp does not wait for a check, and "Checking…" ends when the check hangs', async () => {
  const app = await startWithVisit();
  jest.spyOn(jpegLuma, 'lumaOfStrips').mockReturnValueOnce(new Promise(() => {}));
  const [photo] = await shootAll(app, 'gate');
  expect([shown(photo.stampedPath).name, await progress(app)]).toEqual(['gate', ['Checking…']]);
  await pass(CHECK_TIMEOUT_MS);
  expect(await progress(app)).toEqual([null]);
});

test('a failed check costs only the warning, is logged, and is tried again after the next start', async () => {
  let app = await startWithVisit();
  imaging().undecodable = 'blurred gate';
  const [photo] = await shootAll(app, 'blurred gate');
  expect([shown(photo.stampedPath).name, qualityOf(photo)]).toEqual(['blurred gate', null]);
  expect([await progress(app), app.stamps.failures.get()]).toEqual([[null], {}]);
  expect((await readErrorLog()).join()).toContain('check a photo');

  imaging().undecodable = null;
  await app.stamps.ensure(photo);
  await settle();
  expect(phone.fullSizeDecodes).toBe(1);
  app = await restart();
  await app.stamps.ensure(photo);
  await settle();
  expect((await live(app)).map(qualityOf)).toEqual(['blurred']);
});

test('an unchecked photo of a draft is checked once, when it is reviewed, and keeps its stamp', async () => {
  const app = await uncheckedVisit('dark store');
  const [photo] = await live(app);
  expect(await progress(app)).toEqual(['Checking…']);
  phone.fullSizeDecodes = 0;
  await Promise.all([app.stamps.ensure(photo), app.stamps.ensure(photo)]);
  await settle();
  const [checked] = await live(app);
  expect([qualityOf(checked), checked.stampedPath]).toEqual(['dark', photo.stampedPath]);
  expect([phone.fullSizeDecodes, phone.heldImages, cachedFiles()]).toEqual([1, 0, []]);
});

test('a finalized visit is not checked, and does not say "Checking…"', async () => {
  const app = await uncheckedVisit('dark store');
  await app.visits.edit(VISIT, (record) =>
    patchVisit(record, { status: 'finalized', pdfPath: 'report.pdf' }),
  );
  const [photo] = await live(app);
  await app.stamps.ensure(photo);
  await settle();
  expect([await live(app), await progress(app)]).toEqual([[photo], [null]]);
});
