import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
  'access-control-allow-methods': '*',
};

/**
 * A local HTTP server that answers for `hosts`. It is reached as `${origin}/${host}/${path}`, and
 * calls `handle({ method, url, headers, body }, response)` with the address the app asked for.
 */
export async function startStandIn(hosts, handle) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    Object.entries(CORS_HEADERS).forEach(([name, value]) => response.setHeader(name, value));
    if (method === 'OPTIONS') {
      const asked = headers['access-control-request-headers'] ?? '';
      return response.writeHead(204, { 'access-control-allow-headers': asked }).end();
    }
    const request = {
      method,
      headers,
      url: new URL(`https:/${incoming.url}`),
      body: await text(incoming),
    };
    requests.push(request);
    return handle(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    hosts,
    requests,
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
