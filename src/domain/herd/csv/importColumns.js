import { parseSex } from './importCodes';

// Headers are compared in lower case without punctuation or spaces, and with "#" and "No." read as "number".
const combineWords = (prefixes, suffixes) =>
  prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
const listDateHeaders = (words) => [
  ...combineWords(words, ['date', 'on']),
  ...combineWords(['date', 'dateof'], words),
];

const TAG_WORDS = [
  'tag',
  'tagnumber',
  'tagid',
  'eartag',
  'eartagnumber',
  'eartagid',
  'visualtag',
  'visualid',
];
const PLAIN_TAG_HEADERS = [...combineWords(['', 'animal', 'ranch', 'herd', 'management'], TAG_WORDS), 'vid'];
const COW_HEADERS = combineWords(['cow', 'cows'], [...TAG_WORDS, 'number', 'id', 'idnumber', '']);
const CALF_HEADERS = combineWords(['calf', 'calfs'], [...TAG_WORDS, 'number', 'id', 'idnumber']);
const SEX_WORDS = ['sex', 'gender', 'sexcode', 'bh', 'bhs', 'mf'];
const BIRTH_DATE_WORDS = ['dateofbirth', 'dob', 'birthdate', 'birthday', 'bdate', 'bday'];
const DAM_ID_HEADERS = ['damanimalid', 'damid', 'motherid'];

/** What an import can read from a column, with its usual headers, the most certain first. */
export const IMPORT_FIELDS = [
  {
    name: 'tag',
    label: 'Tag',
    headers: [
      ...PLAIN_TAG_HEADERS,
      ...['animalnumber', 'ranchid', 'animalid', 'animal'],
      ...combineWords(['heifer', 'steer'], [...TAG_WORDS, 'number', 'id']),
      ...COW_HEADERS,
      ...['id', 'idnumber', 'number', 'tattoo'],
      ...CALF_HEADERS,
      'calf',
      // Beside any other tag, a bull is the sire.
      ...combineWords(['bull'], [...TAG_WORDS, 'number', 'id']),
    ],
  },
  { name: 'sex', label: 'Sex', headers: combineWords(['', 'animal'], SEX_WORDS) },
  {
    name: 'birthDate',
    label: 'Date of birth',
    headers: [
      ...combineWords(['', 'animal'], BIRTH_DATE_WORDS),
      ...['born', 'dateborn', 'borndate', 'bornon', 'birth', 'bd', 'birthdt', 'birthyear', 'yearborn'],
    ],
  },
  { name: 'breed', label: 'Breed', headers: ['breed', 'breeds', 'breedname', 'primarybreed', 'breed1'] },
  {
    name: 'damTag',
    label: 'Dam’s tag',
    headers: [
      ...combineWords(['dam', 'dams', 'mother', 'mothers', 'mom'], [...TAG_WORDS, 'number', 'idnumber', '']),
      ...COW_HEADERS,
    ],
  },
  {
    name: 'status',
    label: 'Status',
    headers: ['status', 'animalstatus', 'herdstatus', 'currentstatus', 'disposalcode', 'disposalreason'],
  },
  {
    name: 'notes',
    label: 'Notes',
    headers: ['notes', 'note', 'comments', 'comment', 'remarks', 'remark', 'memo', 'description'],
  },
  { name: 'type', label: 'Animal type', headers: ['animaltype', 'type', 'class', 'category', 'kind'] },
  { name: 'activeFlag', label: 'Active (yes or no)', headers: ['active', 'isactive', 'inherd'] },
  { name: 'statusDate', label: 'Status date', headers: ['statusdate'] },
  {
    name: 'saleDate',
    label: 'Date sold',
    headers: [...listDateHeaders(['sale', 'sold', 'shipped']), 'sold', 'shipped'],
  },
  {
    name: 'deathDate',
    label: 'Date died',
    headers: [...listDateHeaders(['death', 'died']), 'died', 'dead', 'dod'],
  },
  {
    name: 'disposalDate',
    label: 'Date left the herd',
    headers: listDateHeaders(['disposal', 'disposed', 'cull', 'culled', 'removal', 'removed', 'exit']),
  },
  { name: 'recordId', label: 'Record ID', headers: ['recordid', 'id', 'animalid'] },
  { name: 'damRecordId', label: 'Dam’s record ID', headers: ['damrecordid'] },
];

