import { Platform } from 'react-native';
import { signatureHolds } from '@/rules/report/signedContent';
import { captionLineage, deletePhoto, patchPhoto } from '@/rules/review/slots';
import { earlierPdfs } from '@/services/storage/pdfFiles';
import { reopenVisit } from '@/services/report/signatures';
import { eraseVisit } from '@/services/storage/erase';
import type { Services } from '@/services/services.types';
import { files } from '@/services/storage/files';
import { listVisits } from '@/services/storage/queries';
import {
  atEveryStep,
  fillIn,
  FIX,
  live,
  pass,
  restart,
  settle,
  shoot,
  shootAll,
  startWithVisit,
  VISIT,
} from './field';
import { pictureIn } from './phone/picture';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, PICKED_FOLDER, storedBytes, storedPaths } from './phone/state';
import { FIELDS } from './samples';

const INK = 'M10 10l0.1 0L200 90';
const visitOf = async (app: Services) => (await app.visits.require(VISIT)).visit;
const publicPdfs = () => [...phone.disk.keys()].filter((uri) => uri.startsWith(PICKED_FOLDER));
const signatureFiles = () => storedPaths().filter((path) => path.endsWith('.svg'));
const galleryScenes = () => phone.gallery.map((bytes) => pictureIn(bytes).name);
const printedScenes = (html: string) =>
  [...html.matchAll(/base64,([^"]+)/g)].map(([, data]) => pictureIn(Buffer.from(data, 'base64')).name);

async function signedDraft() {
  const app = await startWithVisit();
  await shootAll(app, 'a', 'b');
  await app.signatures.save(VISIT, INK, ' Test Signer ');
  await settle();
  return app;
}

test('finalizing waits for stamps, prints A4 without removed photos, and makes the public copies', async () => {
  const app = await signedDraft();
  const [first] = await live(app);
  await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, first.id));
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 3_000));
  phone.isOnline = false;
  await shoot(app, 'c', { fix: { ...FIX, lat: 18.5207 } });
  await app.signatures.save(VISIT, INK, ' Test Signer ');
  await Promise.all([app.reports.finalize(VISIT), app.reports.finalize(VISIT), pass(3_000)]);

  expect(phone.printed).toEqual([
    { html: expect.stringContaining(INK), width: 595, height: 842, textZoom: 100 },
  ]);
  expect([printedScenes(phone.printed[0].html), galleryScenes()]).toEqual([
    ['b', 'c'],
    ['b', 'c'],
  ]);
  expect(await visitOf(app)).toMatchObject({
    status: 'finalized',
    signerName: 'Test Signer',
    pdfCopied: true,
    copiesDue: false,
  });
  expect(publicPdfs()).toEqual([`${PICKED_FOLDER}Visit_01234_20270106_1042.pdf`]);
});

test('after reopening, the signature is gone, no PDF is overwritten and only changed photos are copied', async () => {
  const app = await startWithVisit();
  phone.isOnline = false;
  const [, second] = await shootAll(app, 'a', 'b');
  await app.signatures.save(VISIT, INK, 'Test Signer');
  await app.reports.finalize(VISIT);
  await reopenVisit(app, VISIT);
  expect(await visitOf(app)).toMatchObject({ status: 'draft', pdfPath: null, signaturePath: null });
  phone.isOnline = true;
  await app.stamps.refreshAddress(second);
  await shootAll(app, 'c');
  await app.reports.finalize(VISIT);

  expect(phone.printed[1].html).toContain('Not signed');
  expect(galleryScenes()).toEqual(['a', 'b', 'b', 'c']);
  expect(storedPaths().filter((path) => path.endsWith('/Visit_01234_20270106_1042.pdf'))).toHaveLength(2);
  expect([publicPdfs().length, phone.folderPicks]).toEqual([2, Platform.OS === 'android' ? 1 : 2]);
});

test.each([
  [{ freeBytes: 100 }, 'Could not create report – free up space'],
  [{ printMishap: 'noFile' }, 'Could not create report – the phone made no PDF'],
  [{ printMishap: 'cutOff' }, 'Could not create report – the PDF was cut off'],
  [{ printMishap: 'hang' }, 'Could not create report – printing timed out'],
])('with %j the visit stays a whole draft', async (mishap, message) => {
  const app = await signedDraft();
  const before = [await app.visits.require(VISIT), storedPaths()];
  Object.assign(phone, mishap);
  await Promise.all([app.reports.finalize(VISIT), pass(90_000)]);
  expect(app.reports.progress.get()[VISIT]).toEqual({ step: 'failed', message });
  expect(storedPaths()).toEqual(before[1]);
  await app.folders.sweepOnce(VISIT);
  expect(await app.visits.require(VISIT)).toEqual(before[0]);
});

