import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StoredImage } from '@/components/shared/StoredImage';
import { bandOf } from './bands';
import { sensor } from './phone/camera';
import { wakeLocks } from './phone/keepAwake';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { setOnline } from './phone/network';
import { pictureIn } from './phone/picture';
import { phone, storedBytes } from './phone/state';
import {
  button,
  count,
  livePhotoRows,
  openCamera,
  pressAndroidBack,
  sees,
  setAppState,
  take,
  tap,
  wait,
} from './screens';

const HIDDEN_TOO = { includeHiddenElements: true };
const lens = () => screen.getByTestId('camera-view', HIDDEN_TOO).props;

function pinch(scale: number) {
  const moves = [{ state: State.BEGAN }, { state: State.ACTIVE, scale: 1 }, { scale }];
  act(() => fireGestureHandler(getByGestureTestId('camera-pinch'), moves));
}

afterEach(() => (sensor.isBusy = false));

test('4. Online stamp', async () => {
  await openCamera();
  expect(sees('4 Main Rd, Pune, 411001')).toBe(true);
  await take('gate');
  expect(bandOf(1)).toMatch(
    /^City Hall\|4 Main Rd, Pune, 411001\|18.520400° N, 73.856700° E ±8 m\|06 Jan 2027 10:42:0\d \+05:30\|18.5204, 73.8567$/,
  );
  expect(livePhotoRows()).toMatchObject([
    { addressSource: 'online', altitudeM: null, width: 1536, height: 2048 },
  ]);
  expect(phone).toMatchObject({
    ticks: 1,
    fullSizeDecodes: 1,
    prompts: ['camera', 'location'],
    networkRequests: [],
  });
});

test('5. Offline stamp', async () => {
  phone.isOnline = false;
  await openCamera();
  await take('gate');
  expect([sees('Offline – coordinates only'), phone.geocoderCalls]).toEqual([true, []]);
  expect(bandOf(1)).toMatch(/^18.520400° N/);
  await act(async () => setOnline(true));
  await wait(5_000);
  expect(sees('Address found')).toBe(true);
});

test('6. Photo limit', async () => {
  await openCamera();
  await take('a', 'b', 'c', 'd', 'e', 'f');
  await wait(10_000);
  expect(button('Take photo')).toBeDisabled();
  expect(sees('Limit of 6 photos reached')).toBe(false);
  fireEvent.press(screen.getByTestId('shutter-obstacle'));
  expect([sees('Limit of 6 photos reached'), count()]).toEqual([true, '6/6']);
});

test('11. Location denied: confirmed once, and a fix takes over at once', async () => {
  phone.answers.location = 'denied';
  await openCamera();
  await tap('Take photo');
  expect(count()).toBe('0/6');
  await tap('Capture without location');
  await take('second');
  phone.permissions.location = 'granted';
  await wait(2_500);
  await take('third');
  expect([bandOf(1), bandOf(2)]).toEqual(
    Array(2).fill(expect.stringMatching(/^Location unavailable\|06 Jan/)),
  );
  expect(livePhotoRows().map(({ lat }) => lat)).toEqual([null, null, 18.5204]);
  expect(phone.prompts).toEqual(['camera', 'location']);
});

test('a fix lasts 30 s, then the shutter waits 20 s before it offers a way out', async () => {
  await openCamera();
  await wait(40_000);
  expect(sees('±8 m')).toBe(true);
  phone.position = null;
  await wait(28_000);
  expect(button('Take photo')).toBeEnabled();
  await wait(4_000);
  expect([sees('No GPS fix'), sees('Waiting for GPS')]).toEqual([true, true]);
  await wait(16_000);
  expect(sees('Capture without location')).toBe(false);
  await wait(4_000);
  expect(sees('Capture without location')).toBe(true);
});

test('a silent watch is backed up by single fixes', async () => {
  await openCamera();
  phone.isWatchSilent = true;
  await wait(60_000);
  expect(sees('±8 m')).toBe(true);
});

test('a wrong clock does not block capture', async () => {
  phone.providerClockSkewMs = 3 * 3600_000;
  await openCamera();
  await wait(3_000);
  await take('gate');
  expect(livePhotoRows()).toMatchObject([{ lat: 18.5204 }]);
});

