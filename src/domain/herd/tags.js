import { isActive } from './records';

export const MAX_TAG_LENGTH = 20;
export const DUPLICATE_TAG_MESSAGE = 'Tag already in use';
const TWIN_SUFFIXES = ['', 'B', 'C', 'D'];

/** Returns the form in which tags compare: trimmed, without case, and with leading zeros kept. */
export function getTagKey(tag) {
  return tag.trim().toLowerCase();
}

/** Returns a string whose code unit order is the natural order of tags: 2, 10, 100, A2, A12. */
export function getTagSortKey(tag) {
  const tagKey = getTagKey(tag);
  return `${tagKey.replace(/\d+/g, (digits) => digits.padStart(MAX_TAG_LENGTH, '0'))}\0${tagKey}`;
}

/** Returns a Map from tag key to active animal. */
export function indexActiveTags(herd) {
  const animalsByTagKey = new Map();
  herd.forEach((animal) => {
    if (isActive(animal)) animalsByTagKey.set(getTagKey(animal.tag), animal);
  });
  return animalsByTagKey;
}

/** Returns an unused tag from the dam's tag and the birth year: "412-27", or "412-27B" for a twin. */
export function suggestCalfTag(herd, dam, birthDate) {
  const activeTags = indexActiveTags(herd);
  const tags = TWIN_SUFFIXES.map((suffix) => {
    const ending = `-${birthDate.slice(2, 4)}${suffix}`;
    return dam.tag.slice(0, MAX_TAG_LENGTH - ending.length) + ending;
  });
  return tags.find((tag) => !activeTags.has(getTagKey(tag))) ?? null;
}
