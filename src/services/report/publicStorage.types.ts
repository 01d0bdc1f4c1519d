import type { SaveRoute } from '@/rules/report/savedCopies';
import type { Access } from '@/types/access.types';

/** When the inspector may be asked for a folder. */
export type FolderPrompt = 'never' | 'ifNeeded' | 'always';

export interface PdfCopy {
  folderName: string | null;
  wasThere: boolean;
}

/** The ways out of app-private storage. Paths are the app's relative ones. */
export interface PublicStorage {
  route: SaveRoute;
  /** Whether finalizing makes the copies unasked. A browser downloads only on request. */
  isAutomatic: boolean;
  /** Whether the folder that was picked once takes later reports too. */
  remembersFolder: boolean;
  galleryAccess: (ask: boolean) => Promise<Access>;
  /** Resolves to the copy's id. */
  savePhoto: (path: string) => Promise<string>;
  /**
   * Null if there is no folder to save to. Never overwrites. With `mayBeThere`, a folder that still holds
   * this very PDF gets no second copy.
   */
  savePdf: (path: string, prompt: FolderPrompt, mayBeThere: boolean) => Promise<PdfCopy | null>;
}
