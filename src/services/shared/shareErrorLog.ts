import { files } from '@/services/storage/files';
import { readErrorLog } from './errorLog';
import { shareFile } from './shareFile';

const PATH = 'log/error-log.txt';

/** The log's only way off the phone. */
export async function shareErrorLog(): Promise<void> {
  const lines = await readErrorLog();
  await files.remove(PATH);
  await files.write(PATH, `${lines.join('\n') || 'No errors have been logged.'}\n`);
  await shareFile(PATH);
}
