import { screen } from '@testing-library/react-native';
import * as flags from '@/rules/review/photoWarnings';
import { logFailure, MAX_LOG_LINES, readErrorLog } from '@/services/shared/errorLog';
import { collectUnusedWrappers, rows } from './phone/sqlite';
import { phone } from './phone/state';
import { count, fill, launch, openCamera, remount, sees, take, tap, wait } from './screens';

const sharedText = () => Buffer.from(phone.disk.get(phone.shared.at(-1)!.uri)!).toString();

test('a second mount uses the services of the first, and goes on saving', async () => {
  await openCamera();
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 2_000));
  await take('a');
  await remount();
  collectUnusedWrappers();
  await tap(/Draft/, 'Next');
  await wait(3_000);
  await take('b');
  expect([count(), phone.databaseOpenings, phone.fullSizeDecodes]).toEqual(['2/6', 1, 2]);
});

test('a failed start is named, logged and can be tried again', async () => {
  phone.freeBytes = 0;
  await launch();
  expect(sees('Could not open the stored visits – free up space')).toBe(true);
  phone.freeBytes = 8e9;
  await tap('Share error log');
  expect(sharedText()).toMatch(/\| open the stored visits \| Error: database or disk is full/);

  await tap('Try again');
  collectUnusedWrappers();
  await tap('New Visit');
  await fill({ Activity: 'Survey' });
  expect(rows('SELECT activity FROM visits')).toEqual([{ activity: 'Survey' }]);
});

test('a database from a newer version gets a clear message', async () => {
  rows('PRAGMA user_version = 99');
  await launch();
  expect(sees(/saved by a newer version/)).toBe(true);
});

test('an unexpected error offers its log, without private text, and a way back to the list', async () => {
  await openCamera();
  await take('a');
  const spies = [jest.spyOn(console, 'error'), jest.spyOn(flags, 'reviewWarnings')];
  spies[0].mockImplementation(() => {});
  spies[1].mockImplementation(() => {
    throw new RangeError('bad photo of Ramesh Kumar at 18.5204');
  });
  await tap('Review');
  spies.forEach((spy) => spy.mockRestore());
  expect(sees('Something went wrong')).toBe(true);
  await tap('Share error log');
  expect(sharedText()).toMatch(
    /^2027-01-06T\S+ \| app \d+\.\d+\.\d+ \| (ios|android) \S+ \| draw \w+ \| RangeError: bad photo of … at …$/m,
  );
  await tap('Go to Visits');
  expect([sees('1/6'), phone.networkRequests]).toEqual([true, []]);
});

test('work that fails quietly is in the log that Settings shares', async () => {
  await openCamera();
  phone.encodesToSpoil = 1;
  await take('a');
  await tap('Back', 'Back', 'Settings');
  expect(screen.getByTestId('space-free')).toHaveTextContent(/8\.0 GB/);
  await tap('Share error log');
  expect(sharedText()).toMatch(/\| \w+ a photo \| Error: .*(was cut off|has failed)/);
});

test('the log is bounded, and a failure that repeats takes one line', async () => {
  for (let index = 0; index < 2 * MAX_LOG_LINES; index += 1) logFailure(`step ${index}`, new Error('no'));
  for (let index = 0; index < 50; index += 1) logFailure('poll', new Error('no'));
  const lines = await readErrorLog();
  expect([lines.length, lines.filter((line) => line.includes('poll')).length]).toEqual([MAX_LOG_LINES, 1]);
  expect(phone.settings.get('errorLog')).toBe(lines.join('\n'));
});
