import { useCallback, useState } from 'react';

/** Returns a Set of animal ids, and a stable `setIncluded(animals, isIncluded)` that changes it. */
export function useIdSet() {
  const [ids, setIds] = useState(() => new Set());
  const setIncluded = useCallback((animals, isIncluded) => {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      animals.forEach(({ id }) => (isIncluded ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);
  return [ids, setIncluded];
}
