import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Image, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as flags from '@/rules/review/photoFlags';
import { pictureIn } from './phone/picture';
import { rows } from './phone/sqlite';
import { DOCUMENTS, phone, storedBytes, storedPaths } from './phone/state';
import {
  button,
  count,
  fill,
  launch,
  livePhotoRows,
  openCamera,
  pressAndroidBack,
  relaunch,
  sees,
  take,
  tap,
  wait,
} from './screens';

const scenes = () => livePhotoRows().map(({ stampedPath }) => pictureIn(storedBytes(stampedPath)).name);

function sign() {
  const stroke = [
    { state: State.BEGAN, x: 39, y: 52 },
    { state: State.ACTIVE, x: 39, y: 52 },
    { x: 195, y: 260 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-pen'), stroke));
}

test('1. Fresh install, where an untouched form leaves no draft', async () => {
  await launch();
  await tap('New Visit', 'Save Draft', 'Back');
  expect([sees('No visits yet'), rows('SELECT id FROM visits')]).toEqual([true, []]);
});

test('2. Form defaults, and 3. Validation', async () => {
  await launch();
  await tap('Settings');
  expect(screen.getByTestId('permission-Storage')).toHaveTextContent(/Not asked yet/);
  await fill({ 'Inspector name': 'Test Inspector', 'PF number': '007' });
  await relaunch();
  await tap('New Visit');
  expect(screen.getByLabelText('PF number').props.value).toBe('007');
  await fill({ Activity: ' Stock audit ', 'Loan amount': '1,5' });
  await tap('Next');
  expect([sees('Branch code is required'), sees(/comma or space is out of place/), sees('Camera')]).toEqual([
    true,
    true,
    false,
  ]);
  expect(rows('SELECT * FROM visits')).toMatchObject([
    { activity: 'Stock audit', loanAmountText: '1,5', loanAmount: null },
  ]);
  expect(phone.prompts).toEqual([]);
});

test('a whole visit: capture, delete, undo, retake, sign, share, reopen and delete', async () => {
  await openCamera();
  await take('a', 'b', 'c', 'd');
  await tap('Review', /^Photo 2/, 'Delete');
  expect([scenes(), sees('Photo 2 of 3')]).toEqual([['a', 'c', 'd'], true]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Photo 2 deleted');
  await tap('Undo', 'Next photo');
  await fill({ Caption: 'गोदाम <b>' });
  // Each platform's way to decode more pixels than the view has.
  const pictures = within(screen.getByTestId('preview-image')).UNSAFE_getAllByType(Image);
  const { resizeMethod, style } = pictures.at(-1)!.props;
  expect(Platform.OS === 'ios' ? StyleSheet.flatten(style).width : resizeMethod).toBe(
    Platform.OS === 'ios' ? 1170 : 'none',
  );
  await tap('Retake');
  await wait(1_000);
  expect(screen.getAllByTestId('camera-view', { includeHiddenElements: true })).toHaveLength(1);
  await take('c2');
  await tap('Keep new', 'Back');
  expect([scenes(), count()]).toEqual([['a', 'b', 'c2', 'd'], '4/6']);
  await tap('Removed (1)', /Other take of photo 3/, 'Delete forever', 'Delete forever', 'Back', 'Continue');

  sign();
  await tap('Generate PDF');
  expect(phone.printed[0].html).toMatch(/Photo 3: गोदाम &lt;b&gt;.*d="M60 36l0.1 0L300 180"/s);
  expect(screen.getByLabelText('Report preview').props.source.html).toBe(phone.printed[0].html);
  await tap('Share', 'Share');
  expect(phone.shared).toEqual([
    {
      uri: expect.stringMatching(/Visit_01234_20270106_1042.pdf$/),
      options: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    },
  ]);
  expect([phone.gallery.length, sees(/Not everything was copied/)]).toEqual([4, false]);

  await relaunch();
  await tap(/Finalized/, 'Reopen as draft', 'Reopen as draft', 'Back');
  expect(sees('Draft')).toBe(true);
  fireEvent(screen.getByTestId('visit-card'), 'longPress');
  await tap('Delete');
  await relaunch();
  expect([sees('No visits yet'), storedPaths(), phone.networkRequests]).toEqual([true, [], []]);
});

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

if (Platform.OS === 'android') {
  test("Android's Back does what the screen's own does", async () => {
    const back = async () => (pressAndroidBack(), wait());
    await openCamera();
    await take('a');
    await tap('Open last photo', 'Full screen');
    await back();
    await tap('Retake');
    await wait(1_000);
    await take('b');
    await tap('Retake again');
    await back();
    expect([sees('Photo 1 of 1'), sees(/is your latest take/)]).toEqual([true, true]);
    for (let screens = 0; screens < 3; screens += 1) await back();
    expect(button('New Visit')).toBeOnTheScreen();
  });
}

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

test('an unexpected error shows a way back to the list', async () => {
  await openCamera();
  await take('a');
  const spies = [jest.spyOn(console, 'error'), jest.spyOn(flags, 'reviewFlags')];
  spies[0].mockImplementation(() => {});
  spies[1].mockImplementation(() => {
    throw new Error('boom');
  });
  await tap('Review');
  spies.forEach((spy) => spy.mockRestore());
  expect(sees('Something went wrong')).toBe(true);
  await tap('Go to Visits');
  expect(sees('1/6')).toBe(true);
});

test('a database from a newer version gets a clear message', async () => {
  rows('PRAGMA user_version = 99');
  await launch();
  expect(sees(/saved by a newer version/)).toBe(true);
});
