import { lapseText, signatureHolds } from '@/rules/report/signedContent';
import { elsewhereText, lastVisitWarnings, siteCheck } from '@/rules/review/sameSite';
import { alreadySentText } from '@/rules/stamp/sentCopies';
import { lastPhotos, pairsOf, unrepeatedPhotos } from '@/rules/visit/repeat';
import { previewOf } from '@/services/report/reportPreview';
import { reopenVisit } from '@/services/report/signatures';
import {
  pairPhoto,
  removePhoto,
  restorePhoto,
  saveCaption,
  shiftPhoto,
} from '@/services/review/photoCommands';
import { saveMarks } from '@/services/review/saveMarks';
import type { Services } from '@/services/services.types';
import { eraseVisit } from '@/services/storage/erase';
import { files } from '@/services/storage/files';
import { ACCOUNT_SITES } from '@/services/storage/history';
import { listVisits } from '@/services/storage/queries';
import { listLaterCopies } from '@/services/storage/repeatQueries';
import type { VisitRecord } from '@/types/visit.types';
import { fillIn, FIX, pass, settle, shoot, startWithVisit } from './field';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedBytes, storedPaths } from './phone/state';
import {
  ACCOUNT,
  NEW,
  OLD,
  pairPictures,
  pairScenes,
  photosOf,
  previewHtml,
  startRepeat,
  twoVisits,
} from './repeats';
import { FIELDS } from './samples';

const INK = 'M10 10l0.1 0L200 90';
const DAY_MS = 86_400_000;
const HIDDEN = { turns: 0, shapes: [{ kind: 'hide', x: 0.1, y: 0.1, width: 0.3, height: 0.3 }] } as const;
const north = (metres: number, changes = {}) => ({ ...FIX, lat: FIX.lat + metres / 111_195, ...changes });
// Stamps that are still being made would count against the next test's phone.
afterEach(settle);

const lastPrinted = () => phone.printed.at(-1)!.html;

/** As an open screen holds it. */
async function watched(app: Services, visitId: string) {
  const record = app.visits.watch(visitId);
  record.subscribe(() => {});
  await settle();
  return () => record.get() as VisitRecord;
}

async function byHand(app: Services, visitId: string, loanAccountNo: string, fix: object | null = FIX) {
  await fillIn(app, { ...FIELDS, loanAccountNo }, visitId);
  await shoot(app, visitId, { visitId, fix });
  return app.visits.require(visitId);
}

async function finalizedByHand(...visit: Parameters<typeof byHand>) {
  await byHand(...visit);
  await visit[0].reports.finalize(visit[1]);
}

test('a pairing stays with its photo through a retake, a move, Delete and Restore, and can be changed', async () => {
  const app = await twoVisits(3);
  const record = await watched(app, NEW);
  const pairs = () =>
    pairsOf(record())
      .map(({ earlier, now }) => `${earlier.slot}:${now.slot}`)
      .join();
  const [first] = await photosOf(app, NEW);
  await shoot(app, 'again', { visitId: NEW, lineageId: first.lineageId });
  const [retaken] = await photosOf(app, NEW);
  await shiftPhoto(app.visits, retaken, 2);
  expect(pairs()).toBe('2:1,3:2,1:3');
  await removePhoto(app.visits, retaken);
  expect(unrepeatedPhotos(record()).map(({ slot }) => slot)).toEqual([1]);
  await restorePhoto(app.visits, first);
  expect(pairs()).toBe('2:1,3:2,1:3');
  await pairPhoto(app.visits, first, null);
  await restorePhoto(app.visits, retaken);
  expect(pairs()).toBe('2:1,3:2');
});

test('the report has the pairs between the photos and the signature, and no earlier photo goes to the gallery again', async () => {
  const app = await twoVisits(4, north(2_300));
  const inGallery = phone.gallery.length;
  await app.signatures.save(NEW, INK);
  await app.reports.finalize(NEW);
  const pages = lastPrinted().split('<svg').slice(1);
  expect(pages.map((page) => [pairScenes(page).join(), page.includes(INK)])).toEqual([
    ...Array(3).fill(['', false]),
    ['old-1,new-1,old-2,new-2,old-3,new-3', false],
    ['old-4,new-4', true],
  ]);
  expect(pages[0]).toMatch(/Last visit.*06 Jan 2027.*Elsewhere: 2.3 km from the last visit/s);
  await settle();
  expect([phone.gallery.length - inGallery, phone.heldImages]).toEqual([4, 0]);
});