test('no fix outlives the background, and nothing is asked again on return', async () => {
  await openCamera();
  await setAppState('background');
  expect(phone.watches).toBe(0);
  phone.position = null;
  await setAppState('active');
  expect([sees('No GPS fix'), phone.watches, phone.prompts.length]).toEqual([true, 1, 2]);
});

test('location switched off, then on and approximate', async () => {
  await openCamera();
  phone.isLocationOn = false;
  await wait(2_500);
  expect([sees(/Location is switched off/), sees('No GPS fix')]).toEqual([true, true]);
  Object.assign(phone, {
    isLocationOn: true,
    isApproximate: true,
    position: { latitude: 0, longitude: 32, accuracy: 2000 },
  });
  await wait(2_500);
  expect([sees(/Only approximate location/), sees('Weak GPS ±2000 m')]).toEqual([true, true]);
  await take('gate');
  expect(bandOf(1)).toContain('0.000000° N, 32.000000° E ±2000 m');
  await tap('Dismiss', 'Open last photo', 'Retake');
  expect([sees('Retaking photo 1'), sees(/Only approximate location/)]).toEqual([true, false]);
});

test("each platform's own marks on a fix are honoured", async () => {
  const isIos = Platform.OS === 'ios';
  phone.position = { latitude: 1, longitude: 2, ...(isIos ? { accuracy: -1 } : { mocked: true }) };
  await openCamera();
  await take('gate');
  expect(livePhotoRows()).toMatchObject(isIos ? [] : [{ mocked: 1, accuracyM: null }]);
  expect(sees(isIos ? 'No GPS fix' : 'Mocked location')).toBe(true);
});

test('a refused camera is explained, and opens on return from settings', async () => {
  phone.answers.camera = 'denied';
  await openCamera();
  await tap('Open system settings');
  expect([sees('Camera access is denied'), phone.settingsOpened]).toEqual([true, 1]);
  await setAppState('background');
  phone.permissions.camera = 'granted';
  await setAppState('active');
  await wait(1_500);
  await take('gate');
  expect(count()).toBe('1/6');
});

test('a camera that fails to start can be tried again', async () => {
  phone.cameraMishap = 'mountError';
  await openCamera();
  expect(sees('The camera did not start')).toBe(true);
  phone.cameraMishap = null;
  await tap('Try again');
  await take('gate');
  expect(count()).toBe('1/6');
});

test.each([
  [{ cameraMishap: 'noFile' }, 'Could not save the photo – the camera gave no file'],
  [{ cameraMishap: 'noFile', freeBytes: 0 }, 'Could not save the photo – free up space'],
])('with %j the count stays and the cause is named', async (mishap, message) => {
  await openCamera();
  Object.assign(phone, mishap);
  await take('gate');
  expect([sees(message), count()]).toEqual([true, '0/6']);
});

test('while a photo is on its way, taps and Back wait for it', async () => {
  await openCamera();
  const shutter = button('Take photo');
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  fireEvent.press(button('Review'));
  pressAndroidBack();
  await wait(1_000);
  expect([count(), sees('Review photos')]).toEqual(['1/6', false]);
});

test('a camera that gives no frames is reported after 8 s, also on return from another app', async () => {
  await openCamera();
  await setAppState('background');
  sensor.isBusy = true;
  await setAppState('active');
  await wait(7_000);
  expect(sees('The camera did not start')).toBe(false);
  await wait(1_500);
  expect(sees('The camera did not start')).toBe(true);
  sensor.isBusy = false;
  await tap('Try again');
  await take('gate');
  await wait(10_000);
  expect([count(), sees('The camera did not start')]).toEqual(['1/6', false]);
});

test('a photo that is on its way when the app leaves the screen is kept', async () => {
  await openCamera();
  fireEvent.press(button('Take photo'));
  await setAppState('background');
  await wait(1_000);
  expect([livePhotoRows().length, screen.queryAllByTestId('camera-view', HIDDEN_TOO).length]).toEqual([1, 0]);
});

test('the other lens takes pictures once it is ready, and so does the first again', async () => {
  await openCamera();
  for (const side of ['front', 'rear']) {
    fireEvent.press(button(`Switch to ${side} camera`));
    expect(button('Take photo')).toBeDisabled();
    await wait();
    await take(side);
  }
  expect(livePhotoRows()).toMatchObject([{ isFront: 1 }, { isFront: 0 }]);
  expect(lens().ratio).toBe('4:3');
});

