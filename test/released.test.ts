import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import exifr from 'exifr';
import { isEventUnsure } from '@/rules/location/visitTimes';
import { signatureHolds } from '@/rules/report/signedContent';
import { deletePhoto, livePhotos, placePhoto, removedPhotos } from '@/rules/review/slots';
import { readSignature, reopenVisit } from '@/services/report/signatures';
import { needsOf } from '@/rules/stamp/photoNeeds';
import { progressText, uncheckedFailures } from '@/rules/stamp/photoStatus';
import { lastPhotos, pairsOf } from '@/rules/visit/repeat';
import { patchVisit } from '@/services/storage/visitStore';
import { startServices } from '@/services/start';
import { listRecentActivities, listVisits } from '@/services/storage/queries';
import { atEveryStep, fillIn, restart, shoot } from './field';
import { databaseBytes, resetDatabase, rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedBytes, storedPaths } from './phone/state';
import { NEW, previewHtml, startRepeat } from './repeats';
import { launch, sees, tap } from './screens';

// What released versions stored, written by scripts/saveReleasedData.ts. Never edit those files, and
// never weaken these tests: a change of format needs a migration that keeps them passing.

async function install(version: string) {
  const folder = path.join(__dirname, 'released', version);
  await resetDatabase(readFileSync(path.join(folder, 'inspections.db')));
  phone.settings = new Map(
    Object.entries(JSON.parse(readFileSync(path.join(folder, 'settings.json'), 'utf8'))),
  );
  phone.folders.add(`${DOCUMENTS}visits/`);
  for (const entry of readdirSync(path.join(folder, 'visits'), { recursive: true })) {
    const [file, uri] = [
      path.join(folder, 'visits', entry),
      `${DOCUMENTS}visits/${entry.replaceAll(path.sep, '/')}`,
    ];
    if (statSync(file).isDirectory()) phone.folders.add(`${uri}/`);
    else phone.disk.set(uri, new Uint8Array(readFileSync(file)));
  }
}

test('what 0.1.0 stored opens whole', async () => {
  await install('0.1.0');
  const files = storedPaths();
  const app = await restart();

  const summaries = await listVisits(app.database, 9);
  expect(summaries).toMatchObject([
    { activity: 'Site survey', status: 'draft', photoCount: 1, firstAddress: null },
    {
      activity: 'Stock inspection',
      status: 'finalized',
      photoCount: 2,
      firstAddress: '1 Main Rd, Pune 411001',
    },
  ]);
  const [draft, done] = await Promise.all(summaries.map(({ id }) => app.visits.require(id)));
  expect(draft).toMatchObject({
    visit: { loanAmountText: '1,5', loanAmount: null, pdfPath: null },
    photos: [{ slot: 1, lat: null, addressSource: 'none', coordFormat: 'dms' }],
  });
  expect(done.visit).toMatchObject({
    inspectorName: 'Test Inspector',
    pfNumber: '007A12',
    branchCode: '01234',
    loanAccountNo: '000123',
    loanAmount: 150000.5,
    loanType: 'Cash credit',
    remarks: 'पहली पंक्ति\nSecond line',
    signerName: 'Test Inspector',
  });
  const located = { lat: 18.5204, lon: 73.8567, accuracyM: 8, tzOffset: '+05:30', landmark: 'City Hall' };
  expect(livePhotos(done.photos)).toMatchObject([
    { ...located, slot: 1, caption: 'கடை முகப்பு', width: 300 },
    { ...located, slot: 2, caption: null, width: 400 },
  ]);
  expect(removedPhotos(done.photos)).toMatchObject([
    { removedAs: 'deleted', formerSlot: 2 },
    { removedAs: 'replaced', lineageId: livePhotos(done.photos)[0].lineageId },
  ]);

  for (const photo of [...draft.photos, ...done.photos]) {
    await app.stamps.ensure(photo);
    expect(storedPaths()).toEqual(
      expect.arrayContaining([photo.originalPath, photo.stampedPath, photo.thumbPath]),
    );
    const { DateTimeOriginal } = await exifr.parse(storedBytes(photo.stampedPath));
    expect(DateTimeOriginal.toISOString().slice(0, 19)).toBe(photo.capturedAt.slice(0, 19));
  }
  expect(storedPaths()).toEqual(files);
  expect(await readSignature(done.visit)).toMatch(/^M\d/);
  expect(Buffer.from(storedBytes(done.visit.pdfPath)).toString()).toMatch(/^%PDF-.*%%EOF/s);
  expect(app.profile.get()).toMatchObject({ branchCode: '0042', coordFormat: 'dms', onlineLookup: true });
  expect(await listRecentActivities(app.database)).toEqual(['Site survey', 'Stock inspection']);
  expect(await app.addresses.cached(located)).toMatchObject({ place: { landmark: 'City Hall' } });

  await reopenVisit(app, done.visit.id);
  await app.reports.finalize(done.visit.id);
  expect(phone.printed[0].html).toContain('1,50,000.50');
});

