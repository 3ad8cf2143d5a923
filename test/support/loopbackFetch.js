/** A `fetch` that sends each request to the loopback `origin`, keeping its path, headers and abort signal. */
export function createLoopbackFetch(origin) {
  return function fetchFromLoopback({ url, headers, signal }) {
    const { pathname, search } = new URL(url);
    return fetch(origin + pathname + search, { headers, signal });
  };
}
