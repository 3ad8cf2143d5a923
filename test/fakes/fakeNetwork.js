import { createObservable } from '../../src/services/observable';
import { waitForDelay } from '../../src/utils/scheduling';

export const NETWORK_MODES = ['normal', 'slow', 'unreachable', 'refusing', 'malformed'];
const SLOW_RESPONSE_DELAY_MS = 8000;
const ERROR_PAGE = '<!doctype html><html><body><h1>Service notice</h1></body></html>';

/** An endpoint's reply with a status other than 200. */
export class HttpReply {
  constructor(status, body = '') {
    this.status = status;
    this.body = body;
  }
}

function serializeBody(body) {
  return typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body);
}

/**
 * A `fetch` that answers from `endpoints`, below the real HTTP client and parsers. An endpoint is
 * `{ source, pattern, respond({ url, match, body, now }) }`: `pattern` is a RegExp over the whole URL, and
 * `respond` returns text, a Uint8Array, a JSON value or an HttpReply. Each source is in one of NETWORK_MODES.
 */
export function createFakeNetwork({ endpoints, clock }) {
  const networkStatus = createObservable(true);
  const activeEndpoints = [...endpoints];
  const modesBySource = new Map();
  const requests = [];

  async function buildReply(url, body) {
    const endpoint = activeEndpoints.find(({ pattern }) => pattern.test(url));
    const mode = modesBySource.get(endpoint?.source);
    if (!networkStatus.getSnapshot() || mode === 'unreachable') throw new TypeError('fetch failed');
    if (!endpoint) return new HttpReply(404);
    if (mode === 'refusing') return new HttpReply(403, ERROR_PAGE);
    if (mode === 'malformed') return new HttpReply(200, ERROR_PAGE);
    if (mode === 'slow') await waitForDelay(SLOW_RESPONSE_DELAY_MS);

    const match = endpoint.pattern.exec(url);
    const reply = await endpoint.respond({ url: new URL(url), match, body, now: clock.now() });
    return reply instanceof HttpReply ? reply : new HttpReply(200, reply);
  }

  async function fetch(request) {
    const { url, method } = request;
    const body = method === 'GET' ? null : await request.text();
    const record = { url, method, body, headers: Object.fromEntries(request.headers), responseLength: 0 };
    requests.push(record);

    const reply = await buildReply(url, body);
    const responseBody = serializeBody(reply.body);
    record.responseLength = responseBody.length;
    return new Response(responseBody, { status: reply.status });
  }

  return {
    fetch,
    networkStatus,
    requests,
    setOnline: networkStatus.setValue,
    getMode: (source) => modesBySource.get(source) ?? 'normal',
    setMode: (source, mode) => modesBySource.set(source, mode),
    /** The added endpoint takes precedence over the existing ones. */
    addEndpoint: (endpoint) => activeEndpoints.unshift(endpoint),
  };
}
