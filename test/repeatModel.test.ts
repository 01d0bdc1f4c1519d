import { hash } from 'node:crypto';
import fc from 'fast-check';
import { reopenVisit } from '@/services/report/signatures';
import { pairPhoto, removePhoto, restorePhoto, shiftPhoto } from '@/services/review/photoCommands';
import { saveMarks } from '@/services/review/saveMarks';
import type { Services } from '@/services/services.types';
import { eraseVisit } from '@/services/storage/erase';
import { atEveryStep, newPhone, restart, settle, shoot, shown } from './field';
import { rows } from './phone/sqlite';
import { phone, storedBytes, storedPaths } from './phone/state';
import { NEW, OLD, pairPictures, pairScenes, previewHtml, twoVisits } from './repeats';

// Two linked visits under kills, failed writes and a full disk. A scene "new-2 b" is a take of the photo "new-2",
// which the inspector shot as a repeat of "old-2". That, and not the app's pairing, is the truth.

const ACTS = [
  'retake',
  'delete',
  'restore',
  'move',
  'hide',
  'unpair',
  'sign',
  'finalize',
  'finalize',
  'erase',
] as const;
const HIDDEN = { turns: 0, shapes: [{ kind: 'hide', x: 0.1, y: 0.1, width: 0.3, height: 0.3 }] } as const;

const turn = fc.record({
  visitId: fc.constantFrom(OLD, NEW),
  act: fc.constantFrom(...ACTS),
  pick: fc.nat(11),
  fault: fc.constantFrom(null, null, 'kill', 'fail', 'full'),
  at: fc.nat(14),
});
type Turn = typeof turn extends fc.Arbitrary<infer Value> ? Value : never;

const statusOf = (visitId: string) => rows('SELECT status FROM visits WHERE id = ?', [visitId])[0]?.status;
const sceneOf = ({ originalPath }) => shown(originalPath).name;
const photoName = (scene: string) => scene.split(' ')[0];
const liveRows = (visitId: string) =>
  rows('SELECT * FROM photos WHERE visitId = ? AND slot ORDER BY slot', [visitId]);

const allOf = (visitId: string) => ({
  visit: rows('SELECT * FROM visits WHERE id = ?', [visitId]),
  photos: rows('SELECT * FROM photos WHERE visitId = ?', [visitId]),
  files: storedPaths()
    .filter((path) => path.includes(visitId))
    .map((path) => [path, hash('md5', storedBytes(path))]),
});

async function act(app: Services, { visitId, act, pick }: Turn, unpaired: Set<string>) {
  if (act === 'erase') return pick < 4 ? eraseVisit(app, visitId) : undefined;
  if (statusOf(visitId) === 'finalized') await reopenVisit(app, visitId);
  if (act === 'finalize') return app.reports.finalize(visitId);
  if (act === 'sign') return app.signatures.save(visitId, `M10 10l0.1 0L200 ${90 + pick}`);
  const { photos } = await app.visits.require(visitId);
  const pool = photos.filter(({ state }) => state === (act === 'restore' ? 'removed' : 'live'));
  const photo = pool[pick % pool.length];
  if (!photo) return;
  const name = photoName(sceneOf(photo));
  if (act === 'retake') await shoot(app, `${name} ${photos.length}`, { visitId, lineageId: photo.lineageId });
  if (act === 'delete' && pool.length > 1) await removePhoto(app.visits, photo);
  if (act === 'restore') await restorePhoto(app.visits, photo);
  if (act === 'move') await shiftPhoto(app.visits, photo, 1);
  if (act === 'hide') await saveMarks(app, photo, HIDDEN);
  if (act === 'unpair') await pairPhoto(app.visits, photo, null).then(() => unpaired.add(name));
}

async function restarted() {
  phone.freeBytes = 8e9;
  const app = await restart();
  await Promise.all([OLD, NEW].map((visitId) => app.folders.sweepOnce(visitId)));
  await settle();
  return app;
}

/** Earlier photos lie only beside a PDF, and the preview shows what that PDF has. */
async function expectSoundReport(app: Services) {
  const folders = (ending: RegExp) =>
    storedPaths().flatMap((path) => (ending.test(path) ? path.replace(/[^/]+$/, '') : []));
  expect(folders(/\.pdf$/)).toEqual(expect.arrayContaining(folders(/then_\d\.jpg$/)));
  if (statusOf(NEW) !== 'finalized') return;
  const pdf = Buffer.from(storedBytes((await app.visits.require(NEW)).visit.pdfPath)).toString();
  expect(pairScenes(await previewHtml(app, NEW))).toEqual(pairScenes(pdf));
}

async function expectTruePairs(app: Services, unpaired: Set<string>) {
  if (statusOf(NEW) === 'finalized') await reopenVisit(app, NEW);
  await app.reports.finalize(NEW);
  expect(statusOf(NEW)).toBe('finalized');
  const pairs = liveRows(NEW).flatMap((now) => {
    const name = photoName(sceneOf(now));
    const earlier = liveRows(OLD).find((row) => photoName(sceneOf(row)) === name.replace('new', 'old'));
    return earlier && !unpaired.has(name) ? [earlier, now] : [];
  });
  expect(
    pairPictures(phone.printed.at(-1)!.html).map(({ name, boxes = [] }) => [name, boxes.length]),
  ).toEqual(pairs.map((row) => [sceneOf(row), JSON.parse(row.marks).shapes.length]));
}

test('whatever is done to one visit, and however it fails, the other stays as it was and the pairs stay true', async () => {
  const hits = { kill: 0, fail: 0, full: 0 };
  const property = fc.asyncProperty(
    fc.noBias(fc.array(turn, { minLength: 6, maxLength: 12 })),
    async (turns) => {
      await newPhone();
      let app = await twoVisits(3);
      const unpaired = new Set<string>();
      for (const next of turns) {
        if (!statusOf(next.visitId)) continue;
        const otherId = next.visitId === OLD ? NEW : OLD;
        const [other, steps, refused] = [allOf(otherId), phone.steps.length, phone.refusedWrites];
        // A deletion with no room at all may drop any visit's stamps, which are then made again.
        if (next.fault === 'full')
          phone.freeBytes = ['erase', 'delete'].includes(next.act) ? 8e9 : next.at * 600;
        else if (next.fault) phone.fault = { kind: next.fault, at: steps + next.at };
        await act(app, next, unpaired).catch((error) => next.fault ?? Promise.reject(error));
        await settle();
        if (next.fault) {
          const wasHit =
            next.fault === 'full' ? phone.refusedWrites > refused : phone.steps.length > steps + next.at;
          hits[next.fault] += Number(wasHit);
          app = await restarted();
        }
        expect(allOf(otherId)).toEqual(other);
        await expectSoundReport(app);
      }
      if (statusOf(NEW)) await expectTruePairs(app, unpaired);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
  expect(Math.min(hits.kill, hits.fail, hits.full)).toBeGreaterThan(2);
}, 300_000);

test('finalizing with pairs survives a kill or a failed write at every storage step', async () => {
  await atEveryStep(async (arm) => {
    const first = await twoVisits(1);
    const old = allOf(OLD);
    arm();
    await first.reports.finalize(NEW);
    const app = await restarted();
    await expectSoundReport(app);
    await expectTruePairs(app, new Set());
    expect(allOf(OLD)).toEqual(old);
  });
}, 300_000);
