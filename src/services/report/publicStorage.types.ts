import type { Access } from '@/types/access.types';

/** The ways out of app-private storage. Paths are the app's relative ones. */
export interface PublicStorage {
  /** Whether finalizing makes the copies unasked. A browser downloads only on request. */
  isAutomatic: boolean;
  galleryAccess: (ask: boolean) => Promise<Access>;
  /** Resolves to the copy's id, where the platform keeps one. */
  savePhoto: (path: string) => Promise<string | null>;
  /** False if there is no folder to save to. Never overwrites. */
  savePdf: (path: string, mayAsk: boolean) => Promise<boolean>;
}
