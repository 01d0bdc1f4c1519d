import { File, type Directory } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { unlessRemounted } from '@/services/shared/appMount';
import { accessOf } from '@/services/shared/permissions';
import { files } from '@/services/storage/files';
import type { PublicStorage } from './publicStorage.types';
import { folderNameOf, forgetReportFolder, REMEMBERS_FOLDER, reportFolder } from './reportFolder';

const PDF = 'application/pdf';

/** By content, since two reports can share a name and a copy can have another. */
function holdsCopy(folder: Directory, { size, md5 }: File): boolean {
  const isCopy = (entry: Directory | File): boolean =>
    entry instanceof File && entry.size === size && entry.md5 === md5;
  return md5 !== null && folder.list().some(isCopy);
}

/** Android's document providers add the suffix themselves. */
function freeName(folder: Directory, name: string): string {
  const taken = Platform.OS === 'ios' ? folder.list().map((entry) => entry.name) : [];
  let free = name;
  for (let count = 1; taken.includes(free); count += 1) free = name.replace(/\.pdf$/, `_${count}.pdf`);
  return free;
}

async function copyInto(folder: Directory, pdf: File): Promise<void> {
  const bytes = await pdf.bytes();
  let copy;
  try {
    copy = folder.createFile(freeName(folder, pdf.name), PDF);
    copy.write(bytes);
  } catch (error) {
    // The next try offers another folder.
    await forgetReportFolder();
    copy?.delete();
    throw error;
  }
}

export const publicStorage: PublicStorage = {
  route: 'copy',
  isAutomatic: true,
  remembersFolder: REMEMBERS_FOLDER,
  // Write-only: the app never reads the gallery.
  async galleryAccess(ask) {
    const answer = ask ? await unlessRemounted(requestPermissionsAsync(true, [])) : null;
    return accessOf(answer ?? (await getPermissionsAsync(true, [])));
  },
  savePhoto: async (path) => (await Asset.create(await files.uri(path))).id,
  async savePdf(path, prompt, mayBeThere) {
    const folder = await reportFolder(prompt);
    if (!folder) return null;
    const pdf = new File(await files.uri(path));
    const wasThere = mayBeThere && holdsCopy(folder, pdf);
    if (!wasThere) await copyInto(folder, pdf);
    return { folderName: folderNameOf(folder), wasThere };
  },
};