test.each([
  [north(12), 'Same place: 12 m from the last visit'],
  [north(900, { accuracyM: 1_500 }), '900 m from the last visit. It may be the same place'],
  [north(0, { accuracyM: 1_500 }), '0 m from the last visit. It may be the same place'],
  [north(0, { mocked: true }), 'could not be checked: no photo of this visit'],
  [null, 'could not be checked: no photo of this visit'],
])('page 1 of a visit by hand at %j says "%s"', async (fix, text) => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'first', ACCOUNT);
  expect(lastPrinted()).not.toContain('Last visit');
  await finalizedByHand(app, 'second', 'cc 0012 ३४५६', fix);
  expect(lastPrinted()).toContain(text);
});

test.each([
  ['123', '123'],
  ['0000-00', '0000-00'],
  ['NA', 'NA'],
  ['', ''],
  ['123456', '1234567'],
])('accounts "%s" and "%s" link nothing', async (first, second) => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'first', first);
  expect(siteCheck(await byHand(app, 'second', second, north(2_300)))).toBeNull();
});

test('a visit by hand goes by the nearest finalized visit of its account, through an index', async () => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'shop', ACCOUNT);
  await finalizedByHand(app, 'godown', ACCOUNT, north(9_000));
  await byHand(app, 'unfinished', ACCOUNT, north(2_300));
  const record = await byHand(app, 'today', ACCOUNT, north(2_300));
  expect(siteCheck(record)).toMatchObject({ visitId: 'shop', outcome: 'elsewhere', isLatest: false });
  expect([elsewhereText(record), elsewhereText(record, north(9_010))]).toEqual([
    '2.3 km from the last visit to the nearest site',
    null,
  ]);
  const plan = rows(`EXPLAIN QUERY PLAN ${ACCOUNT_SITES}`).map(({ detail }) => detail);
  expect(plan.filter((step) => /SCAN|TEMP B-TREE/.test(step))).toEqual([]);
  expect(plan.join()).toContain('account_visits');
});

test("an account's mocked and removed photos place no visit, and a later visit is not the last one", async () => {
  const app = await startWithVisit();
  const [removed] = (await byHand(app, 'first', ACCOUNT, north(2_300))).photos;
  await removePhoto(app.visits, removed);
  await byHand(app, 'first', ACCOUNT, north(2_300, { mocked: true }));
  await finalizedByHand(app, 'first', ACCOUNT);
  await finalizedByHand(app, 'second', ACCOUNT, north(2_300));
  expect(lastPrinted()).toContain('Elsewhere: 2.3 km');
  await reopenVisit(app, 'first');
  await app.reports.finalize('first');
  expect(lastPrinted()).not.toContain('Last visit');
});

