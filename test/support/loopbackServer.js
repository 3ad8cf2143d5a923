import { once } from 'node:events';
import { createServer } from 'node:http';

/** Returns `startServer(handleRequest)`, which resolves to an origin on loopback. Servers stop after each test. */
export function setUpLoopbackServers() {
  const servers = [];

  afterEach(() => {
    for (const server of servers.splice(0)) {
      server.closeAllConnections();
      server.close();
    }
  });

  return async function startServer(handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    servers.push(server);
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
  };
}
