import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedPaths } from './phone/state';
import { button, fill, openCamera, sees, sign, take, tap, wait } from './screens';

test.each([
  ['a refused gallery', { answers: { camera: 'granted', location: 'granted', gallery: 'denied' } }],
  ['a cancelled folder picker', { picksFolder: false }],
])('%s shows the banner, Share works, and Save to storage mends it', async (_, refusal) => {
  Object.assign(phone, refusal);
  await openCamera();
  await take('a');
  await tap('Review', 'Continue', 'Skip', 'Share');
  expect([sees(/Not everything was copied/), phone.shared.length]).toEqual([true, 1]);
  Object.assign(phone, { picksFolder: true, answers: { gallery: 'granted' } });
  await wait(2_000);
  await tap('Save to storage');
  expect([sees(/Not everything was copied/), phone.gallery.length]).toEqual([false, 1]);
});

test('no sheet or dialog can be opened while the copies may still prompt', async () => {
  await openCamera();
  await take('a');
  let closePicker = () => {};
  phone.pickerGate = new Promise((resolve) => (closePicker = resolve));
  await tap('Review', 'Continue', 'Skip');
  const actions = ['Share', 'Save to storage', 'Reopen as draft'];
  for (const name of actions) expect(button(name)).toBeDisabled();
  expect(sees(/Copying the photos/)).toBe(true);
  closePicker();
  await wait();
  for (const name of actions) expect(button(name)).toBeEnabled();
});

test('Back from the progress screen calls the report off, and unsaved strokes survive Back', async () => {
  await openCamera();
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 8_000));
  await take('a');
  await tap('Review', 'Continue');
  sign();
  await tap('Back', 'Continue');
  expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
  await tap('Generate PDF');
  expect(sees('Step 1 of 2: finishing the stamps')).toBe(true);
  await tap('Back');
  await wait(10_000);
  expect([rows('SELECT status FROM visits'), phone.printed]).toEqual([[{ status: 'draft' }], []]);
  await tap('Generate PDF', 'Save to storage');
  expect(sees(/The photos were added to the gallery earlier/)).toBe(true);
});

test('a stray dot counts as an empty pad on screen too', async () => {
  await openCamera();
  await take('a');
  await tap('Review', 'Continue');
  act(() => fireGestureHandler(getByGestureTestId('signature-pen'), [{ state: State.BEGAN, x: 39, y: 52 }]));
  await fill({ 'Signer name': '' });
  expect(screen.getByLabelText('Signature pad, empty')).toBeOnTheScreen();
  await tap('Generate PDF');
  expect(phone.printed[0].html).toContain('Not signed');
});

test('a damaged signature and a missing PDF are named', async () => {
  await openCamera();
  await take('a');
  await tap('Review', 'Continue');
  sign();
  const lose = (ending: string) =>
    phone.disk.delete(DOCUMENTS + storedPaths().find((path) => path.endsWith(ending)));
  phone.printMishap = 'noFile';
  await tap('Generate PDF');
  lose('.svg');
  phone.printMishap = null;
  await tap('Generate PDF');
  expect(sees(/signature is damaged/)).toBe(true);
  await tap('Back', 'Skip', 'Back');
  lose('.pdf');
  await tap(/Finalized/, 'Share');
  expect([sees(/PDF file is missing/), phone.shared]).toEqual([true, []]);
});
