import { pictureIn } from './phone/picture';
import { storedBytes } from './phone/state';
import { livePhotoRows } from './screens';

export const stampedFileOf = (slot: number) => storedBytes(livePhotoRows()[slot - 1].stampedPath);

/** The lines burned into a photo, joined by `|`. */
export const bandOf = (slot: number) => pictureIn(stampedFileOf(slot)).bands!.join();
