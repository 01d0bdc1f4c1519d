import { deletePhoto } from '@/rules/review/slots';
import { reopenVisit } from '@/services/report/signatures';
import { removePhoto } from '@/services/review/photoCommands';
import { erasePhoto, eraseRemovedPhotos, eraseVisit } from '@/services/storage/erase';
import { listRecentActivities, listVisits, rememberActivity } from '@/services/storage/queries';
import { measureRemoved } from '@/services/storage/removedSpace';
import {
  fillIn,
  atEveryStep,
  FIX,
  live,
  restart,
  settle,
  shoot,
  shootAll,
  shown,
  startWithVisit,
  VISIT,
} from './field';
import { databaseBytes, rows } from './phone/sqlite';
import { phone, storedBytes, storedPaths } from './phone/state';
import { FIELDS } from './samples';

const originals = () =>
  storedPaths()
    .filter((path) => path.endsWith('original.jpg'))
    .map((path) => shown(path).name)
    .sort();

const failToDeleteFiles = () =>
  jest.spyOn(phone.disk, 'delete').mockImplementation(() => {
    throw new Error('Unable to delete');
  });

/** Holds "kept", with "deleted" and "replaced" in Removed. */
async function withRemoved() {
  const app = await startWithVisit();
  const [deleted, replaced] = await shootAll(app, 'deleted', 'replaced');
  await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, deleted.id));
  await shoot(app, 'kept', { lineageId: replaced.lineageId });
  await settle();
  return { app, deleted };
}

describe('deleting a visit', () => {
  test('takes along its activity, its cached addresses and its bytes, and leaves those of others', async () => {
    const app = await startWithVisit();
    await rememberActivity(app.database, FIELDS.activity);
    await shootAll(app, 'other');
    await app.addresses.find({ lat: 18.5214, lon: 73.8567 });

    const secret = {
      activity: 'Recovery visit – Zubin Wadia',
      borrower: 'Zubin Wadia',
      loanAccountNo: '77665544',
    };
    for (let typed = 1; typed <= 28; typed += 1) {
      await fillIn(
        app,
        {
          ...FIELDS,
          ...secret,
          activity: secret.activity.slice(0, typed),
        },
        'gone',
      );
      // Rows come and grow around it, so that pages split and move.
      for (let other = 0; other < 6; other += 1) {
        const fields = { ...FIELDS, borrower: 'x'.repeat(typed * 2), remarks: 'y'.repeat(typed * 20) };
        await fillIn(app, fields, `other-${(typed * other) % 60}`);
      }
    }
    await rememberActivity(app.database, 'Recovery visit – Zubin');
    await rememberActivity(app.database, secret.activity);
    await shoot(app, 'secret', { visitId: 'gone', fix: { ...FIX, lat: 19.0769 } });
    await settle();

    await eraseVisit(app, 'gone');
    expect(await listRecentActivities(app.database)).toEqual([FIELDS.activity]);
    expect(rows('SELECT key FROM geoCache')).toEqual([{ key: '18.5204,73.8567' }]);
    expect(
      Buffer.from(databaseBytes())
        .toString('latin1')
        .match(/zubin|77665544|19\.0769|9 Main Rd/gi),
    ).toBeNull();
  });

  test('says that it is gone when only its files could not be erased, and finishes at the next start', async () => {
    const { app } = await withRemoved();
    const remove = failToDeleteFiles();
    await expect(eraseVisit(app, VISIT)).rejects.toThrow(/^Visit deleted, but .* next start/);
    remove.mockRestore();
    expect(await listVisits(app.database, 9)).toEqual([]);
    await restart();
    expect(storedPaths()).toEqual([]);
  });
});

describe('on a full disk', () => {
  test('Delete, Delete forever and deleting a visit work', async () => {
    const { app, deleted } = await withRemoved();
    phone.freeBytes = 0;
    await erasePhoto(app, deleted);
    expect(originals()).toEqual(['kept', 'replaced']);
    phone.freeBytes = 0;
    const [kept] = await live(app);
    await removePhoto(app.visits, kept);
    await erasePhoto(app, kept);
    expect(originals()).toEqual(['replaced']);
    phone.freeBytes = 0;
    await eraseVisit(app, VISIT);
    expect([storedPaths(), rows('SELECT id FROM visits')]).toEqual([[], []]);
  });

  test("no original goes before the inspector's word is stored", () =>
    atEveryStep(async (arm) => {
      const { app } = await withRemoved();
      phone.freeBytes = 0;
      arm();
      await eraseVisit(app, VISIT).catch(() => {});
      const isKept = (await listVisits((await restart()).database, 9)).length === 1;
      expect(originals()).toEqual(isKept ? ['deleted', 'kept', 'replaced'] : []);
    }));
});

describe('erasing removed photos', () => {
  test("counts and erases those of finalized visits, and no draft's or report's", async () => {
    const { app } = await withRemoved();
    expect(await measureRemoved(app.database)).toEqual({ photos: [], bytes: 0 });
    await app.reports.finalize(VISIT);
    const sizes = () => storedPaths().reduce((sum, path) => sum + storedBytes(path).length, 0);
    const [before, offered] = [sizes(), await measureRemoved(app.database)];

    phone.freeBytes = 0;
    expect(await eraseRemovedPhotos(app, offered.photos)).toBe(2);
    expect([originals(), before - sizes()]).toEqual([['kept'], offered.bytes]);
    expect(storedPaths().filter((path) => path.endsWith('.pdf'))).toHaveLength(1);
  });

  test('counts a photo that has left the app, even if its files must wait', async () => {
    const { app } = await withRemoved();
    await app.reports.finalize(VISIT);
    const { photos } = await measureRemoved(app.database);
    const remove = failToDeleteFiles();
    await expect(eraseRemovedPhotos(app, photos)).rejects.toThrow(
      /^2 of 2 photos deleted. Not all .* next start/,
    );
    remove.mockRestore();
    await restart();
    expect(originals()).toEqual(['kept']);
  });

  test('spares a visit that was reopened since it was counted', async () => {
    const { app } = await withRemoved();
    await app.reports.finalize(VISIT);
    const { photos } = await measureRemoved(app.database);
    await reopenVisit(app, VISIT);
    expect([await eraseRemovedPhotos(app, photos), originals()]).toEqual([
      0,
      ['deleted', 'kept', 'replaced'],
    ]);
  });
});
