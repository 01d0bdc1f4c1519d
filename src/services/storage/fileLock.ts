import { createQueue, type Queue } from '@/utils/async';

/** Held by whoever writes into a visit's folder or erases from it, so that an erased folder never comes back. */
export type FileLock = Queue;

export const createFileLock = (): FileLock => createQueue();
