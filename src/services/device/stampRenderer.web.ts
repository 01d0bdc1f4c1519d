import { Asset } from 'expo-asset';
import { storedFile } from '@/services/storage/files.web';
import type { StampFacts } from '@/types/photo.types';
import type { StampedImages } from '@/types/stamp.types';
import { FONT_FILES } from './fonts';
import type { StampReply, StampRequest } from './stampWorker';

// view-shot redraws the page with html2canvas, which blocks it for half a second a photo. A worker
// paints the same layout on a canvas instead.

const fontUrls = Object.entries(FONT_FILES).map(([family, file]): [string, string] => {
  return [family, new URL(Asset.fromModule(file).uri, window.location.href).href];
});

function startWorker(): Worker {
  const started = new Worker(new URL('./stampWorker', window.location.href));
  started.addEventListener('error', () => (worker = null));
  started.postMessage({ fontUrls } satisfies StampRequest);
  return started;
}

// Started with the page, so that stamping still works once the connection is gone.
let worker: Worker | null = startWorker();

export async function renderStamp(originalPath: string, facts: StampFacts): Promise<StampedImages> {
  const original = await storedFile(originalPath);
  const painter = (worker ??= startWorker());
  return new Promise((resolve, reject) => {
    painter.onerror = () => reject(new Error('the stamping worker stopped'));
    painter.onmessage = ({ data }: MessageEvent<StampReply>) =>
      'failure' in data ? reject(new Error(data.failure)) : resolve(data);
    painter.postMessage({ original, facts } satisfies StampRequest);
  });
}