test('a signature that no longer holds is neither printed nor kept by the finalized visit', async () => {
  const app = await signedDraft();
  await shootAll(app, 'c');
  await app.reports.finalize(VISIT, 'unsigned');
  expect([phone.printed[0].html.includes(INK), signatureFiles()]).toEqual([false, []]);
  expect(await visitOf(app)).toMatchObject({ status: 'finalized', signaturePath: null, signedContent: null });
});

test('the time of signing is that of the ink, not of a later save of the same pad', async () => {
  const app = await signedDraft();
  await pass(120_000);
  await app.signatures.save(VISIT, INK, 'Other Signer');
  await app.reports.finalize(VISIT);
  expect(phone.printed[0].html).toMatch(
    /Other Signer.*Inspector.*PF number 007A12.*Signed on 06 Jan 2027 10:42:00/s,
  );
});

test('saves and sweeps that overlap leave the last signature, and only its file', async () => {
  const app = await signedDraft();
  const inks = [100, 200, 300].map((x) => `M0 0l0.1 0L${x} 50`);
  await Promise.all(inks.flatMap((ink) => [app.signatures.save(VISIT, ink), app.folders.sweep(VISIT)]));
  await settle();
  expect([await app.signatures.read(VISIT), signatureFiles().length]).toEqual([inks[2], 1]);
});

test('of what 0.1.0 left in a visit, the sweep keeps the whole PDFs', async () => {
  const app = await signedDraft();
  const kept = storedPaths();
  const whole = `visits/${VISIT}/report_a/Visit_01234_20270105_0900.pdf`;
  await files.write(whole, `%PDF-1.4${' '.repeat(40)}%%EOF`);
  await files.write(`visits/${VISIT}/report_b/Visit_01234_20270105_0901.pdf`, `%PDF-1.4${' '.repeat(40)}`);
  await files.write(`visits/${VISIT}/signature_orphan.svg`, '<svg');
  expect(await earlierPdfs(await visitOf(app))).toEqual([{ path: whole, bytes: 53 }]);
  await app.folders.sweepOnce(VISIT);
  expect(storedPaths()).toEqual([...kept, whole]);
});

test('a photo that cannot be stamped is named', async () => {
  const app = await signedDraft();
  const [, photo] = await live(app);
  for (const path of [photo.originalPath, photo.stampedPath]) phone.disk.delete(DOCUMENTS + path);
  await app.reports.finalize(VISIT);
  expect(app.reports.progress.get()[VISIT]).toMatchObject({
    photoId: photo.id,
    message: expect.stringMatching(/^Photo 2 /),
  });
});

test('a change while printing, or an invalid form, leaves a draft', async () => {
  const app = await signedDraft();
  const [photo] = await live(app);
  phone.moduleThread = new Promise((resolve) => setTimeout(resolve, 1_000));
  const finalizing = app.reports.finalize(VISIT);
  await settle();
  await app.visits.changeDraftPhotos(VISIT, (photos) => captionLineage(photos, photo.lineageId, 'Late'));
  await Promise.all([finalizing, pass(1_000)]);
  expect(app.reports.progress.get()[VISIT]).toMatchObject({ message: expect.stringContaining('changed') });
  await fillIn(app, { ...FIELDS, branchCode: '../x' });
  await app.reports.finalize(VISIT);
  expect(app.reports.progress.get()[VISIT]).toMatchObject({
    message: expect.stringContaining('Branch code'),
  });
  expect((await visitOf(app)).status).toBe('draft');
});

test('a change while stamps finish leaves a draft, and no signature outlives a change', async () => {
  const app = await signedDraft();
  const [photo] = await live(app);
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 3_000));
  await shoot(app, 'c');
  expect(signatureHolds(await app.visits.require(VISIT))).toBe(false);
  await app.signatures.save(VISIT, INK, 'Test Signer');
  const finalizing = app.reports.finalize(VISIT);
  await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, photo.id));
  await Promise.all([finalizing, pass(3_000)]);
  expect([await visitOf(app), phone.printed]).toMatchObject([{ status: 'draft' }, []]);
  expect(signatureHolds(await app.visits.require(VISIT))).toBe(false);
});

test.each([
  ['signed', INK, 'draft'],
  ['unsigned', '', 'finalized'],
])('an address that arrives while a %s report waits for its stamps', async (_, ink, status) => {
  const app = await startWithVisit();
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 3_000));
  await shoot(app, 'a');
  await app.signatures.save(VISIT, ink);
  await Promise.all([app.reports.finalize(VISIT), pass(3_000)]);
  expect([await visitOf(app), await live(app)]).toMatchObject([{ status }, [{ landmark: 'City Hall' }]]);
});

