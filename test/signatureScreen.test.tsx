import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SignatureStore } from '@/services/report/signatures';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone } from './phone/state';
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

test('ink too small to count is no signature, and Generate PDF asks first', async () => {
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
  expect([sees(/too small to count as a signature/), phone.printed]).toEqual([true, []]);
  await tap('Skip');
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

async function inPreview(work: () => Promise<unknown>) {
  await tap('Back');
  fireEvent.press(screen.getByTestId('photo-tile-1'));
  await wait();
  await work();
  await tap('Back', 'Continue');
}

async function signWithNoAddress() {
  phone.geocoder = 'nothing';
  await openPad();
  sign();
  phone.geocoder = 'answer';
}

test('an address found after signing ends the signature, and the warning goes with fresh ink', async () => {
  await signWithNoAddress();
  await inPreview(() => tap('Refresh address'));
  expect([isPadSigned(), sees(/no longer holds.*an address\. Sign again\.$/)]).toEqual([false, true]);
  sign();
  expect(sees(/no longer holds/)).toBe(false);
  await tap('Generate PDF');
  expect(phone.printed[0].html).toMatch(/Main Rd.*Signed by/s);
});

test('an address that arrives while the pad shows the saved ink takes that ink away', async () => {
  await signWithNoAddress();
  phone.geocoderDelayMs = 4_500;
  await inPreview(() => tap('Refresh address'));
  expect(isPadSigned()).toBe(true);
  await wait(6_000);
  expect([isPadSigned(), sees(/no longer holds.*an address/)]).toEqual([false, true]);
  await tap('Generate PDF');
  expect([sees(/no longer holds.*will say “Not signed”/), phone.printed]).toEqual([true, []]);
  await tap('Skip');
  expect(phone.printed[0].html).toMatch(/Main Rd.*Not signed/s);
});

test.each([
  ['signs again', () => tap('Sign again').then(sign), ['Generate PDF'], /Main Rd.*Signed by/s],
  ['chooses to skip', () => tap('Generate PDF', 'Cancel'), ['Generate PDF', 'Skip'], /Main Rd.*Not signed/s],
])(
  'an address between saving the ink and finalizing stops the report until the inspector %s',
  async (_, first, taps, printed) => {
    await signWithNoAddress();
    phone.geocoderDelayMs = 4_500;
    await inPreview(() => tap('Refresh address'));
    const { save } = SignatureStore.prototype;
    jest.spyOn(SignatureStore.prototype, 'save').mockImplementationOnce(async function (...ink) {
      await save.apply(this, ink);
      await new Promise((resolve) => setTimeout(resolve, 5_000));
    });
    await tap('Generate PDF');
    await wait(6_000);
    expect([sees(/no longer holds.*an address/), phone.printed.length]).toEqual([true, 0]);
    await first();
    expect(phone.printed).toEqual([]);
    await tap(...taps);
    expect(phone.printed[0].html).toMatch(printed);
  },
);

test('Generate PDF asks first when the saved ink could not be read', async () => {
  await openPad();
  sign();
  await tap('Back');
  phone.disk.delete(DOCUMENTS + rows('SELECT signaturePath FROM visits')[0].signaturePath);
  await tap('Continue', 'Generate PDF');
  expect([sees(/could not be read.*will say “Not signed”/), phone.printed.length]).toEqual([true, 0]);
  await tap('Skip');
  expect(phone.printed[0].html).toContain('Not signed');
});

test('a pad that was never signed makes an unsigned report in one tap', async () => {
  await openPad();
  await tap('Generate PDF');
  expect(phone.printed[0].html).toContain('Not signed');
});

test('signing waits for a first stamp, which can bring an address', async () => {
  phone.geocoder = 'nothing';
  await openCamera();
  phone.decodeGate = new Promise((resolve) => setTimeout(resolve, 5_000));
  phone.geocoder = 'answer';
  await take('a');
  await tap('Review', 'Continue');
  sign();
  await tap('Generate PDF');
  expect(sees(/Finishing the stamps/)).toBe(true);
  await wait(5_000);
  expect(phone.printed[0].html).toMatch(/Main Rd.*Signed by/s);
});

test('ink that comes back brings its own name, not one typed beside the empty pad', async () => {
  await openPad();
  await fill({ 'Signer name': 'Branch Manager' });
  sign();
  await inPreview(() => fill({ Caption: 'Gate' }));
  await fill({ 'Signer name': 'Someone Else' });
  await tap('Back', 'Continue');
  expect([isPadSigned(), signer()]).toEqual([false, 'Someone Else']);
  await inPreview(() => fill({ Caption: '' }));
  expect([isPadSigned(), signer()]).toEqual([true, 'Branch Manager']);
  await tap('Generate PDF');
  expect([printedSigner(), rows('SELECT signerName FROM visits')]).toEqual([
    'Branch Manager',
    [{ signerName: 'Branch Manager' }],
  ]);
});
