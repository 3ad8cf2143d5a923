import pLimit from 'p-limit';

const KEY_PREFIX = 'cache/v1/';

/**
 * Persists parsed remote data as `{ data, fetchedAt }` entries, one storage key each, without expiry.
 *
 * A "resource" is `{ key, maxAgeMs, load(previousData) }`. `load` requests and parses the data, and receives
 * the stored data (or null) so that it can accumulate history or skip an unchanged download. With the
 * optional `isPartial(data)`, data that lacks an essential part is stored and shown, but is never fresh.
 * `isLocal` marks a resource whose `load` sends no request.
 */
export function createCache({ storage, clock }) {
  const enqueue = pLimit(1);
  // Changes not yet in storage, oldest first, where null is a removal. On a full phone they are read from here.
  const pendingEntries = new Map();

  /**
   * Resolves to whether every pending entry is now in storage. It stops at the first failure, so that
   * an entry is not stored ahead of an earlier one that it refers to.
   */
  function savePendingEntries() {
    return enqueue(async () => {
      for (const [key, entry] of pendingEntries) {
        if (entry) await storage.setItem(KEY_PREFIX + key, JSON.stringify(entry));
        else await storage.removeItem(KEY_PREFIX + key);
        if (pendingEntries.get(key) === entry) pendingEntries.delete(key);
      }
      return true;
    }).catch(() => false);
  }

  function appendPendingEntry(key, entry) {
    pendingEntries.delete(key);
    pendingEntries.set(key, entry);
  }

  async function readEntry(key) {
    if (pendingEntries.has(key)) return pendingEntries.get(key);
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
    appendPendingEntry(key, entry);
    await savePendingEntries();
    return entry;
  }

  async function removeEntries(keys) {
    keys.forEach((key) => appendPendingEntry(key, null));
    await savePendingEntries();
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

  return { readEntry, writeEntry, removeEntries, savePendingEntries, isEntryFresh, refreshResource };
}
