import { storedFile } from '@/services/storage/files.web';
import type { SmallCopy } from '@/types/report.types';
import { inSideWorker } from './workers.web';

export async function smallCopyOf(path: string, edge: number): Promise<SmallCopy> {
  const file = await storedFile(path);
  const copy = await inSideWorker((work) => work.shrink(file, edge));
  const source = URL.createObjectURL(new Blob([copy.bytes], { type: 'image/jpeg' }));
  return { ...copy, source, release: () => URL.revokeObjectURL(source) };
}