// These describe the row's animal only when its tag is a calf's. In a cow list they describe her calf.
const CALF_HEADERS_BY_FIELD = {
  sex: [...combineWords(['calf'], SEX_WORDS), 'sexofcalf'],
  birthDate: [...combineWords(['calf'], BIRTH_DATE_WORDS), 'calvingdate', 'datecalved'],
  breed: ['calfbreed'],
};
const KNOWN_HEADERS = new Set([
  ...IMPORT_FIELDS.flatMap((field) => field.headers),
  ...Object.values(CALF_HEADERS_BY_FIELD).flat(),
  ...DAM_ID_HEADERS,
]);

function normalizeHeader(header) {
  return header
    .toLowerCase()
    .replace(/\((?!s\)).*\)/, '')
    .replace(/#|\bno\b|\bnum\b/g, 'number')
    .replace(/[^a-z0-9]/g, '');
}

export function isKnownHeader(header) {
  return KNOWN_HEADERS.has(normalizeHeader(header));
}

function listSexes(rows, mapping) {
  return rows.flatMap(({ cells }) =>
    [mapping.sex, mapping.type].map((index) => parseSex(cells[index] ?? '')),
  );
}

/**
 * Whether the rows describe the cows of `mapping.tag`, and not the calves of `calfIndex`. A row with a calf
 * says "Cow", or there is no bull calf and the date of birth stands between a plain "Tag" and the calf's.
 */
function isCowList(rows, { mapping, isPlainTag, calfIndex }) {
  const rowsWithCalf = rows.filter(({ cells }) => cells[calfIndex]);
  const sexes = listSexes(rowsWithCalf, mapping);
  const hasOwnBirthDate = isPlainTag && mapping.tag < mapping.birthDate && mapping.birthDate < calfIndex;
  return sexes.includes('cow') || (hasOwnBirthDate && !sexes.includes('bull'));
}

/** Returns the column index, or null, for each name in IMPORT_FIELDS. A column serves one field at most. */
export function detectColumnMapping({ headers, rows }) {
  const normalizedHeaders = headers.map(normalizeHeader);
  const mapping = {};

  function findUnusedColumn(candidates) {
    const usedIndexes = Object.values(mapping);
    const indexes = candidates.map((candidate) => normalizedHeaders.indexOf(candidate));
    return indexes.find((index) => index >= 0 && !usedIndexes.includes(index)) ?? null;
  }

  for (const field of IMPORT_FIELDS) mapping[field.name] = findUnusedColumn(field.headers);
  // Beside a plain "Tag", a bare "Calf" is as often a yes or no as a tag.
  const isPlainTag = PLAIN_TAG_HEADERS.includes(normalizedHeaders[mapping.tag]);
  const calfIndex = findUnusedColumn(isPlainTag ? CALF_HEADERS : [...CALF_HEADERS, 'calf']);
  if (calfIndex !== null && !isCowList(rows, { mapping, isPlainTag, calfIndex })) {
    mapping.tag = calfIndex;
    for (const field of IMPORT_FIELDS) mapping[field.name] ??= findUnusedColumn(field.headers);
  }

  const tagHeader = normalizedHeaders[mapping.tag];
  const hasOnlyCalfDetails =
    mapping.damTag !== null &&
    mapping.sex === null &&
    mapping.birthDate === null &&
    findUnusedColumn(CALF_HEADERS_BY_FIELD.sex) !== null;
  if (COW_HEADERS.includes(tagHeader)) {
    // A calving book without calf tags: a "Sex" of bulls and no cows is that of the calves.
    const sexes = listSexes(rows, mapping);
    if (sexes.includes('bull') && !sexes.includes('cow'))
      Object.assign(mapping, { sex: null, birthDate: null });
  } else if (tagHeader?.startsWith('calf') || hasOnlyCalfDetails) {
    for (const [name, calfHeaders] of Object.entries(CALF_HEADERS_BY_FIELD)) {
      mapping[name] = findUnusedColumn(calfHeaders) ?? mapping[name];
    }
    mapping.birthDate ??= findUnusedColumn(['calved', 'date']);
    mapping.damTag ??= findUnusedColumn(TAG_WORDS);
  }
  // A "Dam ID" names a record where the file has record ids, and otherwise a tag.
  mapping[mapping.recordId === null ? 'damTag' : 'damRecordId'] ??= findUnusedColumn(DAM_ID_HEADERS);
  return mapping;
}

/** Returns `mapping` with `columnIndex`, which may be null, given to `fieldName` and to no other field. */
export function assignColumn(mapping, fieldName, columnIndex) {
  const entries = Object.entries(mapping).map(([name, index]) => [
    name,
    index === columnIndex ? null : index,
  ]);
  return { ...Object.fromEntries(entries), [fieldName]: columnIndex };
}