test('the migration from 0.1.0 gives the same data when it is killed or fails at any step', async () => {
  const stored = () => [
    ['visits', 'photos', 'geoCache', 'recentActivities'].map((table) => rows(`SELECT * FROM ${table}`)),
    storedPaths(),
  ];
  await install('0.1.0');
  await restart();
  const whole = stored();
  await atEveryStep(async (arm) => {
    await install('0.1.0');
    arm();
    await startServices().catch(() => {});
    await restart();
    expect(stored()).toEqual(whole);
  });
});

test("0.1.0's visits can be searched, and a deleted photo returns to its place", async () => {
  await install('0.1.0');
  const app = await restart();
  const [{ id, activity }, ...others] = await listVisits(app.database, 9, 'STOCK 000 123 pune');
  expect([activity, others]).toEqual(['Stock inspection', []]);
  const { photos } = await app.visits.require(id);
  const [deleted] = removedPhotos(photos);
  expect(livePhotos(placePhoto(photos, deleted.id))[1].id).toBe(deleted.id);
});

test('a draft signed in 0.1.0 is still signed, for as long as its content is the same', async () => {
  await install('0.1.0');
  // As the finalized visit was just before Generate PDF.
  rows("UPDATE visits SET status = 'draft', pdfPath = NULL, finalizedAt = NULL, finalizedOffset = NULL");
  rows("UPDATE visits SET loanAccountNo = '१२३४', remarks = 'one' || char(8206) || ' two'");
  await resetDatabase(databaseBytes());
  const app = await restart();
  const [, { id }] = await listVisits(app.database, 9);
  const record = await app.visits.require(id);
  const [{ id: photoId }] = livePhotos(record.photos);
  const changed = deletePhoto(record.photos, photoId);
  expect(
    [record.photos, changed, placePhoto(changed, photoId)].map((photos) =>
      signatureHolds({ ...record, photos }),
    ),
  ).toEqual([true, false, true]);

  // Every way into a draft saves its form.
  await fillIn(app, {}, id);
  await app.reports.finalize(id);
  expect(phone.printed[0].html).toContain(await readSignature(record.visit));
});

test.each(['0.1.0', '0.2.0'])(
  'a signature of %s keeps its typed signer and its addresses',
  async (version) => {
    await install(version);
    rows(`UPDATE visits SET status = 'draft', pdfPath = NULL, signerName = 'Branch Manager'
        ${version === '0.1.0' ? '' : ', isSignerTyped = 1'} WHERE status = 'finalized'`);
    await resetDatabase(databaseBytes());
    const app = await restart();
    const [, { id }] = await listVisits(app.database, 9);
    const record = await app.visits.require(id);
    const photos = record.photos.map((photo) => ({ ...photo, address: 'Found later' }));
    expect(signatureHolds({ ...record, photos })).toBe(false);
    await app.reports.finalize(id);
    expect(phone.printed[0].html).toMatch(/>Signed by<[^\n]*\n[^\n]*>Branch Manager</);
  },
);

