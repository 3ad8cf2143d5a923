// An "entry" is `{ animal, withdrawal, isCalf }` with precomputed search keys, so that a keystroke only
// compares strings. A "filter" is shaped like DEFAULT_FILTER, where null and false match every animal.
import { ascending } from 'd3-array';
import { addDaysToDate } from '../../utils/dates';
import { isActive } from './records';
import { getTagKey, getTagSortKey } from './tags';
import { getCurrentWithdrawal, getLatestClearDates } from './withdrawal';

export const DEFAULT_FILTER = { status: 'active', sex: null, isInWithdrawal: false, isCalf: false };
const CALF_AGE_DAYS = 365;

// Animals are immutable, so after a save only the changed ones need new keys.
const keysByAnimal = new WeakMap();

function getSearchKeys(animal) {
  if (!keysByAnimal.has(animal)) {
    keysByAnimal.set(animal, {
      tagKey: getTagKey(animal.tag),
      sortKey: getTagSortKey(animal.tag),
      breedKey: animal.breed.toLowerCase(),
      clearDates: getLatestClearDates(animal.treatments),
    });
  }
  return keysByAnimal.get(animal);
}

/** Returns an entry for each of the `animals`, in natural tag order. Only an active one has a `withdrawal`. */
export function createAnimalEntries(animals, today) {
  const calfCutoffDate = addDaysToDate(today, -CALF_AGE_DAYS);
  const entries = Array.from(animals, (animal) => {
    const { tagKey, sortKey, breedKey, clearDates } = getSearchKeys(animal);
    const withdrawal = isActive(animal) ? getCurrentWithdrawal(clearDates, today) : null;
    const isCalf = animal.birthDate !== null && animal.birthDate > calfCutoffDate;
    return { animal, withdrawal, isCalf, tagKey, sortKey, breedKey };
  });
  return entries.sort((first, second) => ascending(first.sortKey, second.sortKey));
}

export function filterEntries(entries, { status, sex, isInWithdrawal, isCalf }) {
  return entries.filter(
    (entry) =>
      (!status || entry.animal.status === status) &&
      (!sex || entry.animal.sex === sex) &&
      (!isInWithdrawal || entry.withdrawal !== null) &&
      (!isCalf || entry.isCalf),
  );
}

/** Returns the entries that match `query`: the exact tag, then tags that start with it, then the rest. */
export function searchEntries(entries, query) {
  const queryKey = getTagKey(query);
  if (queryKey === '') return entries;
  const exactMatches = [];
  const prefixMatches = [];
  const otherMatches = [];
  for (const entry of entries) {
    const matchIndex = entry.tagKey.indexOf(queryKey);
    if (matchIndex === 0) (entry.tagKey === queryKey ? exactMatches : prefixMatches).push(entry);
    else if (matchIndex > 0 || entry.breedKey.includes(queryKey)) otherMatches.push(entry);
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}
