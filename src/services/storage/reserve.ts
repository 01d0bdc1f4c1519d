import { isDiskFull } from '@/services/shared/failures';
import { createQueue } from '@/utils/async';
import { Refusal } from '@/utils/refusal';
import { files } from './files';

// Even a deletion is a write, so some room is set aside for it. It is held in pieces, so that as much as
// fits is held. Chromium gives the database room a mebibyte at a time.

const RESERVE_FOLDER = 'scratch/reserve';
const PIECE_BYTES = 2 ** 20;
const PIECES = ['1', '2', '3'].map((name) => `${RESERVE_FOLDER}/${name}`);

const inOrder = createQueue();

export function holdReserve(): Promise<void> {
  return inOrder(async () => {
    for (const path of PIECES) {
      if ((await files.open(path))?.size === PIECE_BYTES) continue;
      await files.remove(path);
      await files.write(path, new Uint8Array(PIECE_BYTES));
    }
  });
}

/** Runs a write on the way to deleting something, lending it the reserve if the disk is full. */
export async function despiteFullDisk<T>(write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof Refusal || !(await isDiskFull(error))) throw error;
    await inOrder(() => files.removeFolder(RESERVE_FOLDER));
    return write();
  }
}
