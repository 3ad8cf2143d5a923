/** Holds one immutable value, with the `getSnapshot` and `subscribe` that `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getSnapshot: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(nextValue));
    },
  };
}
