import { ParseError } from '../sourceErrors';
import { parsePdfValue } from './pdfSyntax';

const TABLE_ENTRY_LENGTH = 20;
const TOP_LEVEL_ENTRY_TYPE = 1;
const MAX_FIELD_WIDTH = 8;

function readTable(reader, offset) {
  const text = reader.readTextThrough(offset, /startxref/);
  const header = /^xref\s+0 (\d+)\s+/.exec(text);
  if (!header) throw new ParseError('PDF cross-reference table does not start at object 0');

  function findOffset(objectNumber) {
    const index = header[0].length + objectNumber * TABLE_ENTRY_LENGTH;
    const entry = /^(\d{10}) \d{5} n/.exec(text.slice(index, index + TABLE_ENTRY_LENGTH));
    return entry && Number(entry[1]);
  }

  return { trailer: parsePdfValue(text, text.indexOf('trailer') + 'trailer'.length).value, findOffset };
}

function readStream(reader, offset) {
  const object = reader.readObject(offset);
  const trailer = object.value;
  if (trailer.Type !== 'XRef' || trailer.W.some((width) => width > MAX_FIELD_WIDTH)) {
    throw new ParseError(`No PDF cross-reference stream at offset ${offset}`);
  }
  // Only the first entries are needed: the remainder, most of the stream, locates accessibility tags.
  const readPrefix = reader.openStream(object, trailer.Length);
  const [typeWidth, offsetWidth, generationWidth] = trailer.W;

  function readField(startIndex, width) {
    const entries = readPrefix(startIndex + width);
    let value = 0;
    for (let index = 0; index < width; index += 1)
      value = value * 256 + entries.charCodeAt(startIndex + index);
    return value;
  }

  function findOffset(objectNumber) {
    const index = objectNumber * (typeWidth + offsetWidth + generationWidth);
    const isTopLevel = readField(index, typeWidth) === TOP_LEVEL_ENTRY_TYPE;
    return isTopLevel ? readField(index + typeWidth, offsetWidth) : null;
  }

  return { trailer, findOffset };
}

/**
 * Reads the cross-reference table or stream at `offset` into `{ trailer, findOffset(objectNumber) }`.
 * `findOffset` returns null for an object inside an object stream, where USDA keeps only accessibility tags.
 */
export function readCrossReference(reader, offset) {
  return reader.readText(offset, 4) === 'xref' ? readTable(reader, offset) : readStream(reader, offset);
}
