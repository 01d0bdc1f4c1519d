import { hash } from 'node:crypto';
import fc from 'fast-check';
import { reopenVisit } from '@/services/report/signatures';
import { pairPhoto, removePhoto, restorePhoto, shiftPhoto } from '@/services/review/photoCommands';
import { saveMarks } from '@/services/review/saveMarks';
import type { Services } from '@/services/services.types';
import { eraseVisit } from '@/services/storage/erase';
import { newPhone, restart, settle, shoot, shown } from '../field';
import { rows } from '../phone/sqlite';
import { phone, storedBytes, storedPaths } from '../phone/state';
import { NEW, OLD, pairPictures, pairScenes, previewHtml, twoVisits } from '../repeats';
import { arm, count, PhotoLost, storedOriginals, type Tally } from './faults';
import { HiddenParts } from './hidden';

// Two linked visits under kills, failed writes and a full disk. A scene "new-2 b" is a take of the photo "new-2",
// which the inspector shot as a repeat of "old-2". That, and not the app's pairing, is the truth.

/** Each action, with about the number of storage steps that it takes. */
const STEPS = {
  retake: 32,
  delete: 6,
  restore: 6,
  move: 6,
  hide: 18,
  unpair: 6,
  sign: 8,
  finalize: 45,
  erase: 20,
};
const HIDDEN = { turns: 0, shapes: [{ kind: 'hide', x: 0.1, y: 0.1, width: 0.3, height: 0.3 }] } as const;

const turn = fc
  .record({
    visitId: fc.constantFrom(OLD, NEW),
    act: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[]), 'finalize'),
    pick: fc.nat(11),
    fault: fc.constantFrom(null, 'kill', 'kill', 'fail', 'full'),
    share: fc.nat(99),
  })
  .map(({ share, ...rest }) => ({ ...rest, at: Math.floor((share / 100) * STEPS[rest.act]) }));
type Turn = typeof turn extends fc.Arbitrary<infer Value> ? Value : never;

const statusOf = (visitId: string) => rows('SELECT status FROM visits WHERE id = ?', [visitId])[0]?.status;
const sceneOf = ({ originalPath }) => shown(originalPath).name;
const photoName = (scene: string) => scene.split(' ')[0];
const liveRows = (visitId: string) =>
  rows('SELECT * FROM photos WHERE visitId = ? AND slot ORDER BY slot', [visitId]);

export const allOf = (visitId: string) => ({
  visit: rows('SELECT * FROM visits WHERE id = ?', [visitId]),
  photos: rows('SELECT * FROM photos WHERE visitId = ?', [visitId]),
  files: storedPaths()
    .filter((path) => path.includes(visitId))
    .map((path) => [path, hash('md5', storedBytes(path))]),
});

async function act(
  app: Services,
  { visitId, act, pick }: Turn,
  { unpaired, hidden }: { unpaired: Set<string>; hidden: HiddenParts },
) {
  if (act === 'erase') return pick < 4 ? eraseVisit(app, visitId) : undefined;
  if (statusOf(visitId) === 'finalized') await reopenVisit(app, visitId);
  if (act === 'finalize') return app.reports.finalize(visitId, 'unsigned');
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
  if (act === 'hide') await hidden.whileMarking(sceneOf(photo), HIDDEN, saveMarks(app, photo, HIDDEN));
  if (act === 'unpair') await pairPhoto(app.visits, photo, null).then(() => unpaired.add(name));
}

export async function restarted() {
  phone.freeBytes = 8e9;
  const app = await restart();
  await Promise.all([OLD, NEW].map((visitId) => app.folders.sweepOnce(visitId)));
  await settle();
  return app;
}

/** Earlier photos lie only beside a PDF, and the preview shows what that PDF has. */
export async function expectSoundReport(app: Services) {
  const folders = (ending: RegExp) =>
    storedPaths().flatMap((path) => (ending.test(path) ? path.replace(/[^/]+$/, '') : []));
  expect(folders(/\.pdf$/)).toEqual(expect.arrayContaining(folders(/then_\d\.jpg$/)));
  if (statusOf(NEW) !== 'finalized') return;
  const pdf = Buffer.from(storedBytes((await app.visits.require(NEW)).visit.pdfPath)).toString();
  expect(pairScenes(await previewHtml(app, NEW))).toEqual(pairScenes(pdf));
}

export async function expectTruePairs(app: Services, unpaired: Set<string>) {
  if (statusOf(NEW) === 'finalized') await reopenVisit(app, NEW);
  await app.reports.finalize(NEW, 'unsigned');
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

export const linkedSequence = fc.noBias(fc.array(turn, { minLength: 6, maxLength: 12 }));

export async function runLinkedSequence(turns: Turn[], tally: Tally) {
  await newPhone();
  let app = await twoVisits(3);
  const truth = { unpaired: new Set<string>(), hidden: new HiddenParts() };
  for (const next of turns) {
    const { visitId, fault, at } = next;
    if (!statusOf(visitId)) continue;
    const otherId = visitId === OLD ? NEW : OLD;
    const [other, scenes] = [allOf(otherId), allOf(visitId).photos.map(sceneOf)];
    // A deletion with no room at all may drop any visit's stamps, which are then made again.
    const isSpared = !fault || (fault === 'full' && ['erase', 'delete'].includes(next.act));
    const wasHit = isSpared ? () => false : arm({ kind: fault, at }, next.act === 'finalize' ? 2_000 : 60);
    await act(app, next, truth).catch((error) => wasHit() || Promise.reject(error));
    await settle();
    if (wasHit()) count(tally, fault!, `repeat-${next.act}`);
    if (fault) app = await restarted();

    const originals = storedOriginals();
    const lost = statusOf(visitId) ? scenes.filter((name) => !originals.includes(name)) : [];
    if (lost.length > 0) throw new PhotoLost(lost);
    truth.hidden.verifySent();
    expect(allOf(otherId)).toEqual(other);
    await expectSoundReport(app);
  }
  if (statusOf(NEW)) await expectTruePairs(app, truth.unpaired);
  await settle();
  truth.hidden.verifySent();
}
