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
  alertAnswer: 'Choose folder' as 'Choose folder' | 'Cancel' | 'dismiss',
  /** What the system showed, in order. */
  events: [] as string[],
});

// Each reset of the phone gives it a new disk, and so a new picker.
const pickers = new WeakMap<object, ReturnType<typeof fresh>>();
export function picker() {
  if (!pickers.has(phone.disk)) pickers.set(phone.disk, fresh());
  return pickers.get(phone.disk)!;
}

Alert.alert = (_title, message, buttons, options) => {
  picker().events.push(`alert: ${message}`);
  const answer = buttons?.find(({ text }) => text === picker().alertAnswer)?.onPress ?? options?.onDismiss;
  answer?.();
};
