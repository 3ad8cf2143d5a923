function indexSpellings(spellingsByValue) {
  return new Map(
    Object.entries(spellingsByValue).flatMap(([value, spellings]) => spellings.map((text) => [text, value])),
  );
}

const SEX_BY_LETTER = indexSpellings({ bull: ['b'], heifer: ['h'], steer: ['s'] });
const SEX_BY_WORD = indexSpellings({
  bull: ['bull', 'bulls', 'bul', 'bl', 'bullcalf'],
  heifer: ['heifer', 'heifers', 'hfr', 'hfrs', 'hf', 'heif', 'hef', 'hiefer', 'heffer', 'heifercalf'],
  steer: ['steer', 'steers', 'str', 'strs', 'st', 'steercalf'],
  cow: ['cow', 'cows'],
});
const QUALIFIER_PATTERN =
  /^(?:calf|calves|bred|open|dry|wet|cull|twin|herd|mature|young|old|yearling|yrlg|yr|year|replacement|repl|rep|first|feeder|stocker|weaned|spayed|breeding|beef|brood|pair)$/;
const GENDER_BY_CODE = indexSpellings({ male: ['m', 'male'], female: ['f', 'female'] });

const STATUS_BY_SPELLING = indexSpellings({
  active: [
    'active',
    'a',
    'alive',
    'live',
    'current',
    'in herd',
    'on ranch',
    'on hand',
    'bred',
    'open',
    'pregnant',
    'weaned',
  ],
  sold: ['sold', 'shipped'],
  dead: ['dead', 'died', 'deceased', 'death'],
  reference: ['reference', 'ref'],
});

const BLANK_PATTERN = /^(?:[-–—?]*|n\/a|#n\/a|na|none|null|unk\.?|unknown)$/i;
const YES_PATTERN = /^(?:y|yes|x|true|1)$/i;
const NO_PATTERN = /^(?:n|no|false|0)$/i;

/** Whether `text` is empty, or is what people write for a value that they do not know. */
export function isBlankValue(text) {
  return BLANK_PATTERN.test(text);
}

/** Reads "B", "hfr." or "Bred Heifer". Returns null unless `text` is one sex with known qualifiers. */
export function parseSex(text) {
  const words = text
    .toLowerCase()
    .replace(/\b(?:1st|2nd)\b/, '')
    .split(/[^a-z]+/)
    .filter(Boolean);
  if (words.length === 1 && SEX_BY_LETTER.has(words[0])) return SEX_BY_LETTER.get(words[0]);
  const sexWords = words.filter((word) => !QUALIFIER_PATTERN.test(word));
  return sexWords.length === 1 ? (SEX_BY_WORD.get(sexWords[0]) ?? null) : null;
}

/** Returns 'male' for M, 'female' for F, and otherwise null. */
export function parseGender(text) {
  return GENDER_BY_CODE.get(text.toLowerCase()) ?? null;
}

/** Returns 'active', 'sold', 'dead', 'reference' or null. */
export function parseStatus(text) {
  return STATUS_BY_SPELLING.get(text.toLowerCase()) ?? null;
}

/** Whether `text` marks a row as having `status`, in the column of that name: "Yes", "X" or the status itself. */
export function isStatusMark(text, status) {
  return YES_PATTERN.test(text) || parseStatus(text) === status;
}

/** Whether the `text` of a sale, death or disposal column says that the event happened. */
export function isEventRecorded(text) {
  return !isBlankValue(text) && !NO_PATTERN.test(text);
}
