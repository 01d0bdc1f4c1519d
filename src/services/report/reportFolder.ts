import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';
import { Alert, AppState, Platform } from 'react-native';
import { unlessRemounted } from '@/services/shared/appMount';
import type { FolderPrompt } from './publicStorage.types';

const FOLDER_KEY = 'reportFolder';
const PHONE_STORAGE = 'content://com.android.externalstorage.documents/';
const GUIDANCE = 'Pick Documents or a folder in it: Android refuses the top folder and Download.';

/** Android keeps the grant to a picked folder; iOS asks each time. */
export const REMEMBERS_FOLDER = Platform.OS === 'android';

/** The system's own dialog, since the picker that it explains opens whichever screen is showing. */
function agreesToPick(): Promise<boolean> {
  // Without an Activity, Android shows no dialog and never answers.
  if (AppState.currentState === 'background') return Promise.resolve(false);
  return new Promise((resolve) => {
    const decline = (): void => resolve(false);
    const buttons = [
      { text: 'Cancel', onPress: decline },
      { text: 'Choose folder', onPress: () => resolve(true) },
    ];
    Alert.alert('Where should PDFs be saved?', GUIDANCE, buttons, { cancelable: true, onDismiss: decline });
  });
}

async function pickFolder(): Promise<Directory | null> {
  try {
    if (Platform.OS === 'android' && !(await unlessRemounted(agreesToPick()))) return null;
    // No folder to start at: Expo crashes on one if Android destroys the Activity behind the picker.
    return await unlessRemounted(Directory.pickDirectoryAsync());
  } catch (error) {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

/** Null if there is none, or the inspector picked none. A remembered folder then stays remembered. */
export async function reportFolder(prompt: FolderPrompt): Promise<Directory | null> {
  const remembered = prompt === 'always' ? null : await AsyncStorage.getItem(FOLDER_KEY);
  if (remembered && new Directory(remembered).exists) return new Directory(remembered);
  const picked = prompt === 'never' ? null : await pickFolder();
  if (picked && REMEMBERS_FOLDER) await AsyncStorage.setItem(FOLDER_KEY, picked.uri);
  return picked;
}

export const forgetReportFolder = (): Promise<void> => AsyncStorage.removeItem(FOLDER_KEY);

/** On Android `name` is the end of a document id: `primary:Documents`, or from other providers a mere number. */
export function folderNameOf({ name, uri }: Directory): string | null {
  if (Platform.OS === 'ios') return name;
  return (uri.startsWith(PHONE_STORAGE) && name.slice(name.indexOf(':') + 1)) || null;
}