test("the last visit's date is marked if its own report marked it", async () => {
  const app = await twoVisits(1);
  const measured = { id: 'a', from: 0, to: 0, followsPause: true, errorMs: -3 * DAY_MS, isAgreed: false };
  const afterSleep = { ...measured, id: 'b', from: 900_000, to: 900_000, errorMs: null };
  const clock = { spans: [measured, afterSleep], events: { started: { spanId: 'b', wall: 900_000 } } };
  rows('UPDATE visits SET clock = ? WHERE id = ?', [JSON.stringify(clock), OLD]);
  await finalizedByHand(app, 'by hand', ACCOUNT);
  await app.reports.finalize(NEW);
  expect(phone.printed.map(({ html }) => html.includes('>06 Jan 2027 (clock may be wrong)<'))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a visit that is surely here is named before a later one that only may be', async () => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'shop', ACCOUNT);
  await finalizedByHand(app, 'indoors', ACCOUNT, north(1_800, { accuracyM: 2_000 }));
  await finalizedByHand(app, 'today', ACCOUNT, north(12));
  expect(lastPrinted()).toMatch(/not its latest.*Same place: 12 m from that visit/s);
});

test('once the repeated visit is deleted, an older one of the account is not called the last', async () => {
  const app = await twoVisits(1);
  await app.reports.finalize(NEW);
  await startRepeat(app, NEW, 'third');
  await shoot(app, 'third', { visitId: 'third' });
  await eraseVisit(app, NEW);
  await app.reports.finalize('third');
  expect(lastPrinted()).toMatch(/not its latest.*Same place: 0 m from that visit/s);
});

test.each([
  ['is deleted', (app) => eraseVisit(app, OLD), []],
  ['gets a box', (app, photo) => saveMarks(app, photo, HIDDEN), [1, 0]],
  ['loses the photo', (app, photo) => removePhoto(app.visits, photo), []],
])('a report is made again if the last visit %s while it prints', async (_, change, boxCounts) => {
  const app = await twoVisits(1);
  await reopenVisit(app, OLD);
  const [earlier] = await photosOf(app, OLD);
  const { adopt } = files;
  jest.spyOn(files, 'adopt').mockImplementationOnce((...pdf) => {
    void change(app, earlier);
    return settle().then(() => adopt(...pdf));
  });
  await app.reports.finalize(NEW);
  expect(app.reports.progress.get()[NEW]).toMatchObject({ message: expect.stringContaining('changed') });
  await app.reports.finalize(NEW);
  expect(pairPictures(lastPrinted()).map(({ boxes = [] }) => boxes.length)).toEqual(boxCounts);
  expect(lastPrinted()).not.toContain('Revision');
});

test('another account ends the link, and typing the first again brings it back', async () => {
  const app = await twoVisits(1, north(2_300));
  const record = await watched(app, NEW);
  await fillIn(app, { loanAccountNo: '99887766' }, NEW);
  expect([lastPhotos(record()), lastVisitWarnings(record())]).toEqual([[], []]);
  await fillIn(app, { loanAccountNo: 'cc00123456' }, NEW);
  expect([pairsOf(record()).length, lastVisitWarnings(record())]).toEqual([
    1,
    ['2.3 km from the last visit'],
  ]);
});

test.each([
  ['its caption', (app, photo) => saveCaption(app.visits, photo, () => 'Lintel level')],
  ['a mark', (app, photo) => saveMarks(app, photo, HIDDEN)],
  ['a retake', (app, { lineageId }) => shoot(app, 'old-again', { lineageId })],
  ['Delete', (app, photo) => removePhoto(app.visits, photo)],
  ['deleting the visit', (app) => eraseVisit(app, OLD)],
])(
  'reopening the last visit costs no signature, but changing an earlier photo by %s does',
  async (_, change) => {
    const app = await twoVisits();
    const record = await watched(app, NEW);
    await app.signatures.save(NEW, INK);
    await reopenVisit(app, OLD);
    await fillIn(app, { remarks: 'Corrected', loanAccountNo: '55556666' }, OLD);
    expect(signatureHolds(record())).toBe(true);
    await change(app, (await photosOf(app, OLD))[0]);
    expect(lapseText(record())).toMatch(/Changed after signing: the last visit\. Sign again\.$/);
    await app.reports.finalize(NEW);
    expect(record().visit.status).toBe('draft');
    await app.reports.finalize(NEW, 'unsigned');
    expect(lastPrinted()).toMatch(/Last visit.*Not signed/s);
  },
);

test('a visit by hand keeps its signature while the visit that it was checked against is reopened', async () => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'first', ACCOUNT);
  await byHand(app, 'second', ACCOUNT);
  await settle();
  await app.signatures.save('second', INK);
  await reopenVisit(app, 'first');
  await app.reports.finalize('second');
  expect(lastPrinted()).toMatch(/Same place.*Signed by/s);
});

test('a visit by hand loses its signature with the visit that it was checked against', async () => {
  const app = await startWithVisit();
  await finalizedByHand(app, 'first', ACCOUNT);
  await byHand(app, 'second', ACCOUNT, north(2_300));
  await settle();
  await app.signatures.save('second', INK);
  await eraseVisit(app, 'first');
  expect(lapseText(await app.visits.require('second'))).toContain('after signing: the last visit.');
});

test('a changed pairing ends the signature until it is taken back', async () => {
  const app = await twoVisits();
  const [first, second] = await photosOf(app, NEW);
  await app.signatures.save(NEW, INK);
  await pairPhoto(app.visits, first, second.pairedWith);
  expect(lapseText(await app.visits.require(NEW))).toContain('a pairing. Sign again, or undo the change.');
  await pairPhoto(app.visits, first, first.pairedWith);
  expect(await app.signatures.read(NEW)).toBe(INK);
});

test('an earlier photo keeps its flag under Then and now', async () => {
  const app = await startWithVisit();
  await finalizedByHand(app, OLD, ACCOUNT, north(0, { accuracyM: 900 }));
  await startRepeat(app, OLD, NEW);
  await shoot(app, 'new', { visitId: NEW, pairedWith: (await photosOf(app, OLD))[0].lineageId });
  await app.reports.finalize(NEW);
  expect(lastPrinted()).toMatch(/>Then and now<.*>Flagged: Weak.*>Now, photo 1/s);
});

