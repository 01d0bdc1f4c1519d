import { removePhoto, restorePhoto } from '@/services/review/photoCommands';
import { erasePhoto, eraseVisit } from '@/services/storage/erase';
import { listVisits } from '@/services/storage/queries';
import { atEveryStep, fillIn, live, pass, restart, shootAll, shown, startWithVisit, VISIT } from './field';
import { storeAsFormat } from './model/oldFormats';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedBytes, storedPaths } from './phone/state';
import { FIELDS } from './samples';

const reserveFiles = () => [...phone.disk.keys()].filter((uri) => uri.includes('/reserve/'));
const reserveBytes = () => reserveFiles().reduce((sum, uri) => sum + phone.disk.get(uri)!.length, 0);
const originals = () => storedPaths().filter((path) => path.endsWith('original.jpg'));

function fillDiskAndReserve() {
  for (const uri of reserveFiles()) phone.disk.delete(uri);
  phone.freeBytes = 0;
}

test('a deletion takes the reserve back, and its Undo works too', async () => {
  const app = await startWithVisit();
  const [photo] = await shootAll(app, 'a');
  const held = reserveBytes();
  phone.freeBytes = 0;
  await removePhoto(app.visits, photo);
  expect([await live(app), reserveBytes()]).toEqual([[], held]);
  await restorePhoto(app.visits, photo);
  expect([(await live(app)).length, reserveBytes()]).toEqual([1, held]);
});

test('data of an earlier format opens on a full disk, and can be deleted', async () => {
  await shootAll(await startWithVisit(), 'a');
  await storeAsFormat(1);
  phone.freeBytes = 0;
  await eraseVisit(await restart(), VISIT);
  expect(storedPaths()).toEqual([]);
});

describe('with no room and no reserve', () => {
  test("Delete and Delete forever work, at the cost of that photo's own pictures", async () => {
    const app = await startWithVisit();
    const [kept, deleted] = await shootAll(app, 'kept', 'deleted');
    const filesOfKept = storedPaths().filter((path) => path.includes(kept.id));
    fillDiskAndReserve();
    await removePhoto(app.visits, deleted);
    expect(storedPaths().sort()).toEqual([...filesOfKept, deleted.originalPath].sort());
    fillDiskAndReserve();
    await erasePhoto(app, deleted);
    expect([originals(), rows('SELECT id FROM photos')]).toEqual([[kept.originalPath], [{ id: kept.id }]]);
  });

  test("a visit without files is deleted after a restart, and another's pictures are made again", async () => {
    const first = await startWithVisit();
    await fillIn(first, FIELDS, 'empty');
    await shootAll(first, 'a');
    fillDiskAndReserve();
    const app = await restart();
    await eraseVisit(app, 'empty');
    expect(await listVisits(app.database, 9)).toMatchObject([{ id: VISIT }]);

    phone.freeBytes = 8e9;
    await app.reports.finalize(VISIT);
    expect(shown((await live(app))[0].stampedPath).name).toBe('a');
  });

  test('nothing goes that cannot be made again, and the deletion fails instead', async () => {
    const app = await startWithVisit();
    await fillIn(app, FIELDS, 'empty');
    const [gone, cutOff] = await shootAll(app, 'gone', 'cut off');
    await app.reports.finalize(VISIT);
    await pass(1_000);
    phone.disk.delete(DOCUMENTS + gone.originalPath);
    phone.disk.set(DOCUMENTS + cutOff.originalPath, storedBytes(cutOff.originalPath).slice(0, -9));
    const before = storedPaths();
    fillDiskAndReserve();
    await expect(eraseVisit(app, 'empty')).rejects.toThrow('disk is full');
    expect(storedPaths()).toEqual(before);
  });

  test('a kill or a failure at any step costs no original before the deletion is stored', () =>
    atEveryStep(async (arm) => {
      const app = await startWithVisit();
      await shootAll(app, 'a', 'b');
      const before = originals();
      fillDiskAndReserve();
      arm();
      await eraseVisit(app, VISIT).catch(() => {});
      const isKept = (await listVisits((await restart()).database, 9)).length === 1;
      expect(originals()).toEqual(isKept ? before : []);
    }));
});