test('one control steps through the flash and the torch, and the front camera has the screen', async () => {
  await openCamera();
  const states = [];
  for (const text of ['Flash off', 'Flash auto', 'Flash on']) {
    await tap(text);
    states.push([lens().flash, lens().enableTorch]);
  }
  expect(states).toEqual([
    ['auto', false],
    ['on', false],
    ['off', true],
  ]);
  expect(sees('Torch on')).toBe(true);
  await tap('Switch to front camera', 'Flash off');
  expect([sees('Screen flash'), lens().flash, lens().enableTorch]).toEqual([true, 'screen', false]);
  await tap('Switch to rear camera');
  expect(lens().flash).toBe('off');
});

test('zoom follows the buttons and a pinch, shows no factor, and resets with the lens', async () => {
  await openCamera();
  expect(button('Zoom out')).toBeDisabled();
  await tap('Zoom in');
  const first = lens().zoom;
  // Even a 4× Android camera, whose first quarter does nothing, must move.
  expect(first).toBeGreaterThan(Platform.OS === 'android' ? 0.25 : 0);
  pinch(1.2);
  expect(lens().zoom).toBeGreaterThan(first);
  await tap('Zoom out');
  expect(lens().zoom).toBe(first);
  pinch(100);
  expect(button('Zoom in')).toBeDisabled();
  expect(sees(/×/)).toBe(false);
  await tap('Switch to front camera');
  expect(lens().zoom).toBe(0);
});

test("a retake starts with the old photo's lens and zoom, under a ghost that is not the original", async () => {
  await openCamera();
  await tap('Switch to front camera', 'Zoom in', 'Zoom in');
  const { zoom } = lens();
  await take('meter');
  await tap('Open last photo', 'Retake');
  expect(lens()).toMatchObject({ zoom, facing: 'front' });
  const ghost = within(screen.getByTestId('camera-frame')).UNSAFE_getByType(StoredImage.type);
  expect(ghost.props.path).toBe(livePhotoRows()[0].cleanPath);
});

test("the light holds through the visit's camera and retakes, and the zoom on return", async () => {
  await openCamera();
  await take('gate');
  await tap('Flash off', 'Flash auto', 'Flash on', 'Zoom in');
  const { zoom } = lens();
  await tap('Open last photo', 'Retake');
  await wait();
  expect(lens()).toMatchObject({ enableTorch: true, zoom: 0 });
  await tap('Zoom in', 'Zoom in', 'Cancel retake', 'Back');
  await wait();
  expect(lens()).toMatchObject({ enableTorch: true, zoom });

  await tap('Back', 'Back');
  fireEvent.press(screen.getByTestId('visit-card'));
  await wait();
  await tap('Next');
  await wait();
  expect(lens()).toMatchObject({ enableTorch: false, zoom: 0 });
});

test("a retake with the other lens never gets this one's flash", async () => {
  await openCamera();
  await take('gate');
  await tap('Switch to front camera', 'Flash off', 'Open last photo', 'Retake');
  expect(lens()).toMatchObject({ facing: 'back', flash: 'off' });
  await tap('Cancel retake', 'Back');
  expect(lens()).toMatchObject({ facing: 'front', flash: 'screen' });
});

test('on a tablet that turns, the frame and its band turn with the picture, and the camera runs on', async () => {
  const upright = { window: Dimensions.get('window'), screen: Dimensions.get('screen') };
  const turned = { ...upright.window, width: 1280, height: 800 };
  const shapeOfFrame = () => {
    const { width, height } = StyleSheet.flatten(screen.getByTestId('camera-frame').props.style);
    return width / height;
  };
  await openCamera();
  const view = sensor.bound;
  try {
    act(() => Dimensions.set({ window: turned, screen: turned }));
    expect([shapeOfFrame(), sensor.bound === view]).toEqual([4 / 3, true]);
    await take('gate');
    expect(count()).toBe('1/6');
    // Half of a split screen is wide on an upright phone.
    act(() => Dimensions.set({ window: { ...turned, width: 750, height: 600 }, screen: upright.screen }));
    expect(shapeOfFrame()).toBe(3 / 4);
  } finally {
    act(() => Dimensions.set(upright));
  }
});

test('the screen stays awake only while the camera is open', async () => {
  await openCamera();
  expect(wakeLocks.size).toBe(1);
  await tap('Review');
  expect(wakeLocks.size).toBe(0);
});

