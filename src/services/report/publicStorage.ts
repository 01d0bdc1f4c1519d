import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { accessOf } from '@/services/shared/permissions';
import { files } from '@/services/storage/files';
import type { PublicStorage } from './publicStorage.types';

const FOLDER_KEY = 'reportFolder';
const PDF = 'application/pdf';

/** Android keeps the grant to a picked folder; iOS asks each time. */
async function reportFolder(mayAsk: boolean): Promise<Directory | null> {
  const remembered = await AsyncStorage.getItem(FOLDER_KEY);
  if (remembered && new Directory(remembered).exists) return new Directory(remembered);
  if (!mayAsk) return null;
  try {
    const picked = await Directory.pickDirectoryAsync();
    if (Platform.OS === 'android') await AsyncStorage.setItem(FOLDER_KEY, picked.uri);
    return picked;
  } catch (error) {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

/** Android's document providers add the suffix themselves. */
function freeName(folder: Directory, name: string): string {
  const taken = Platform.OS === 'ios' ? folder.list().map((entry) => entry.name) : [];
  let free = name;
  for (let count = 1; taken.includes(free); count += 1) free = name.replace(/\.pdf$/, `_${count}.pdf`);
  return free;
}

export const publicStorage: PublicStorage = {
  isAutomatic: true,
  // Write-only: the app never reads the gallery.
  galleryAccess: async (ask) =>
    accessOf(await (ask ? requestPermissionsAsync : getPermissionsAsync)(true, [])),
  savePhoto: async (path) => (await Asset.create(await files.uri(path))).id,
  async savePdf(path, mayAsk) {
    const folder = await reportFolder(mayAsk);
    if (!folder) return false;
    const pdf = new File(await files.uri(path));
    const bytes = await pdf.bytes();
    let copy;
    try {
      copy = folder.createFile(freeName(folder, pdf.name), PDF);
      copy.write(bytes);
    } catch (error) {
      // The next try offers another folder.
      await AsyncStorage.removeItem(FOLDER_KEY);
      copy?.delete();
      throw error;
    }
    return true;
  },
};
