import { Alert, Platform } from 'react-native';
import { phone, PICKED_FOLDER } from './state';

// The system's folder picker, and the alert that comes before it on Android.

/** The address that the picker gives for a folder of the phone's storage. */
export const folderUri = (path: string) =>
  Platform.OS === 'android'
    ? `content://com.android.externalstorage.documents/tree/${encodeURIComponent(`primary:${path}`)}/`
    : `file:///shared/${encodeURI(path)}/`;

const fresh = () => ({
  folder: PICKED_FOLDER,
  alertAnswer: 'Choose folder' as 'Choose folder' | 'Cancel' | 'dismiss' | 'none',
  /** What the system showed, in order. */
  events: [] as string[],
  /** The pick that is open. */
  open: null as null | { initialUri?: string },
});

// Each reset of the phone gives it a new disk, and so a new picker.
const pickers = new WeakMap<object, ReturnType<typeof fresh>>();
export function picker() {
  if (!pickers.has(phone.disk)) pickers.set(phone.disk, fresh());
  return pickers.get(phone.disk)!;
}

/** Resolves when the picker closes, unless the Activity that waits for it is gone. */
export async function behindThePicker(initialUri?: string) {
  const pick = (picker().open = { initialUri });
  await phone.pickerGate;
  if (picker().open !== pick) await new Promise(() => {});
  picker().open = null;
}

/** Expo serializes an open pick's options, which a `Uri` cannot survive, and drops its callback. */
export function destroyActivity() {
  if (picker().open?.initialUri)
    throw new Error('java.io.NotSerializableException: android.net.Uri$StringUri');
  picker().open = null;
}

Alert.alert = (_title, message, buttons, options) => {
  picker().events.push(`alert: ${message}`);
  if (picker().alertAnswer === 'none') return;
  const answer = buttons?.find(({ text }) => text === picker().alertAnswer)?.onPress ?? options?.onDismiss;
  answer?.();
};
