import { Platform } from 'react-native';
import { destroyActivity, folderUri, picker } from './phone/folderPicker';
import { phone } from './phone/state';
import { button, openCamera, remount, sees, take, tap, wait } from './screens';

const NEVER = new Promise<never>(() => {});
const waits = [
  ['the folder picker', () => void (phone.pickerGate = NEVER)],
  ['the guidance before it', () => void (picker().alertAnswer = 'none')],
  [
    "the gallery's prompt",
    () =>
      jest
        .spyOn(jest.requireMock('expo-media-library'), 'requestPermissionsAsync')
        .mockReturnValueOnce(NEVER),
  ],
] as const;

// Only Android has Activities, and only it shows the guidance.
test.each(Platform.OS === 'android' ? waits : waits.slice(0, 1))(
  'when the app is mounted anew behind %s, that counts as cancelled, and the report can be shared and saved',
  async (_, leaveOpen) => {
    picker().folder = folderUri('Documents');
    await openCamera();
    await take('a');
    leaveOpen();
    await tap('Review', 'Continue', 'Skip');
    expect(button('Share')).toBeDisabled();

    destroyActivity();
    await remount();
    await tap(/Finalized/, 'Share');
    expect([phone.shared.length, sees(/Not everything was copied/)]).toEqual([1, true]);

    phone.pickerGate = Promise.resolve();
    picker().alertAnswer = 'Choose folder';
    await wait(2_000);
    await tap('Save to storage');
    expect([sees(/^PDF saved to the folder Documents,/), phone.gallery.length]).toEqual([true, 1]);
  },
);
