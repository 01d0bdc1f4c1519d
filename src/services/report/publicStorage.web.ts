import { download } from '@/services/shared/shareFile.web';
import type { PublicStorage } from './publicStorage.types';

// A page cannot see what became of a download, so each request downloads again.
export const publicStorage: PublicStorage = {
  route: 'download',
  isAutomatic: false,
  remembersFolder: false,
  galleryAccess: async () => 'granted',
  savePhoto: (path) => download(path).then(() => 'download'),
  savePdf: (path) => download(path).then(() => ({ folderName: null, wasThere: false })),
};
