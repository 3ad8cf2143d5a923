const KEY_PREFIX = 'cache/v1/';

/**
 * Persists parsed remote data as `{ data, fetchedAt }` entries, one storage key each, without expiry.
 *
 * A "resource" is `{ key, maxAgeMs, load(previousData) }`. `load` requests and parses the data, and receives
 * the stored data (or null) so that it can accumulate history or skip an unchanged download.
 */
export function createCache({ storage, clock }) {
  async function readEntry(key) {
    const json = await storage.getItem(KEY_PREFIX + key);
    try {
      return JSON.parse(json);
    } catch {
      // A corrupt entry counts as missing, so that the next refresh replaces it.
      return null;
    }
  }

  async function writeEntry(key, data) {
    const entry = { data, fetchedAt: clock.now() };
    await storage.setItem(KEY_PREFIX + key, JSON.stringify(entry));
    return entry;
  }

  function removeEntries(keys) {
    return storage.multiRemove(keys.map((key) => KEY_PREFIX + key));
  }

  /** An entry dated in the future, after the device clock was set back, is stale too. */
  function isEntryFresh(entry, maxAgeMs) {
    return Boolean(entry) && Math.abs(clock.now() - entry.fetchedAt) < maxAgeMs;
  }

  /** Loads `resource` and stores the result. A failed load leaves the stored entry unchanged. */
  async function refreshResource(resource) {
    const previousEntry = await readEntry(resource.key);
    return writeEntry(resource.key, await resource.load(previousEntry?.data ?? null));
  }

  return { readEntry, writeEntry, removeEntries, isEntryFresh, refreshResource };
}
