import { AxiosError, create as createAxios } from 'axios';
import pLimit from 'p-limit';
import { ParseError, parseJson, UnreachableError } from './sourceErrors';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 5 * 1024 * 1024;
// Several government hosts block clients that send bursts.
const MAX_REQUESTS_PER_HOST = 2;

function convertAxiosError(error, url) {
  const status = error.response?.status ?? null;
  const isOverSizeLimit = error.code === AxiosError.ERR_BAD_RESPONSE && status === null;
  if (isOverSizeLimit) return new ParseError(`Response from ${url} exceeds maxBytes`, { cause: error });
  return new UnreachableError(`Request to ${url} failed: ${error.message}`, { status, cause: error });
}

/**
 * The app's only HTTP client. Each method takes the options `{ timeoutMs, maxBytes, headers }` and rejects
 * with UnreachableError or ParseError. The timeout covers the response body, and no cookies are sent.
 */
export function createHttpClient({ fetch, userAgent }) {
  const client = createAxios({
    adapter: 'fetch',
    // axios drops `withCredentials` with React Native's Request, whose default is to send cookies.
    env: { fetch: (request) => fetch(request, { credentials: 'omit' }) },
    // Reports are overwritten at fixed URLs, so the phone's own HTTP cache must revalidate them.
    headers: { Accept: '*/*', 'Cache-Control': 'max-age=0', 'User-Agent': userAgent },
  });
  const limitersByHost = new Map();

  function getHostLimiter(url) {
    const { host } = new URL(url);
    if (!limitersByHost.has(host)) limitersByHost.set(host, pLimit(MAX_REQUESTS_PER_HOST));
    return limitersByHost.get(host);
  }

  async function sendRequest(request, options = {}) {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES, headers } = options;
    try {
      const response = await getHostLimiter(request.url)(() =>
        client.request({ ...request, headers, timeout: timeoutMs, maxContentLength: maxBytes }),
      );
      return response.data;
    } catch (error) {
      throw convertAxiosError(error, request.url);
    }
  }

  async function getBytes(url, options) {
    return new Uint8Array(await sendRequest({ url, responseType: 'arraybuffer' }, options));
  }

  function getText(url, options) {
    return sendRequest({ url, responseType: 'text' }, options);
  }

  async function getJson(url, options) {
    return parseJson(await getText(url, options));
  }

  async function postJson(url, body, options) {
    return parseJson(await sendRequest({ url, method: 'post', data: body, responseType: 'text' }, options));
  }

  return { getBytes, getText, getJson, postJson };
}
