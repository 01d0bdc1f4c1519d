import { screen } from '@testing-library/react-native';
import { describeFailure } from '@/services/shared/failures';
import { pass } from './field';
import { phone } from './phone/state';
import { launch, sees, tap, wait } from './screens';

test.each([
  [20e6, true, /20\.0 MB/],
  [900e6, false, /900\.0 MB/],
])('with %d bytes that the app can really use, the warning is %s', async (bytes, isWarned, shown) => {
  await launch();
  phone.freeBytes = bytes;
  await wait(2_000);
  expect(sees(/Storage is almost full/)).toBe(isWarned);
  await tap('Settings');
  expect(screen.getByTestId('space-free')).toHaveTextContent(shown);
});

test('a failed write on a full phone is put down to space, whatever the library called it', async () => {
  phone.freeBytes = 0;
  expect(await describeFailure('save', new Error('Unable to write'))).toBe('Could not save – free up space');
});

test("a failure is told without waiting for a geocoder that blocks Android's thread", async () => {
  phone.moduleThread = new Promise(() => {});
  const told = jest.fn();
  describeFailure('save', new Error('Unable to write')).then(told);
  await pass(2_000);
  expect(told).toHaveBeenCalledWith('Could not save – Unable to write');
});
