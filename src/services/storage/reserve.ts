import { bestEffort } from '@/services/shared/errorLog';
import { isDiskFull } from '@/services/shared/failures';
import { createQueue } from '@/utils/async';
import { Refusal } from '@/utils/refusal';
import { files } from './files';

// Even a deletion is a write, so some room is set aside for it. It is held in pieces, so that as much as
// fits is held. Chromium gives the database room a mebibyte at a time.

const RESERVE_FOLDER = 'scratch/reserve';
const PIECE_BYTES = 2 ** 20;
const PIECES = ['1', '2', '3'].map((name) => `${RESERVE_FOLDER}/${name}`);
export const RESERVE_BYTES = PIECES.length * PIECE_BYTES;

const inOrder = createQueue();

async function writePieces(): Promise<void> {
  for (const path of PIECES) {
    if ((await files.open(path))?.size === PIECE_BYTES) continue;
    await files.remove(path);
    await files.write(path, new Uint8Array(PIECE_BYTES));
  }
}

/** Holds as much of the reserve as fits. Never rejects. */
export const holdReserve = (): Promise<void> => bestEffort('set room aside', inOrder(writePieces));

const lacksRoom = async (error: unknown): Promise<boolean> =>
  !(error instanceof Refusal) && isDiskFull(error);

/**
 * Runs `write`, lending it the reserve if the disk is full, and takes the reserve back. While even that is
 * not enough, `makeRoom` is asked, and resolves to whether it freed anything. `write` runs in the reserve's
 * queue, so it must wait for no lock but the database's.
 */
export async function withReserve<T>(
  write: () => Promise<T>,
  makeRoom = async (): Promise<boolean> => false,
): Promise<T> {
  const writeMakingRoom = (): Promise<T> =>
    write().catch(async (error) => {
      if ((await lacksRoom(error)) && (await makeRoom())) return writeMakingRoom();
      throw error;
    });
  try {
    return await write();
  } catch (error) {
    if (!(await lacksRoom(error))) throw error;
    return inOrder(() => files.removeFolder(RESERVE_FOLDER).then(writeMakingRoom)).finally(holdReserve);
  }
}
