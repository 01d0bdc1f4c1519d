import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Image, Keyboard, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { UNDO_MS } from '@/constants/notices';
import * as photoCommands from '@/services/review/photoCommands';
import { setOnline } from './phone/network';
import { pictureIn } from './phone/picture';
import { phone, storedBytes } from './phone/state';
import { button, fill, livePhotoRows, openCamera, relaunch, sees, take, tap, wait } from './screens';

const scenes = () => livePhotoRows().map(({ stampedPath }) => pictureIn(storedBytes(stampedPath)).name);
const captions = () => livePhotoRows().map(({ caption }) => caption);
const tileName = (slot: number) => screen.getByTestId(`photo-tile-${slot}`).props.accessibilityLabel;
const status = () => within(screen.getByTestId('preview-status'));
const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
const failNextWrite = () => void (phone.fault = { kind: 'fail', at: phone.steps.length });

async function reviewOf(...names: string[]) {
  await openCamera();
  await take(...names);
  await tap('Review');
  await wait();
}

async function walkTo(latitude: number, accuracy = 8) {
  phone.position = { ...phone.position, latitude, accuracy };
  await wait(2_000);
}

test('a delete is announced only once it is stored, and one that fails offers no Undo', async () => {
  await reviewOf('a', 'b');
  await tap(/^Photo 1/);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  failNextWrite();
  await tap('Delete');
  expect([scenes(), sees(/Could not delete the photo/), sees('Undo')]).toEqual([['a', 'b'], true, false]);
  expect(announced()).not.toContain('Photo 1 deleted');

  await tap('Delete', 'Back');
  expect([scenes(), sees('Photo 1 deleted'), sees('Undo')]).toEqual([['b'], true, true]);
  await wait(UNDO_MS);
  expect(sees('Undo')).toBe(false);
});

test('a delete that is stored after the next one offers no Undo, which would pass for that one', async () => {
  await reviewOf('a', 'b', 'c');
  const { removePhoto } = photoCommands;
  let finish = () => {};
  jest.spyOn(photoCommands, 'removePhoto').mockImplementationOnce(async (...args) => {
    const slot = await removePhoto(...args);
    return new Promise((resolve) => (finish = () => resolve(slot)));
  });
  await tap(/^Photo 1/, 'Delete', 'Delete');
  finish();
  await wait();
  await tap('Undo');
  expect(scenes()).toEqual(['b', 'c']);
});

test('a notice stays with its screen however soon that is left, unless it was sent ahead', async () => {
  await reviewOf('a');
  await tap(/^Photo 1/, 'Delete');
  fireEvent.press(button('Continue'));
  expect(sees(/Add at least one photo/)).toBe(true);
  await tap('Removed (1)');
  expect(sees(/Add at least one photo/)).toBe(false);
  await tap(/Was photo 1/, 'Restore');
  expect([sees('Nothing removed'), sees('Photo 1 restored')]).toEqual([true, true]);
});

test('a photo moves with its caption, the screen follows it, and the report has the new order', async () => {
  await reviewOf('a', 'b', 'c', 'd');
  await tap(/^Photo 3/, 'Delete');
  await fill({ Caption: 'Gate' });
  await tap('More');
  expect(button('Move later')).toBeDisabled();
  await tap('Move earlier', 'Move earlier');
  expect([scenes(), captions(), sees('Photo 1 of 3')]).toEqual([['d', 'a', 'b'], ['Gate', null, null], true]);
  expect(button('Move earlier')).toBeDisabled();
  await tap('Back', 'Continue', 'Skip');
  expect(phone.printed[0].html).toContain('Photo 1: Gate');
});

