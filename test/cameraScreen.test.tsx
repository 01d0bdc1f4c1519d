import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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

const bandOf = (slot: number) => pictureIn(storedBytes(livePhotoRows()[slot - 1].stampedPath)).bands!.join();
const HIDDEN_TOO = { includeHiddenElements: true };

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
    position: { latitude: 0, longitude: 0, accuracy: 2000 },
  });
  await wait(2_500);
  expect([sees(/Only approximate location/), sees('Weak GPS ±2000 m')]).toEqual([true, true]);
  await take('gate');
  expect(bandOf(1)).toContain('0.000000° N, 0.000000° E ±2000 m');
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

test('the torch and the lens switch reach the camera', async () => {
  await openCamera();
  await tap('Turn torch on');
  expect(screen.getByTestId('camera-view', HIDDEN_TOO).props).toMatchObject({
    enableTorch: true,
    facing: 'back',
    ratio: '4:3',
  });
  fireEvent.press(button('Switch to front camera'));
  expect(button('Take photo')).toBeDisabled();
  await wait();
  await take('self');
  expect(screen.getByTestId('camera-view', HIDDEN_TOO).props).toMatchObject({
    enableTorch: false,
    facing: 'front',
  });
  expect(count()).toBe('1/6');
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
