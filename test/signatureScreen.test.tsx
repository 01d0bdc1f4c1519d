import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';
import { fill, openCamera, sees, sign, take, tap, wait } from './screens';

const isPadSigned = () => screen.queryByLabelText('Signature pad, signed') !== null;
const signer = () => screen.getByLabelText('Signer name').props.value;
const printedSigner = () => />Signed by<.*?>([^<>\n]+)</s.exec(phone.printed[0].html)?.[1];

async function openPad(...scenes: string[]) {
  await openCamera();
  await take('a', ...scenes);
  await tap('Review', 'Continue');
}

async function editDetails(values: Record<string, string>) {
  await tap('Back', 'Back', 'Back');
  await fill(values);
  await tap('Next', 'Review', 'Continue');
}

test.each([
  [undefined, 'Corrected Name'],
  ['Test Inspector ', 'Corrected Name'],
  ['Branch Manager', 'Branch Manager'],
])('with %j typed as the signer, a corrected inspector leaves "%s"', async (typed, expected) => {
  await openPad();
  if (typed) await fill({ 'Signer name': typed });
  sign();
  await editDetails({ 'Inspector name': 'Corrected Name' });
  expect([isPadSigned(), sees(/Changed after signing: Inspector name\./), signer()]).toEqual([
    false,
    true,
    expected,
  ]);
  sign();
  await tap('Generate PDF');
  expect(printedSigner()).toBe(expected);
});

test('a wobbling tap counts as an empty pad', async () => {
  await openPad();
  const wobble = [
    { state: State.BEGAN, x: 39, y: 52 },
    { state: State.ACTIVE, x: 40, y: 53 },
    { x: 41, y: 51 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-pen'), wobble));
  await fill({ 'Signer name': '' });
  expect(isPadSigned()).toBe(false);
  await tap('Generate PDF');
  expect(phone.printed[0].html).toContain('Not signed');
});

test('Skip asks first when there is ink', async () => {
  await openPad();
  sign();
  await tap('Skip', 'Cancel');
  expect([isPadSigned(), phone.printed]).toEqual([true, []]);
  await tap('Save', 'Skip', 'Skip');
  expect(phone.printed[0].html).toContain('Not signed');
});

test.each([
  ['', 'Test Inspector'],
  ['N'.repeat(61), 'N'.repeat(61)],
])('a signer’s name in error (%j) stops the report, and Back keeps the ink', async (typed, kept) => {
  await openPad();
  sign();
  await fill({ 'Signer name': typed });
  await tap('Generate PDF', 'Back', 'Continue');
  expect([phone.printed, isPadSigned(), signer()]).toEqual([[], true, kept]);
});

test('a signature comes back with the photo, whatever was tapped on the empty pad meanwhile', async () => {
  await openPad('b');
  sign();
  await tap('Back');
  fireEvent.press(screen.getByTestId('photo-tile-1'));
  await wait();
  await tap('Delete', 'Back', 'Continue');
  expect([isPadSigned(), sees(/no longer holds.*the photos/)]).toEqual([false, true]);
  sign();
  await tap('Clear', 'Save', 'Back', 'Removed (1)', /photo 1/, 'Restore');
  while (!screen.queryByRole('button', { name: 'Continue' })) await tap('Back');
  await tap('Continue');
  expect([isPadSigned(), sees(/no longer holds/)]).toEqual([true, false]);
});

test('a draft signed in format 1 prints signed, with no time made up', async () => {
  await openPad();
  sign();
  await tap('Back', 'Back', 'Back', 'Back');
  rows('UPDATE visits SET signedAt = NULL, signedOffset = NULL');
  await tap(/Draft/, 'Next', 'Review', 'Continue', 'Generate PDF');
  expect(printedSigner()).toBe('Test Inspector');
  expect(phone.printed[0].html).toContain('Time of signing not recorded');
});

test('open warnings are summed up, lead back to Review, and keep the ink', async () => {
  phone.isOnline = false;
  await openPad('b');
  sign();
  await tap(/2 photos have no address/, 'Continue');
  expect(isPadSigned()).toBe(true);
});
