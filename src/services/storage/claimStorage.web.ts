import { bestEffort } from '@/services/shared/errorLog';
import { Refusal } from '@/utils/refusal';

// Long enough for the page before a reload to let go.
const HANDOVER_MS = 2_000;

/** Only one tab can hold the database. Also asks the browser never to evict the visits. */
export function claimStorage(): Promise<void> {
  if (!window.isSecureContext) {
    throw new Refusal(
      'A browser allows the camera and storage only on https or localhost. Open the app there.',
    );
  }
  bestEffort('ask for persistent storage', navigator.storage.persist());
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('inspections', { signal: AbortSignal.timeout(HANDOVER_MS) }, holdUntilClosed)
      .catch(() => {
        reject(new Refusal('The app is already open in another tab. Close that tab, then try again.'));
      });
  });
}
