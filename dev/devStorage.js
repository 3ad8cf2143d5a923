import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'dev/';

/** AsyncStorage under its own key prefix, so that sample data never mixes with real records. */
export function createDevStorage() {
  const addPrefix = (key) => KEY_PREFIX + key;
  const removePrefix = (key) => key.slice(KEY_PREFIX.length);
  let isFull = false;

  async function multiSet(pairs) {
    if (isFull) throw new Error('Storage write failed: isFull is true');
    await AsyncStorage.multiSet(pairs.map(([key, value]) => [addPrefix(key), value]));
  }

  return {
    multiSet,
    setItem: (key, value) => multiSet([[key, value]]),
    getItem: (key) => AsyncStorage.getItem(addPrefix(key)),
    removeItem: (key) => AsyncStorage.removeItem(addPrefix(key)),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
    async multiGet(keys) {
      const pairs = await AsyncStorage.multiGet(keys.map(addPrefix));
      return pairs.map(([key, value]) => [removePrefix(key), value]);
    },
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(KEY_PREFIX)).map(removePrefix);
    },
    isFull: () => isFull,
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
  };
}
