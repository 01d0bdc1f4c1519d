import { useEffect, useReducer, useState } from 'react';
import { files } from '@/services/storage/files';

/** Undefined until a stored file can be shown, and null if it cannot. Never the address of a previous `path`. */
export function useFileUri(path: string): string | null | undefined {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const [missingPath, setMissingPath] = useState<string>();
  const uri = files.knownUri(path);
  useEffect(() => {
    if (!uri) files.uri(path).then(rerender, () => setMissingPath(path));
  }, [path, uri]);
  return uri ?? (missingPath === path ? null : undefined);
}
