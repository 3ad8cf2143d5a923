import { getTagKey } from '../tags';

const MAX_SUGGESTION_COUNT = 8;
const SEPARATOR_PATTERN = /[-\s/.]/g;

/** The forms in which "412-27" may be typed, strictest first. A number pad has no separators. */
const TAG_FORMS = [
  (tagKey) => tagKey,
  (tagKey) => tagKey.replace(SEPARATOR_PATTERN, ''),
  (tagKey) => tagKey.split(SEPARATOR_PATTERN)[0],
];

/** Returns the first number in `tagKey`: 41 for "b41", "041" and "41-27". NaN without one. */
function getTagNumber(tagKey) {
  return Number(/\d+/.exec(tagKey)?.[0]);
}

/** Returns the entries that equal `textKey` in the strictest form that any of them does. */
function findClosestEntries(entries, textKey) {
  for (const toForm of TAG_FORMS) {
    const matches = entries.filter(({ tagKey }) => toForm(tagKey) === textKey);
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Resolves typed `text` among the `entries` of `createAnimalEntries`. `match` is the only entry that fits and
 * passes `isExpected`, or null. `suggestions` are the next closest, and `isUnknown` means that none fits.
 */
export function lookUpTag(entries, text, isExpected = () => true) {
  const textKey = getTagKey(text);
  if (textKey === '') return { match: null, suggestions: [], isUnknown: false };

  // The patterns are slow on thousands of tags, so they run only on those that can fit.
  const candidates = entries.filter(({ tagKey }) => tagKey[0] === textKey[0]);
  const expectedEntries = findClosestEntries(candidates.filter(isExpected), textKey);
  const match = expectedEntries.length === 1 ? expectedEntries[0] : null;
  const closestEntries = [...expectedEntries, ...findClosestEntries(candidates, textKey)];
  const partialMatches = entries.filter(({ tagKey }) => tagKey.includes(textKey));
  const tagNumber = getTagNumber(textKey);
  const suggestions = new Set([
    ...closestEntries,
    ...partialMatches.filter(({ tagKey }) => getTagNumber(tagKey) === tagNumber),
    ...partialMatches.filter(({ tagKey }) => tagKey.startsWith(textKey)),
  ]);
  suggestions.delete(match);
  return {
    match,
    suggestions: [...suggestions].slice(0, MAX_SUGGESTION_COUNT),
    isUnknown: closestEntries.length === 0,
  };
}
