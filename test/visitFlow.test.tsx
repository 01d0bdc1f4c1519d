import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Image, Platform, StyleSheet } from 'react-native';
import { pictureIn } from './phone/picture';
import { phone, storedBytes, storedPaths } from './phone/state';
import {
  button,
  count,
  fill,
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
  await wait(100);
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
    expect([sees('Photo 1 of 1'), sees(/Photo 1 is unchanged/)]).toEqual([true, true]);
    expect(scenes()).toEqual(['a']);
    for (let screens = 0; screens < 3; screens += 1) await back();
    expect(button('New Visit')).toBeOnTheScreen();
  });
}

test('the list and the camera warn while there is room for one more visit', async () => {
  await openCamera();
  await wait(1_500);
  expect(sees(/Storage is almost full/)).toBe(false);
  phone.freeBytes = 60e6;
  await take('a');
  await wait(1_500);
  expect([count(), sees(/Storage is almost full/)]).toEqual(['1/6', true]);
  await relaunch();
  await wait(1_500);
  expect(sees(/Storage is almost full/)).toBe(true);
});

test('Continue leads to the form, not the pad, while a detail is invalid', async () => {
  await openCamera();
  await take('a');
  await tap('Review', 'Edit details');
  await fill({ 'Branch code': '' });
  await tap('Back', 'Continue');
  expect([sees('Branch code is required'), sees('Visit details'), sees('Signature')]).toEqual([
    true,
    true,
    false,
  ]);
});
