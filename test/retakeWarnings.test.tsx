import { act, screen, within } from '@testing-library/react-native';
import { setOnline } from './phone/network';
import { phone } from './phone/state';
import { launch, openCamera, sees, setAppState, take, tap, wait } from './screens';

const differences = () => within(screen.getByTestId('take-differences'));

async function moveTo(changes: object) {
  phone.position = { ...phone.position!, ...changes };
  // Outlasts the better fix that came before.
  await wait(31_000);
}

test('a retake on the next day is named and dated in the comparison', async () => {
  await openCamera();
  await take('gate', 'yard', 'shed');
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 86_400_000);
  await launch();
  await tap(/^Stock audit/, 'Photos (3)', /^Photo 2/, 'Retake');
  await wait(3_000);
  await take('yard');
  expect(differences().getByText('Taken another day')).toBeVisible();
  expect([sees(/^06 Jan 2027 10:4/), sees(/^07 Jan 2027 10:4/), sees(/No clear/)]).toEqual([
    true,
    true,
    false,
  ]);
});

test('a weak retake points to the better take in Removed', async () => {
  await openCamera();
  await take('gate');
  await moveTo({ accuracy: 150 });
  await tap('Open last photo', 'Retake');
  await take('gate');
  await tap('Keep new');
  expect(sees('The earlier take in Removed has a better fix, ±8 m.')).toBe(true);
});

test('a take that was rejected far away has that warning in Removed', async () => {
  await openCamera();
  await take('gate', 'yard', 'shed');
  await moveTo({ latitude: 18.62 });
  await tap('Open last photo', 'Retake');
  await take('shed');
  await tap('Keep previous', 'Back', 'Review');
  expect(sees(/from others/)).toBe(false);
  await tap('Removed (1)');
  expect(sees('11.1 km from others')).toBe(true);
  await tap(/Other take/);
  expect(sees('11.1 km from others')).toBe(true);
});

test('Refresh address is offered only while online', async () => {
  phone.isOnline = false;
  await openCamera();
  await take('gate');
  await tap('Open last photo');
  expect([sees('No address'), screen.queryByLabelText('Refresh address')]).toEqual([true, null]);
  await act(async () => setOnline(true));
  await wait();
  expect(screen.getByLabelText('Refresh address')).toBeVisible();
});

test('with location denied the advice is to allow it, until that is done', async () => {
  phone.answers.location = 'denied';
  await openCamera();
  await tap('Take photo', 'Capture without location');
  await wait();
  await tap('Open last photo');
  expect([sees(/Location access is denied/), sees(/has a fix/)]).toEqual([true, false]);
  await setAppState('background');
  phone.permissions.location = 'granted';
  await setAppState('active');
  expect(sees('Retake it once GPS has a fix.')).toBe(true);
});