test.each(['0.1.0', '0.2.0'])(
  'a visit finalized by %s can be repeated, and checks its account',
  async (version) => {
    await install(version);
    const app = await restart();
    const [, { id, loanAccountNo }] = await listVisits(app.database, 9);
    await startRepeat(app, id, NEW);
    const [{ lineageId }] = lastPhotos(await app.visits.require(NEW));
    await shoot(app, 'new', { visitId: NEW, pairedWith: lineageId });
    await app.reports.finalize(NEW);
    expect(phone.printed[0].html).toMatch(/Same place: 0 m from the last visit.*Then and now.*கடை/s);

    await fillIn(app, { loanAccountNo }, 'by hand');
    expect((await app.visits.require('by hand')).history?.ofAccount.map((visit) => visit.id)).toEqual([
      NEW,
      id,
    ]);
  },
);

test('a draft signed in 0.2.0 stays signed beside an earlier visit of its account, and says what came later', async () => {
  await install('0.2.0');
  rows(`UPDATE visits SET loanAmountText = '', loanAccountNo = '000123',
        signedContent = json_set(signedContent, '$.fields.loanAccountNo', '000123') WHERE status = 'draft'`);
  await resetDatabase(databaseBytes());
  const app = await restart();
  await app.reports.finalize((await listVisits(app.database, 9))[0].id);
  expect(phone.printed[0].html).toMatch(/Last visit.*This check was added after signing.*Signed by/s);
});

test("a wrong clock that 0.2.0 saw marks the visit's other photos, and leaves its signature and other visits alone", async () => {
  const errorMs = -3 * 86_400_000;
  await install('0.2.0');
  rows('DROP TRIGGER clock_error_never_changes');
  rows(`UPDATE photos SET clockErrorMs = ${errorMs} WHERE slot = 2`);
  await resetDatabase(databaseBytes());
  const app = await restart();
  const [other, done] = await Promise.all(
    (await listVisits(app.database, 9)).map(({ id }) => app.visits.require(id)),
  );
  const unsure = { errorMs, isSure: false };
  expect(livePhotos(done.photos).map(({ timeError }) => timeError)).toEqual([unsure, null, unsure]);
  expect([isEventUnsure(done.visit, 'started'), signatureHolds(done)]).toEqual([true, true]);
  expect([isEventUnsure(other.visit, 'started'), other.photos[0].timeError]).toEqual([false, null]);
});

test('cached addresses of 0.2.0 with a plus code, or the comma that followed one, are looked up again', async () => {
  await install('0.2.0');
  rows('DELETE FROM geoCache');
  const addresses = [
    'Shanti Niwas, C2HX+7M, Wadgaon',
    '، العليا، الرياض',
    'Plot 4+5, Wadgaon',
    'العليا، الرياض',
  ];
  addresses.forEach((address, key) =>
    rows(`INSERT INTO geoCache VALUES ('${key},0', NULL, '${address}', '')`),
  );
  await resetDatabase(databaseBytes());
  await restart();
  expect(rows('SELECT address FROM geoCache').map(({ address }) => address)).toEqual(addresses.slice(2));
});

test('a report of 0.1.0 is shared byte for byte, and its preview says that it looks different', async () => {
  await install('0.1.0');
  const stored = Buffer.from(storedBytes(storedPaths().find((name) => name.endsWith('.pdf'))!));
  await launch();
  await tap(/Finalized/, 'Share');
  expect(stored.equals(phone.disk.get(phone.shared[0].uri)!)).toBe(true);
  expect(sees(/An earlier version made this PDF/)).toBe(true);
});

