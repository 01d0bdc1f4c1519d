import { openDatabaseAsync } from 'expo-sqlite';
import { startServices } from '@/services/start';
import { PHOTO_COLUMNS, VISIT_COLUMNS } from '@/services/storage/columns';
import { migrate } from '@/services/storage/database';
import { MIGRATIONS } from '@/services/storage/migrations';
import {
  listRecentActivities,
  listUnfinishedVisits,
  listVisits,
  rememberActivity,
} from '@/services/storage/queries';
import { atEveryStep, FIX, live, restart, settle, shoot, shootAll, startWithVisit } from './field';
import { databaseBytes, resetDatabase, rows } from './phone/sqlite';
import { phone } from './phone/state';

test.each([
  ['visits', VISIT_COLUMNS, ['seq', 'searchText', 'accountKey']],
  ['photos', PHOTO_COLUMNS, ['seq']],
])('the columns of %s are those of the schema', async (table, columns, own) => {
  await startServices();
  const names = rows(`PRAGMA table_info(${table})`).map(({ name }) => name);
  expect(names.sort()).toEqual([...own, ...Object.keys(columns)].sort());
});

test('a field of a fix that has no column does not fail the capture', async () => {
  const app = await startWithVisit();
  await shoot(app, 'a', { fix: { ...FIX, heading: 90 } as any });
  expect(await live(app)).toHaveLength(1);
});

test('a database from a newer version is refused and left as it is', async () => {
  await startWithVisit();
  rows('PRAGMA user_version = 99');
  const before = databaseBytes();
  await expect(startServices()).rejects.toThrow('newer version');
  expect(databaseBytes()).toEqual(before);
});

test('a damaged database is reported and left as it is', async () => {
  await startWithVisit();
  await settle();
  await resetDatabase(databaseBytes().fill(7, 100, 4096));
  phone.steps = [];
  await expect(startServices()).rejects.toThrow('malformed');
  // The setting is the error log.
  expect(phone.steps.filter((step) => step !== 'PRAGMA' && step !== 'save setting')).toEqual([]);
});

test('the first start survives a kill or a failed write at every step', () =>
  atEveryStep(async (arm) => {
    arm();
    await startServices().catch(() => {});
    await restart();
    expect(await shootAll(await startWithVisit(), 'a')).toHaveLength(1);
  }));

test('a later migration is applied whole or not at all', () =>
  atEveryStep(async (arm) => {
    const photos = await shootAll(await startWithVisit(), 'a');
    const later = [
      ...MIGRATIONS,
      (sql) => sql.execAsync('CREATE TABLE later (x); INSERT INTO later VALUES (1)'),
    ];
    arm();
    await migrate(await openDatabaseAsync(''), later).catch(() => {});
    Object.assign(phone, { isKilled: false, fault: null });
    await migrate(await openDatabaseAsync(''), later);
    expect(rows('SELECT x FROM later')).toEqual([{ x: 1 }]);
    rows(`PRAGMA user_version = ${MIGRATIONS.length}`);
    expect(await live(await restart())).toEqual(photos);
  }));

test('start-up and the list never read all photos or sort all visits', async () => {
  await startWithVisit();
  const plan: string[] = [];
  const getAllAsync = async (source: string, params: unknown[]) =>
    plan.push(...rows(`EXPLAIN QUERY PLAN ${source}`, params).map(({ detail }) => detail));
  const explain: any = (task: any) => task({ getAllAsync });
  await listUnfinishedVisits(explain);
  await listVisits(explain, 20);
  // The one scan walks back from the newest visit and stops at the limit.
  expect(plan.filter((step) => /^SCAN|B-TREE/.test(step) && !step.includes('unfinished_'))).toEqual([
    'SCAN visits USING INDEX visit_search',
  ]);
});

test('recent activities are unique, latest first, and text stays text', async () => {
  const { database } = await startServices();
  for (const label of ['Stock audit', "x'); DROP TABLE visits;--", 'STOCK AUDIT'])
    await rememberActivity(database, label);
  expect(await listRecentActivities(database)).toEqual(['STOCK AUDIT', "x'); DROP TABLE visits;--"]);
});

test('unreadable settings keep the lookup off', async () => {
  phone.settings.set('inspectorProfile', '{"onlineLook');
  expect((await startServices()).profile.get().onlineLookup).toBe(false);
});
