import { wrap, type Remote } from 'comlink';
import type { PixelWork } from './pixelWorker';

type Call = <T>(call: (work: Remote<PixelWork>) => Promise<T>) => Promise<T>;

/** It starts at once, so that it is there when the connection is gone. One that failed to load is replaced. */
function startWorker(): Call {
  const start = (): { work: Remote<PixelWork>; stopped: Promise<Event> } => {
    const worker = new Worker(new URL('./pixelWorker', window.location.href));
    const stopped = new Promise<Event>((resolve) => (worker.onerror = resolve));
    void stopped.then(() => ((running = null), worker.terminate()));
    return { work: wrap(worker), stopped };
  };
  let running: ReturnType<typeof start> | null = start();
  return (call) => {
    const { work, stopped } = (running ??= start());
    return Promise.race([
      call(work),
      stopped.then(() => Promise.reject(new Error('the stamping worker stopped'))),
    ]);
  };
}

// The check and the thumbnail run beside the stamp.
export const [inMainWorker, inSideWorker] = [startWorker(), startWorker()];