test('what 0.2.0 stored opens whole', async () => {
  await install('0.2.0');
  const files = storedPaths();
  const app = await restart();
  const [draft, done] = await Promise.all(
    (await listVisits(app.database, 9)).map(({ id }) => app.visits.require(id)),
  );

  expect(draft).toMatchObject({
    visit: { status: 'draft', activity: 'Site survey', loanAmountText: '1,5', signedOffset: '+05:30' },
    photos: [{ slot: 1, lat: null, coordFormat: 'dms' }],
  });
  // Its amount was typed after it was signed.
  expect([signatureHolds(draft), signatureHolds(patchVisit(draft, { loanAmountText: '' }))]).toEqual([
    false,
    true,
  ]);
  expect(done.visit).toMatchObject({
    status: 'finalized',
    borrower: 'श्री गणेश Traders',
    loanAmount: 150000.5,
    reportLayout: 2,
  });
  expect([signatureHolds(done), await readSignature(done.visit)]).toEqual([
    true,
    expect.stringMatching(/^M\d/),
  ]);
  expect(livePhotos(done.photos).map((photo) => [photo.caption, photo.isQualityAccepted])).toEqual([
    ['கடை முகப்பு', false],
    [null, true],
    [null, false],
  ]);
  const [deleted, replaced] = removedPhotos(done.photos);
  expect([deleted.removedAs, replaced.removedAs]).toEqual(['deleted', 'replaced']);
  expect(livePhotos(placePhoto(done.photos, deleted.id))[1].id).toBe(deleted.id);

  for (const photo of [...draft.photos, ...done.photos]) await app.stamps.ensure(photo);
  await app.folders.sweepOnce(draft.visit.id);
  await app.folders.sweepOnce(done.visit.id);
  expect(storedPaths()).toEqual(files);
  expect(await listVisits(app.database, 9, 'गणेश 000123 pune')).toMatchObject([{ id: done.visit.id }]);
});

test("0.2.0's photos lose their old measures and are due a check if reopened, and an accepted warning stays accepted", async () => {
  await install('0.2.0');
  const app = await restart();
  const [, { id }] = await listVisits(app.database, 9);
  const finalized = await app.visits.require(id);
  const failures = uncheckedFailures(finalized, []);
  expect(
    livePhotos(finalized.photos).map((photo) => [
      photo.brightness,
      photo.sharpness,
      progressText(photo, failures[photo.id]),
    ]),
  ).toEqual(Array(3).fill([null, null, null]));

  await reopenVisit(app, id);
  const reopened = livePhotos((await app.visits.require(id)).photos);
  expect(reopened.map((photo) => [needsOf(photo, true, false), photo.isQualityAccepted])).toEqual([
    [['check'], false],
    [['check'], true],
    [['check'], false],
  ]);
});

test('what 0.3.0 stored opens whole', async () => {
  await install('0.3.0');
  const files = storedPaths();
  const app = await restart();
  const records = await Promise.all(
    (await listVisits(app.database, 9)).map(({ id }) => app.visits.require(id)),
  );
  const [draft, repeat, first] = records;

  expect(draft.visit).toMatchObject({ status: 'draft', activity: 'Site survey', loanAmountText: '1,5' });
  expect([patchVisit(draft, { loanAmountText: '' }), repeat, first].map(signatureHolds)).toEqual([
    true,
    true,
    true,
  ]);
  const [marked] = livePhotos(first.photos);
  expect(marked).toMatchObject({
    caption: 'கடை முகப்பு',
    marks: { turns: 1, shapes: [{ kind: 'hide' }, { kind: 'circle' }] },
  });
  expect(removedPhotos(first.photos).map(({ removedAs }) => removedAs)).toEqual(['deleted', 'replaced']);
  expect(pairsOf(repeat).map(({ earlier }) => earlier.id)).toEqual([marked.id]);
  expect(repeat.visit.issuedPdfs).toMatchObject([
    { revision: 1, isSigned: false },
    { revision: 2, isSigned: true },
  ]);
  expect(await previewHtml(app, repeat.visit.id)).toMatch(/Revision 2.*Same place.*Then and now.*Signed by/s);

  for (const { visit, photos } of records) {
    for (const photo of photos) await app.stamps.ensure(photo);
    await app.folders.sweepOnce(visit.id);
  }
  expect(storedPaths()).toEqual(files);
  expect(await listVisits(app.database, 9, 'गणेश 000123 pune')).toHaveLength(2);
});
