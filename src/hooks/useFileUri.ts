import { useEffect, useReducer } from 'react';
import { files } from '@/services/storage/files';
import { bestEffort } from '@/utils/async';

/** Undefined until a stored file can be shown. Never the address of a previous `path`. */
export function useFileUri(path: string): string | undefined {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const uri = files.knownUri(path);
  useEffect(() => {
    if (!uri) bestEffort(files.uri(path).then(rerender));
  }, [path, uri]);
  return uri;
}