test('a finalized visit refuses changes, in the services and in SQLite itself', async () => {
  const app = await signedDraft();
  await app.reports.finalize(VISIT);
  const [photo] = await live(app);
  for (const change of [
    () => shoot(app, 'c'),
    () => app.stamps.refreshAddress(photo),
    () => fillIn(app, FIELDS),
    () => app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, photo.id)),
    () => app.visits.updatePhotoRows(VISIT, (photos) => deletePhoto(photos, photo.id)),
    () => app.visits.updatePhotoRows(VISIT, (photos) => patchPhoto(photos, photo.id, { caption: 'x' })),
    () => app.visits.updatePhotoRows(VISIT, (photos) => patchPhoto(photos, photo.id, { address: 'x' })),
    () => app.visits.updatePhotoRows(VISIT, (photos) => photos.slice(1)),
    () =>
      app.visits.updatePhotoRows(VISIT, (photos) => [
        ...photos,
        { ...photo, id: 'x', lineageId: 'x', slot: 3 },
      ]),
  ]) {
    await expect(change()).rejects.toThrow('finalized');
  }
  expect(() => rows('UPDATE photos SET lat = 1')).toThrow('a photo keeps its place and time');
});

describe('a kill or a failed write at every step of', () => {
  test('finalizing leaves a whole draft or a whole report, whose copies resume', () =>
    atEveryStep(async (arm, kind) => {
      let app = await signedDraft();
      const before = await app.visits.require(VISIT);
      phone.permissions.gallery = 'granted';
      arm();
      await app.reports.finalize(VISIT);
      app = await restart();
      const visit = await visitOf(app);
      expect(await earlierPdfs(visit)).toEqual([]);
      await app.folders.sweepOnce(VISIT);
      if (visit.status === 'draft') {
        expect([...phone.folders].filter((uri) => uri.includes('report_'))).toEqual([]);
        return expect(await app.visits.require(VISIT)).toEqual(before);
      }
      expect(printedScenes(Buffer.from(storedBytes(visit.pdfPath)).toString())).toEqual(['a', 'b']);
      expect(visit.copiesDue).toBe(false);
      if (kind === 'fail') expect(await app.copies.copy(VISIT, 'request')).not.toMatch(/not save/);
      expect(new Set(galleryScenes())).toEqual(new Set(['a', 'b']));
    }));

  test('signing again leaves one whole signature, and no other file once the visit is opened', () =>
    atEveryStep(async (arm) => {
      const first = await signedDraft();
      arm();
      await first.signatures.save(VISIT, `${INK}L9 9`).catch(() => {});
      await settle();
      const app = await restart();
      await app.folders.sweepOnce(VISIT);
      expect([INK, `${INK}L9 9`]).toContain(await app.signatures.read(VISIT));
      expect(signatureFiles()).toHaveLength(1);
    }));

  test('finalizing again never turns an uncommitted PDF into an earlier report, nor loses a real one', () =>
    atEveryStep(async (arm) => {
      const first = await signedDraft();
      await first.reports.finalize(VISIT);
      const { pdfPath } = await visitOf(first);
      await reopenVisit(first, VISIT);
      arm();
      await first.reports.finalize(VISIT);
      const app = await restart();
      await app.reports.finalize(VISIT);
      expect(await earlierPdfs(await visitOf(app))).toMatchObject([{ path: pdfPath }]);
    }));

  test('reopening leaves the visit finalized and signed, or a draft and unsigned', () =>
    atEveryStep(async (arm) => {
      const app = await signedDraft();
      await app.reports.finalize(VISIT);
      const before = await app.visits.require(VISIT);
      arm();
      await reopenVisit(app, VISIT).catch(() => {});
      const { visit, photos } = await (await restart()).visits.require(VISIT);
      expect(photos).toEqual(before.photos);
      expect(storedPaths()).toEqual(
        expect.arrayContaining([before.visit.pdfPath, visit.signaturePath].filter(Boolean)),
      );
      expect(visit).toMatchObject(
        visit.status === 'draft' ? { pdfPath: null, signaturePath: null } : before.visit,
      );
    }));

  test('deleting a visit leaves all of it or none, and the public copies', () =>
    atEveryStep(async (arm) => {
      const app = await signedDraft();
      await app.reports.finalize(VISIT);
      const paths = storedPaths();
      arm();
      await eraseVisit(app, VISIT).catch(() => {});
      const isKept = (await listVisits((await restart()).database, 9)).length === 1;
      expect([storedPaths(), rows('SELECT id FROM photos').length]).toEqual(isKept ? [paths, 2] : [[], 0]);
      expect([phone.gallery.length, publicPdfs().length]).toEqual([2, 1]);
    }));
});
