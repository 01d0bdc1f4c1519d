import { nameOf } from '@/rules/shared/paths';
import { files, storedFile } from '@/services/storage/files.web';
import type { PublicStorage } from './publicStorage.types';

async function download(path: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: await files.uri(path), download: nameOf(path) }).click();
}

export const publicStorage: PublicStorage = {
  isAutomatic: false,
  galleryAccess: async () => 'granted',
  savePhoto: (path) => download(path).then(() => null),
  savePdf: (path) => download(path).then(() => true),
  async sharePdf(path) {
    const shared = { files: [await storedFile(path)] };
    if (!navigator.canShare?.(shared)) return download(path);
    await navigator
      .share(shared)
      .catch((error: Error) => (error.name === 'AbortError' ? undefined : download(path)));
  },
};
