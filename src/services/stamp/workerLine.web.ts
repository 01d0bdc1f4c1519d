import type { StampJobs } from './stampWorker';

export interface WorkerCall {
  job: keyof StampJobs;
  args: unknown[];
}
export type WorkerReply = { result: unknown } | { failure: string };

/** One stamping worker. It starts at once, so that it is there when the connection is gone. */
export class WorkerLine {
  private readonly waiting = new Set<(error: Error) => void>();
  private worker: Worker | null = this.start();

  ask<Job extends keyof StampJobs>(
    job: Job,
    ...args: Parameters<StampJobs[Job]>
  ): ReturnType<StampJobs[Job]> {
    const { port1, port2 } = new MessageChannel();
    const bitmaps = args.filter((value) => value instanceof ImageBitmap);
    return new Promise<unknown>((resolve, reject) => {
      this.waiting.add(reject);
      port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
        this.waiting.delete(reject);
        port1.close();
        if ('failure' in data) reject(new Error(data.failure));
        else resolve(data.result);
      };
      (this.worker ??= this.start()).postMessage({ job, args } satisfies WorkerCall, [port2, ...bitmaps]);
    }) as ReturnType<StampJobs[Job]>;
  }

  private start(): Worker {
    const worker = new Worker(new URL('./stampWorker', window.location.href));
    worker.onerror = () => {
      worker.terminate();
      this.worker = null;
      this.waiting.forEach((reject) => reject(new Error('the stamping worker stopped')));
      this.waiting.clear();
    };
    return worker;
  }
}
