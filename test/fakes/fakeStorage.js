import { strToU8 } from 'fflate';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with the faults of both phones: a value over 2 MB saves but cannot be read
 * (Android), and `multiSet` writes one key at a time (iOS).
 */
export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  let remainingWriteCount = Infinity;

  function consumeWrite() {
    if (remainingWriteCount <= 0) throw new Error('Storage write failed: remainingWriteCount is 0');
    remainingWriteCount -= 1;
  }

  async function getItem(key) {
    const value = entries.get(key) ?? null;
    const mayExceedLimit = value?.length > ANDROID_MAX_VALUE_BYTES / 3;
    if (mayExceedLimit && strToU8(value).length > ANDROID_MAX_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async function setItem(key, value) {
    consumeWrite();
    entries.set(key, value);
  }

  async function removeItem(key) {
    consumeWrite();
    entries.delete(key);
  }

  return {
    entries,
    getItem,
    setItem,
    removeItem,
    getAllKeys: async () => [...entries.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
    /** Lets `writeCount` more writes or removals succeed, and fails all later ones. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
