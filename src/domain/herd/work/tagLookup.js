import { getTagKey } from '../tags';

const MAX_SUGGESTION_COUNT = 8;
const SEPARATOR_PATTERN = /[-\s/.]/g;

/** Returns the short forms of a tag: "41227" and "412" for "412-27". A number pad has no separators. */
function listShortForms(tagKey) {
  return [tagKey.replace(SEPARATOR_PATTERN, ''), tagKey.split(SEPARATOR_PATTERN)[0]];
}

/** Returns the first number in `tagKey`: 41 for "b41", "041" and "41-27". NaN without one. */
function getTagNumber(tagKey) {
  return Number(/\d+/.exec(tagKey)?.[0]);
}

/** Returns the entry whose tag is `textKey`, or else all that have it as a short form. */
function findClosestEntries(entries, textKey) {
  const exactMatches = entries.filter(({ tagKey }) => tagKey === textKey);
  if (exactMatches.length > 0) return exactMatches;
  return entries.filter(({ tagKey }) => listShortForms(tagKey).includes(textKey));
}

/** With a cow tagged 426, "426" may mean her unrecorded calf, so it does not settle on the calf 4-26. */
function isAmbiguous({ tagKey }, candidates, textKey) {
  const isJoinedForm = tagKey !== textKey && tagKey.split(SEPARATOR_PATTERN)[0] !== textKey;
  return isJoinedForm && candidates.some((candidate) => candidate.tagKey === textKey);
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
  const isCertain = expectedEntries.length === 1 && !isAmbiguous(expectedEntries[0], candidates, textKey);
  const match = isCertain ? expectedEntries[0] : null;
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
