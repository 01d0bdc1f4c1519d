import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Image, Platform, StyleSheet } from 'react-native';
import * as flags from '@/rules/review/photoFlags';
import { pictureIn } from './phone/picture';
import { rows } from './phone/sqlite';
import { phone, storedBytes, storedPaths } from './phone/state';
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
  sign,
  take,
  tap,
  wait,
} from './screens';

const scenes = () => livePhotoRows().map(({ stampedPath }) => pictureIn(storedBytes(stampedPath)).name);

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
