import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { fromRoot } from './paths.js';

/** Serves the web build on a free local port, answering every app link with index.html. */
export async function serveWebBuild(folder = fromRoot('dist')) {
  const handler = sirv(folder, { single: true, ignores: false, dev: true });
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