test('a dropped tile takes its place, or the last one on Add photo, unless that fails or is called off', async () => {
  await reviewOf('a', 'b', 'c', 'd', 'e');
  // Two columns and three rows, of cells about 180 by 165.
  const drop = async (from: number, to: number, state: State = State.END) => {
    const translationX = ((to % 2) - (from % 2)) * 187;
    const translationY = (Math.floor(to / 2) - Math.floor(from / 2)) * 172;
    const path = [
      { state: State.BEGAN, x: 90, y: 80 },
      { state: State.ACTIVE, x: 90, y: 80 },
      { translationX, translationY },
      { state, translationX, translationY },
    ];
    act(() => fireGestureHandler(getByGestureTestId(`drag photo ${from + 1}`), path));
    await wait();
  };
  await drop(2, 0);
  expect(scenes().join('')).toBe('cabde');
  await drop(0, 5);
  expect(scenes().join('')).toBe('abdec');
  await drop(0, 3, State.CANCELLED);
  expect(scenes().join('')).toBe('abdec');
  failNextWrite();
  await drop(0, 1);
  expect([scenes().join(''), sees(/Could not move the photo/)]).toEqual(['abdec', true]);
  await tap(/^Photo 1/);
  expect(sees('Photo 1 of 5')).toBe(true);
});

test('caption chips go round from the last photo to the first', async () => {
  await reviewOf('a', 'b', 'c', 'd');
  await tap(/^Photo 2/);
  await fill({ Caption: 'Gate' });
  await tap('Next photo', 'Gate', 'Gate');
  expect(sees('Photo 1 of 4')).toBe(true);
  await tap('Gate');
  expect([sees('Photo 1 of 4'), captions()]).toEqual([true, ['Gate', 'Gate', 'Gate', 'Gate']]);
});

test('Removed has the latest removal first, and numbers the takes of one photo', async () => {
  await reviewOf('a', 'b');
  await tap(/^Photo 2/, 'Retake');
  await wait(1_000);
  await take('b2');
  await tap('Keep new', 'Delete', 'Delete', 'Removed (3)');
  const lines = screen.getAllByText(/^(Was photo|Other take|Take \d)/).map(({ props }) => props.children);
  expect(lines).toEqual([
    'Was photo 1, deleted',
    'Was photo 2, deleted',
    'Take 2 of 2',
    'Other take of deleted photo 2',
    'Take 1 of 2',
  ]);
});

test("the keyboard's Next keeps its input for the next photo, and any other move gets a new one", async () => {
  await reviewOf('a', 'b', 'c');
  await tap(/^Photo 1/);
  const input = () => screen.getByLabelText('Caption');
  const first = input();
  await fill({ Caption: '12\u000b50' });
  expect(first.props).toMatchObject({ enterKeyHint: 'next', submitBehavior: 'submit' });
  fireEvent(first, 'submitEditing');
  await fill({ Caption: 'Godown' });
  expect([input() === first, captions()]).toEqual([true, ['12 50', 'Godown', null]]);
  await tap('Next photo');
  expect([input() === first, input().props.enterKeyHint]).toEqual([false, 'done']);
});

test('a keyboard leaves its room to the photo and the caption, and can be put away', async () => {
  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  const endCoordinates = { screenX: 0, screenY: 360, width: 360, height: 280 };
  const moveKeyboard = (how: string) =>
    act(async () => void DeviceEventEmitter.emit(`keyboard${when}${how}`, { endCoordinates }));
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await reviewOf('a');
  await tap(/^Photo 1/);
  const input = screen.getByLabelText('Caption');
  await moveKeyboard('Show');
  expect([sees('Retake'), screen.getByLabelText('Caption') === input]).toEqual([false, true]);
  dismiss.mockClear();
  await tap('Done');
  expect(dismiss).toHaveBeenCalled();
  await moveKeyboard('Hide');
  expect(sees('Retake')).toBe(true);
});

test('Original draws the full original only once it is zoomed', async () => {
  await reviewOf('a');
  await tap(/^Photo 1/, 'More', 'Original');
  const drawn = () => {
    const { uri } = within(screen.getByTestId('preview-image')).UNSAFE_getAllByType(Image).at(-1)!.props
      .source;
    const { width, height, bands } = pictureIn(phone.disk.get(uri));
    return { isFullSize: Math.max(width, height) === phone.scene.width, bands };
  };
  expect(drawn()).toEqual({ isFullSize: false });
  await tap('Full screen', 'Zoom in');
  expect(drawn()).toEqual({ isFullSize: true });
});

