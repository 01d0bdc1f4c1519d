import { files } from './files';

/** Deletes the entries of `folder` whose paths `isStray` picks. */
export async function removeStrays(folder: string, isStray: (path: string) => boolean): Promise<void> {
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  for (const path of paths.filter(isStray)) await files.remove(path);
}