test('the camera warns when space is low', async () => {
  phone.freeBytes = 30e6;
  await openCamera();
  expect(sees(/Storage is almost full/)).toBe(true);
});

describe('a blurred or dark shot', () => {
  test('is pointed out, and one tap retakes it', async () => {
    await openCamera();
    await take('gate', 'blurred meter');
    expect([sees('Looks blurred'), sees('Photo 2')]).toEqual([true, true]);
    expect(button('Take photo')).toBeEnabled();
    await tap('Retake');
    await take('meter');
    await tap('Keep new');
    expect([count(), sees('Looks blurred')]).toEqual(['2/6', false]);
    expect(pictureIn(storedBytes(livePhotoRows()[1].stampedPath)).name).toBe('meter');
  });

  test('stays pointed out after a cancelled retake, until its card is closed', async () => {
    await openCamera();
    await take('dark shed');
    await tap('Retake', 'Cancel retake');
    expect(sees('Too dark')).toBe(true);
    await tap('Close', 'Open last photo', 'Back');
    expect(sees('Too dark')).toBe(false);
    await tap('Review', 'Continue');
    expect(sees('1 photo is too dark')).toBe(true);
  });

  test('is followed by an earlier one once it is retaken', async () => {
    await openCamera();
    await take('gate', 'dark shed', 'yard', 'blurred meter');
    await tap('Retake');
    await take('meter');
    await tap('Keep new');
    expect([sees('Too dark'), sees('Photo 2')]).toEqual([true, true]);
  });

  test('stays pointed out after a good shot, also if its warning comes only then', async () => {
    await openCamera();
    await take('dark shed', 'gate');
    expect([sees('Too dark'), sees('Photo 1')]).toEqual([true, true]);
    let release = () => {};
    phone.decodeGate = new Promise((resolve) => (release = resolve));
    await take('blurred meter', 'yard');
    release();
    await wait(1_000);
    expect([sees('Looks blurred'), sees('Photo 3')]).toEqual([true, true]);
  });
});

test('the address on the band is stamped when the next cell gets no answer, and is dropped after 15 m', async () => {
  phone.position = { latitude: 18.52044, longitude: 73.8567, accuracy: 8 };
  await openCamera();
  phone.geocoder = 'hang';
  phone.position = { ...phone.position, latitude: 18.52046 };
  await wait(1_500);
  await take('gate');
  await wait(20_000);
  expect(bandOf(1)).toMatch(/^City Hall\|4 Main Rd, Pune, 411001\|18.520460° N/);
  phone.position = { ...phone.position, latitude: 18.5206 };
  await wait(1_500);
  expect(sees('Address found')).toBe(false);
  await take('yard');
  await wait(20_000);
  expect(livePhotoRows().map(({ addressSource }) => addressSource)).toEqual(['online', 'none']);
});

test('a geocoder error is told from an empty answer, and only the error is tried again', async () => {
  phone.geocoder = 'fail';
  await openCamera();
  expect(sees('Lookup failed – coordinates only')).toBe(true);
  phone.geocoder = 'nothing';
  await wait(45_000);
  expect([sees('No address – coordinates only'), phone.geocoderCalls.length]).toEqual([true, 2]);
});

test('offline with no fix, nothing promises coordinates', async () => {
  Object.assign(phone, { isOnline: false, position: null });
  await openCamera();
  expect([sees('No GPS fix'), sees(/coordinates only/)]).toEqual([true, false]);
});

test('a lookup that timed out is tried again after a pause', async () => {
  phone.geocoder = 'hang';
  await openCamera();
  await wait(6_000);
  phone.geocoder = 'answer';
  expect(sees('Lookup timed out – coordinates only')).toBe(true);
  await wait(31_000);
  expect([sees('Address found'), phone.geocoderCalls.length]).toEqual([true, 2]);
});

test('a jittering fix does not flood the geocoder', async () => {
  await openCamera();
  for (let second = 1; second <= 12; second += 1) {
    phone.position = { latitude: 18.5204 + second / 1e4, longitude: 73.8567, accuracy: 8 };
    await wait(1_000);
  }
  expect(phone.geocoderCalls.length).toBeLessThanOrEqual(4);
});

test('the shutter ticks at once while the geocoder hangs', async () => {
  phone.geocoder = 'hang';
  await openCamera();
  await tap('Take photo');
  expect(phone.ticks).toBe(1);
});
