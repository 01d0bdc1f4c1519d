import { files } from './files.web';

// Chromium gives the database room a megabyte at a time, more than a small photo frees.
const RESERVE_BYTES = 4 * 2 ** 20;
const PATH = 'scratch/reserve';

/** Sets room aside, so that a deletion can be recorded when storage is full. */
export async function holdReserve(): Promise<void> {
  if ((await files.open(PATH))?.size !== RESERVE_BYTES)
    await files.write(PATH, new Uint8Array(RESERVE_BYTES));
}

export const releaseReserve = (): Promise<void> => files.remove(PATH);
