import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** A web export that expects a stand-in on a fixed port. */
export const DEMO_BUILD = { folder: '.build/demo', agencyPort: 8765 } as const;
/** All three platforms, configured as for a release. */
export const RELEASE_BUILD = { folder: '.build/release' } as const;

export interface Site {
  readonly url: string;
  readonly close: () => void;
}

export async function serveBuild(folder: string): Promise<Site> {
  const server = createServer(
    sirv(folder, { single: true, maxAge: 3600, dotfiles: true })
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
