const KEY_PREFIX = 'dev/';

/** Wraps `storage` in its own key prefix, so that sample data never mixes with real records. */
export function createDevStorage(storage) {
  const addPrefix = (key) => KEY_PREFIX + key;
  const removePrefix = (key) => key.slice(KEY_PREFIX.length);
  let isFull = false;

  async function multiSet(pairs) {
    if (isFull) throw new Error('Storage write failed: isFull is true');
    await storage.multiSet(pairs.map(([key, value]) => [addPrefix(key), value]));
  }

  return {
    multiSet,
    setItem: (key, value) => multiSet([[key, value]]),
    getItem: (key) => storage.getItem(addPrefix(key)),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
    async multiGet(keys) {
      const pairs = await storage.multiGet(keys.map(addPrefix));
      return pairs.map(([key, value]) => [removePrefix(key), value]);
    },
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(KEY_PREFIX)).map(removePrefix);
    },
    isFull: () => isFull,
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
  };
}
