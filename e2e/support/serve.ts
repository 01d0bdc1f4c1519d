import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  close: () => void;
}

/** A plain static server on this machine: no special headers, and no fallback page. */
export async function serve(folder: string, { isChanging = false } = {}): Promise<Site> {
  // Outside `dev`, sirv lists the files and their sizes once.
  const server = createServer(sirv(folder, { dev: isChanging }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
