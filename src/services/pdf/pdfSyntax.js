import { ParseError } from '../sourceErrors';

const MAX_NESTING_DEPTH = 16;
// Groups: a reference's object number, a number, a name, and a delimiter, string or keyword.
const TOKEN_PATTERN =
  /\s*(?:(\d{1,10}) \d{1,5} R|([-+]?[\d.]+)|\/([^\s/<>[\]()]*)|(<<|>>|\[|\]|\((?:\\[^]|[^\\)])*\)|<[\da-fA-F\s]*>|true|false|null))/y;
const ESCAPED_CHARACTERS = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f', '\n': '', '\r': '', '\r\n': '' };

export class PdfReference {
  constructor(objectNumber) {
    this.objectNumber = objectNumber;
  }
}

/**
 * Parses the PDF value at `startIndex` of `text` into `{ value, endIndex }`. A dictionary becomes an object and
 * a name a string without its slash. Strings and keywords stay as written, because the reader uses none.
 */
export function parsePdfValue(text, startIndex) {
  let index = startIndex;

  function readItems(closingToken, depth) {
    if (depth > MAX_NESTING_DEPTH) throw new ParseError(`PDF nesting exceeds depth ${MAX_NESTING_DEPTH}`);
    const items = [];
    for (let item = readValue(depth); item !== closingToken; item = readValue(depth)) items.push(item);
    return items;
  }

  function readDictionary(depth) {
    const items = readItems('>>', depth);
    const dictionary = Object.create(null);
    for (let keyIndex = 0; keyIndex < items.length; keyIndex += 2) {
      dictionary[items[keyIndex]] = items[keyIndex + 1];
    }
    return dictionary;
  }

  function readValue(depth) {
    TOKEN_PATTERN.lastIndex = index;
    const match = TOKEN_PATTERN.exec(text);
    if (!match) throw new ParseError(`Invalid PDF token at index ${index}`);
    index = TOKEN_PATTERN.lastIndex;
    if (match[1]) return new PdfReference(Number(match[1]));
    if (match[2]) return Number(match[2]);
    if (match[4] === '[') return readItems(']', depth + 1);
    if (match[4] === '<<') return readDictionary(depth + 1);
    return match[3] ?? match[4];
  }

  const value = readValue(0);
  return { value, endIndex: index };
}

/** Returns the bytes of the body of a `(literal)` string, one character each. */
export function decodeLiteralString(body) {
  if (!body.includes('\\')) return body;
  return body.replace(/\\(?:([0-7]{1,3})|(\r\n|[^]))/g, (_escape, octal, character) =>
    octal ? String.fromCharCode(parseInt(octal, 8)) : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

/** Returns one character for each `digitCount` hexadecimal digits of `body`. */
export function decodeHexString(body, digitCount = 2) {
  const digits = body.replace(/\s/g, '');
  let text = '';
  for (let index = 0; index < digits.length; index += digitCount) {
    text += String.fromCharCode(parseInt(digits.slice(index, index + digitCount), 16));
  }
  return text;
}
