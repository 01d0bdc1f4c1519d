import { nameOf } from '@/rules/shared/paths';
import { files, storedFile } from '@/services/storage/files.web';

export async function download(path: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: await files.uri(path), download: nameOf(path) }).click();
}

/** Downloads the file where there is no share sheet. */
export async function shareFile(path: string): Promise<void> {
  const shared = { files: [await storedFile(path)] };
  if (!navigator.canShare?.(shared)) return download(path);
  await navigator
    .share(shared)
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : download(path)));
}
