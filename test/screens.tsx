import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Root } from '@/app/Root';
import { newRuntime } from './phone/runtime';
import { rows } from './phone/sqlite';
import { phone } from './phone/state';

// The whole app, driven by its visible names on the simulated phone.

const layout = { x: 0, y: 0, width: 390, height: 520 };
View.prototype.getBoundingClientRect = () => layout;
View.prototype.componentDidMount = function () {
  this.props.onLayout?.({ persist() {}, nativeEvent: { layout } });
};
const HIDDEN_TOO = { includeHiddenElements: true };

/** Lets time pass, with the off-screen stage loading its photo as a phone would. */
export async function wait(ms = 500) {
  for (let left = ms, step = 100; left > 0; left -= step, step = left > 3_000 ? 1_000 : 100) {
    await act(() => jest.advanceTimersByTimeAsync(step));
    const photo = screen.queryByTestId('stamp-stage-photo', HIDDEN_TOO);
    if (!photo) continue;
    if (photo.props.fadeDuration !== 0) throw new Error("Android's fade-in would be captured");
    act(() => photo.props.onLoad());
  }
}

export async function launch() {
  newRuntime();
  await mount();
}

/** As when Android recreates the Activity: the same runtime draws the app anew. */
export async function remount() {
  screen.unmount();
  await mount();
}

async function mount() {
  AppState.currentState = 'active';
  render(<Root />);
  await wait();
}

export async function relaunch() {
  screen.unmount();
  jest.clearAllTimers();
  await launch();
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
  await wait(100);
}

export const pressAndroidBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));

export const button = (name: string | RegExp) =>
  within(screen.UNSAFE_queryByType(Modal) ?? screen.root)
    .getAllByRole('button', { name })
    .at(-1)!;
export const sees = (text: string | RegExp) => screen.queryAllByText(text).length > 0;
export const count = () => screen.getByTestId('photo-count').props.children;
export const livePhotoRows = () => rows('SELECT * FROM photos WHERE slot ORDER BY slot');

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(button(name));
    await wait();
  }
}

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(100);
}

export async function openCamera() {
  await launch();
  await tap('New Visit');
  await fill({
    'Inspector name': 'Test Inspector',
    'PF number': '007A12',
    'Branch code': '01234',
    Activity: 'Stock audit',
  });
  await tap('Next');
  await wait(1_000);
}

export async function take(...names: string[]) {
  for (const name of names) {
    phone.scene = { ...phone.scene, name };
    await tap('Take photo');
    await wait(300);
  }
}

export function sign() {
  const stroke = [
    { state: State.BEGAN, x: 39, y: 52 },
    { state: State.ACTIVE, x: 39, y: 52 },
    { x: 195, y: 260 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-pen'), stroke));
}
