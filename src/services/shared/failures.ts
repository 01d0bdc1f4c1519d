import { files } from '@/services/storage/files';
import { Refusal } from '@/utils/refusal';
import { logFailure } from './errorLog';

// Less than a photo with its stamp, or a report, needs.
const LOW_SPACE_BYTES = 10_000_000;
/** Ends the message of every failure that a full disk caused. */
export const FREE_UP_SPACE = 'free up space';

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The libraries have no shared code for a full disk, so the free space is the better witness. */
export async function isDiskFull(error: unknown): Promise<boolean> {
  if (/quota|disk is full|ENOSPC|no space|enough space/i.test(String(error))) return true;
  return !(await files.hasFreeSpace(LOW_SPACE_BYTES).catch(() => true));
}

/** Logs that `action` ("save the photo") failed, and gives what to tell the inspector. */
export async function describeFailure(action: string, error: unknown): Promise<string> {
  if (error instanceof Refusal) return error.message;
  logFailure(action, error);
  return `Could not ${action} – ${(await isDiskFull(error)) ? FREE_UP_SPACE : reasonOf(error)}`;
}