test('a draft drops the pairs that are gone, says so, and still makes its report', async () => {
  const app = await twoVisits(3);
  const record = await watched(app, NEW);
  await reopenVisit(app, OLD);
  await removePhoto(app.visits, (await photosOf(app, OLD))[1]);
  expect(lastVisitWarnings(record())).toEqual(['Photo 2 is no longer paired: its earlier photo was deleted']);
  await eraseVisit(app, OLD);
  expect(lastVisitWarnings(record())).toEqual([
    expect.stringMatching(/^Photos 1, 2, 3 are no longer paired/),
  ]);
  await app.reports.finalize(NEW);
  expect([pairScenes(lastPrinted()), lastPrinted()]).toEqual([
    [],
    expect.stringContaining('the last visit was deleted'),
  ]);
});

test('what is hidden in an earlier photo stays hidden, also when its small copy was made before', async () => {
  const app = await twoVisits(1);
  app.reports.prepare(NEW);
  await settle();
  await reopenVisit(app, OLD);
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 1_000));
  await saveMarks(app, (await photosOf(app, OLD))[0], HIDDEN);
  await Promise.all([app.reports.finalize(NEW), pass(1_000)]);
  expect(pairPictures(lastPrinted()).map(({ boxes = [] }) => boxes.length)).toEqual([1, 0]);
  expect(lastPrinted()).toContain('>Part hidden by');
});

test('a box added to an earlier photo names the later report that shows it, also once that visit is reopened', async () => {
  const app = await twoVisits();
  const [first, second] = await photosOf(app, OLD);
  await reopenVisit(app, OLD);
  await saveMarks(app, second, HIDDEN);
  await app.reports.finalize(NEW);
  await reopenVisit(app, NEW);
  const said = async (photo) => alreadySentText(await listLaterCopies(app.database, photo), HIDDEN);
  expect([await said(first), await said(second)]).toEqual([
    expect.stringContaining("in a later visit's report"),
    null,
  ]);
});

test('an earlier photo whose files are lost blocks nothing, and the report says so in its place', async () => {
  const app = await twoVisits();
  const [{ originalPath, stampedPath }] = await photosOf(app, OLD);
  for (const path of [originalPath, stampedPath]) phone.disk.delete(DOCUMENTS + path);
  await app.reports.finalize(NEW);
  expect(pairScenes(lastPrinted())).toEqual(['new-1', 'old-2', 'new-2']);
  expect(lastPrinted()).toContain('could not be read');
});

test('a finalized report and its preview outlive the last visit, whose delete dialog can say so', async () => {
  const app = await twoVisits();
  const counts = async () =>
    (await listVisits(app.database, 9)).map(({ laterReportCount }) => laterReportCount);
  expect(await counts()).toEqual([0, 0]);
  await app.signatures.save(NEW, INK);
  await app.reports.finalize(NEW);
  expect(await counts()).toEqual([0, 1]);
  const { pdfPath } = (await app.visits.require(NEW)).visit;
  const pdf = Buffer.from(storedBytes(pdfPath));
  await eraseVisit(app, OLD);

  const withoutPictures = (html: string) => html.replace(/<image [^>]+>/g, '');
  const preview = await previewHtml(app, NEW);
  expect(pdf.equals(storedBytes(pdfPath))).toBe(true);
  expect(withoutPictures(preview)).toBe(withoutPictures(lastPrinted()));
  expect(pairScenes(preview)).toEqual(['old-1', 'new-1', 'old-2', 'new-2']);

  phone.disk.delete(DOCUMENTS + storedPaths().find((path) => path.endsWith('then_1.jpg')));
  expect((await previewOf(app, NEW)).caveats).toEqual([
    expect.stringContaining('earlier photo’s file is missing'),
  ]);
});

test('a third visit repeats the second', async () => {
  const app = await twoVisits(1);
  await app.reports.finalize(NEW);
  jest.setSystemTime(Date.now() + 90 * DAY_MS);
  await startRepeat(app, NEW, 'visit-3');
  const [{ lineageId }] = lastPhotos(await app.visits.require('visit-3'));
  await shoot(app, 'third', { visitId: 'visit-3', pairedWith: lineageId });
  await app.reports.finalize('visit-3');
  expect(pairScenes(lastPrinted())).toEqual(['new-1', 'third']);
  expect(lastPrinted()).toMatch(/>Then<.*>06 Jan 2027<.*>Now, photo 1<.*>06 Apr 2027</s);
});
