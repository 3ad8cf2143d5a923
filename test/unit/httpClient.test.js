import { createHttpClient } from '../../src/services/httpClient';
import { ParseError, UnreachableError } from '../../src/services/sourceErrors';
import { setUpLoopbackServers } from '../support/loopbackServer';

const startServer = setUpLoopbackServers();
const httpClient = createHttpClient({ fetch, userAgent: 'Rimrock/1.0.0 (contact@rimrock.example)' });

test('sends the User-Agent', async () => {
  const origin = await startServer((request, response) => response.end(request.headers['user-agent']));
  expect(await httpClient.getText(origin)).toBe('Rimrock/1.0.0 (contact@rimrock.example)');
});

test('makes the platform cache revalidate', async () => {
  const origin = await startServer((request, response) => response.end(request.headers['cache-control']));
  expect(await httpClient.getText(origin)).toBe('max-age=0');
});

test('omits cookies', async () => {
  const fetchMock = jest.fn(async () => new Response(''));
  await createHttpClient({ fetch: fetchMock, userAgent: 'Rimrock' }).getText('https://source.example');
  expect(fetchMock).toHaveBeenCalledWith(expect.any(Request), { credentials: 'omit' });
});

test('returns binary content unchanged', async () => {
  const origin = await startServer((_request, response) => response.end(Buffer.from([0, 200, 255])));
  expect([...(await httpClient.getBytes(origin))]).toEqual([0, 200, 255]);
});

test('posts a JSON body', async () => {
  const origin = await startServer((request, response) => request.pipe(response));
  expect(await httpClient.postJson(origin, { mask: true })).toEqual({ mask: true });
});

test('times out when the body stalls after the headers', async () => {
  const origin = await startServer((_request, response) => response.write('%PDF'));
  await expect(httpClient.getBytes(origin, { timeoutMs: 200 })).rejects.toThrow(UnreachableError);
});

test.each([403, 503])('reports status %i as unreachable', async (status) => {
  const origin = await startServer((_request, response) => response.writeHead(status).end());
  await expect(httpClient.getText(origin)).rejects.toMatchObject({ name: 'UnreachableError', status });
});

test('reports a connection closed during the body as unreachable', async () => {
  const origin = await startServer((_request, response) => response.write('%PDF', () => response.destroy()));
  await expect(httpClient.getBytes(origin)).rejects.toThrow(UnreachableError);
});

test('reports an HTML page in place of JSON as unparseable', async () => {
  const origin = await startServer((_request, response) => response.end('<html></html>'));
  await expect(httpClient.getJson(origin)).rejects.toThrow(ParseError);
});

test('refuses a body over maxBytes without waiting for its end', async () => {
  const origin = await startServer((_request, response) => response.write(Buffer.alloc(2000)));
  await expect(httpClient.getBytes(origin, { maxBytes: 1000 })).rejects.toThrow(ParseError);
});

test('sends at most two concurrent requests to one host', async () => {
  const activeCounts = [];
  let activeCount = 0;
  const origin = await startServer((_request, response) => {
    activeCount += 1;
    activeCounts.push(activeCount);
    setTimeout(() => {
      activeCount -= 1;
      response.end();
    }, 30);
  });
  await Promise.all(Array.from({ length: 6 }, () => httpClient.getText(origin)));
  expect(Math.max(...activeCounts)).toBeLessThanOrEqual(2);
});
