import { download } from '@/services/shared/shareFile.web';
import type { PublicStorage } from './publicStorage.types';

export const publicStorage: PublicStorage = {
  isAutomatic: false,
  galleryAccess: async () => 'granted',
  savePhoto: (path) => download(path).then(() => null),
  savePdf: (path) => download(path).then(() => true),
};
