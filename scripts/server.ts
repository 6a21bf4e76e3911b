import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves `dist/` to this machine only. Port 0 takes any free port. */
export async function serveBuild(port: number): Promise<{ url: string; server: Server }> {
  // `dev` reads the folder on each request, so a rebuild shows without a restart.
  const server = createServer(sirv('dist', { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}/`, server };
}
