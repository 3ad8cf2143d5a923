import { json } from 'node:stream/consumers';
import { checkSources } from '../../scripts/live/checkSources';
import { createFakePlatform } from '../fakes/fakePlatform';
import { setUpLoopbackServers } from '../support/loopbackServer';

const startServer = setUpLoopbackServers();

/** Runs the check with every request relayed through a loopback server to the sample endpoints. */
async function runCheckOnLoopback({ network, config, clock }) {
  const origin = await startServer(async (request, response) => {
    const { url, method, body } = await json(request);
    const reply = await network.fetch(new Request(url, { method, body: body || null }));
    response.writeHead(reply.status).end(Buffer.from(await reply.arrayBuffer()));
  });
  async function fetchThroughLoopback(request) {
    const body = JSON.stringify({ url: request.url, method: request.method, body: await request.text() });
    return fetch(origin, { method: 'POST', body });
  }

  const lines = [];
  const exitCode = await checkSources({
    config,
    clock,
    fetch: fetchThroughLoopback,
    printLine: (line) => lines.push(line),
  });
  return { exitCode, lines };
}

test('prints a date, a value, bytes and time for each source, and exits with 0', async () => {
  const { exitCode, lines } = await runCheckOnLoopback(createFakePlatform());
  expect(lines).toEqual(
    Array(23).fill(expect.stringMatching(/^ok {4}\S+ {2}\d{4}-[\d-]+ {2}.+ {2}[1-9]\d* bytes {2}\d+ ms$/)),
  );
  expect(exitCode).toBe(0);
});

test.each(['refusing', 'malformed'])('names a %s source and exits with 1', async (mode) => {
  const platform = createFakePlatform();
  platform.network.setMode('drought', mode);
  const { exitCode, lines } = await runCheckOnLoopback(platform);
  expect(lines.filter((line) => line.startsWith('FAIL'))).toEqual([
    expect.stringContaining('range/30067/drought'),
  ]);
  expect(exitCode).toBe(1);
});