test('a blurred photo is named on its tile with every other warning, until the hint is dismissed', async () => {
  await openCamera();
  await walkTo(18.5204, 72);
  await wait(31_000);
  await take('blurred gate', 'dark shed');
  await tap('Review');
  await wait();
  expect(tileName(1)).toMatch(/Looks blurred, Weak GPS ±72 m$/);
  expect(tileName(2)).toMatch(/Too dark, Weak GPS ±72 m$/);

  await tap(/^Photo 1/);
  expect(status().getByText('Looks blurred, +1 more')).toBeOnTheScreen();
  await tap('Dismiss warning');
  expect(status().getByText('Weak GPS ±72 m')).toBeOnTheScreen();
  await tap('Undo');
  expect(status().getByText(/Looks blurred/)).toBeOnTheScreen();
  await tap('Dismiss warning');
  await relaunch();
  await tap(/Draft/, 'Photos (2)');
  expect([tileName(1), tileName(2)]).toEqual([
    expect.not.stringMatching('blurred'),
    expect.stringMatching('dark'),
  ]);
});

test('a tile says that its photo is being stamped until it is', async () => {
  await openCamera();
  let release = () => {};
  phone.decodeGate = new Promise((resolve) => (release = resolve));
  await take('a');
  await tap('Review');
  expect(tileName(1)).toMatch(/Stamping…/);
  release();
  await wait(1_000);
  expect(tileName(1)).not.toMatch(/Stamping…|Checking…/);
});

test('Refresh all waits for a connection, names the photos that it failed for, and says why', async () => {
  phone.isOnline = false;
  await openCamera();
  await take('a');
  await walkTo(18.5206);
  await take('b');
  await walkTo(18.5208);
  await take('c');
  await tap('Review');
  expect([tileName(1), sees(/refresh/i)]).toEqual([expect.stringMatching(/No address$/), false]);

  phone.geocoder = 'fail';
  act(() => setOnline(true));
  await tap('Refresh all addresses');
  expect(sees('Photos 1, 2 and 3: The address lookup failed. Try again.')).toBe(true);
  phone.geocoder = 'answer';
  await tap(/^Photo 2/, 'Refresh address', 'Back');
  phone.geocoder = 'nothing';
  await tap('Refresh all addresses');
  expect(sees('Photos 1 and 3: No address was found.')).toBe(true);
});

test('a photo without location is tied to the nearest one that has one', async () => {
  await openCamera();
  await take('door');
  phone.position = null;
  await wait(55_000);
  await tap('Capture without location');
  await tap('Capture without location');
  await tap('Review', /^Photo 2/);
  expect(status().getByText('No location')).toBeOnTheScreen();
  expect(status().getByText(/^5\d s after photo 1/)).toBeOnTheScreen();
});

test("Preview says by how much the phone's clock was off", async () => {
  phone.providerClockSkewMs = 3 * 86_400_000;
  await openCamera();
  await wait(5_000);
  await take('a');
  await tap('Review', /^Photo 1/);
  expect(status().getByText("The phone's clock was 3 days behind")).toBeOnTheScreen();
});

test('Share photo shares the stamped JPEG, mended first, once at a time, and in a finalized visit too', async () => {
  await reviewOf('a', 'b');
  await tap(/^Photo 2/);
  phone.disk.delete([...phone.disk.keys()].find((uri) => uri.endsWith(livePhotoRows()[1].stampedPath))!);
  await tap('More', 'Share photo', 'Share photo');
  await wait(2_000);
  await tap('Back', 'Continue', 'Skip', 'View photos', /^Photo 1/, 'More', 'Share photo');
  expect(sees(/Could not/)).toBe(false);
  expect(phone.shared.map(({ uri, options }) => [pictureIn(phone.disk.get(uri)), options])).toEqual(
    ['b', 'a'].map((name) => [
      expect.objectContaining({ name, bands: [expect.stringContaining('18.520400° N')] }),
      { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
    ]),
  );
});

test('Edit details opens the form and comes back, with no camera', async () => {
  await reviewOf('a');
  await tap('Edit details');
  await fill({ Remarks: 'Roof leaks' });
  await tap('Next');
  expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  await tap('Continue', 'Skip');
  expect(phone.printed[0].html).toContain('Roof leaks');
});
