import { openDatabaseAsync } from 'expo-sqlite';
import { elsewhereText } from '@/rules/review/sameSite';
import { deletePhoto } from '@/rules/review/slots';
import { FOLDING_VERSION, searchText } from '@/rules/visit/search';
import { startServices } from '@/services/start';
import { migrate } from '@/services/storage/database';
import { MIGRATIONS } from '@/services/storage/migrations';
import { listVisits } from '@/services/storage/queries';
import { atEveryStep, fillIn, FIX, restart, settle, shoot, shootAll, startWithVisit, VISIT } from './field';
import { storeAsFormat } from './model/oldFormats';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';
import { FIELDS } from './samples';

const texts = () => rows('SELECT searchText FROM visits ORDER BY seq').map((row) => row.searchText);
const found = async (app, query: string) => (await listVisits(app.database, 9, query)).map(({ id }) => id);

/** Photos at 4 and 7 Main Rd, and a removed one at 9 Main Rd. */
async function withRemovedPhoto() {
  const app = await startWithVisit();
  await shoot(app, 'removed', { fix: { ...FIX, lat: 19.0769 } });
  await shoot(app, 'first', { fix: { ...FIX, lat: 19.0767 } });
  const [removed] = await shootAll(app, 'second');
  await app.visits.changeDraftPhotos(VISIT, (photos) => deletePhoto(photos, removed.id));
  await settle();
  return app;
}

function foldOtherwise() {
  rows("UPDATE visits SET searchText = 'stale', accountKey = NULL");
  rows('UPDATE searchFolding SET version = version - 1');
}

test('a change to the folding comes with a new FOLDING_VERSION', () => {
  const sample = [
    'JOSÉ D’Souza & Sons',
    'CC/00 12-३४',
    'श्री गणेश\u200c ज़मीन ट्रेडर्स',
    'ΟΔΥΣΣΕΑΣ Straße',
    'ＡＢ (x)',
  ];
  expect([FOLDING_VERSION, searchText(sample).normalize()]).toEqual([
    3,
    ' jose d souza and sons\n cc 00 12 34\n शरी गणेश जमीन टरेडरस\n οδυσσεασ strasse\n ab x\n’&/-()',
  ]);
});

test("opening 0.1.0's data does not make a removed photo searchable, at any stage", async () => {
  await withRemovedPhoto();
  await storeAsFormat(1);
  await migrate(await openDatabaseAsync(''), MIGRATIONS.slice(0, 2));
  expect(texts()).toEqual([expect.stringContaining('4 main')]);
  expect(texts()[0]).not.toContain('9 main');
  const app = await restart();
  expect([await found(app, '4main'), await found(app, '9main')]).toEqual([[VISIT], []]);
});

test("what opening 0.1.0's data stores does not depend on the text that format 2's migration wrote", async () => {
  await withRemovedPhoto();
  const edited = texts();
  await storeAsFormat(1);
  await migrate(await openDatabaseAsync(''), MIGRATIONS.slice(0, 2));
  rows("UPDATE visits SET searchText = 'by another rule'");
  await restart();
  expect(texts()).toEqual(edited);
});

test('texts of another folding become those that editing gives, despite a kill or a failure at any step', () =>
  atEveryStep(async (arm) => {
    await fillIn(
      await withRemovedPhoto(),
      { ...FIELDS, borrower: 'श्री "José"', loanAccountNo: '00 12' },
      'b',
    );
    const edited = texts();
    foldOtherwise();
    arm();
    await startServices().then(settle, () => {});
    await restart();
    expect(texts()).toEqual(edited);
  }));

test('a full disk opens all the same, and the texts are written at a later start', async () => {
  await withRemovedPhoto();
  foldOtherwise();
  phone.freeBytes = 0;
  phone.capacity -= 4e6;
  expect(await found(await restart(), '')).toEqual([VISIT]);
  phone.freeBytes = 8e9;
  expect(await found(await restart(), '4main')).toEqual([VISIT]);
});

/** A draft 2.3 km from its account's last visit, after a start at which a full disk held up the account keys. */
async function withoutAccountKeys() {
  const before = await startWithVisit();
  await fillIn(before, { loanAccountNo: '445566' });
  await shootAll(before, 'then');
  await before.reports.finalize(VISIT);
  await fillIn(before, { ...FIELDS, loanAccountNo: '445566' }, 'today');
  await shoot(before, 'now', { visitId: 'today', fix: { ...FIX, lat: FIX.lat + 0.0207 } });
  await settle();
  foldOtherwise();
  phone.freeBytes = 0;
  const app = await restart();
  phone.freeBytes = 8e9;
  expect(texts()).toEqual(['stale', 'stale']);
  return app;
}

test('a report waits for the account keys, so that it cannot miss the last visit', async () => {
  await (await withoutAccountKeys()).reports.finalize('today');
  expect(phone.printed[1].html).toContain('Elsewhere: 2.3 km from the last visit');
});

test('saving a form has the account keys written, in time for the camera', async () => {
  const app = await withoutAccountKeys();
  await fillIn(app, { remarks: 'Seen' }, 'today');
  await settle();
  expect(elsewhereText(await app.visits.require('today'))).toBe('2.3 km from the last visit');
});

test('many visits take few statements, an edit meanwhile stands, and the next start does nothing', async () => {
  await startWithVisit();
  const columns = rows('PRAGMA table_info(visits)')
    .map(({ name }) => name)
    .filter((name) => name !== 'seq' && name !== 'id');
  rows(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
        INSERT INTO visits (id, ${columns}) SELECT 'copy-' || i, ${columns} FROM n, visits`);
  foldOtherwise();
  phone.steps = [];
  const app = await startServices();
  await fillIn(app, { borrower: 'Suresh' }, 'copy-1500');
  await settle();
  expect([texts().includes('stale'), await found(app, 'suresh')]).toEqual([false, ['copy-1500']]);
  expect(phone.steps.length).toBeLessThan(20);
  phone.steps = [];
  await restart();
  expect(phone.steps).toEqual(['PRAGMA']);
});
