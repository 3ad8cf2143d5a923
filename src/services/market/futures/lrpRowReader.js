import { strFromU8 } from 'fflate';
import { ParseError } from '../../sourceErrors';

const NEWLINE_BYTE = 0x0a;
const DELIMITER_BYTE = 0x7c;
const MAX_LINE_LENGTH = 10_000;

const STEER_TYPES = [
  { commodity: 'LE', commodityCode: '0802', typeCode: '820' },
  { commodity: 'GF', commodityCode: '0801', typeCode: '810' },
];
const COLUMN_NAMES = {
  commodityCode: 'Commodity Code',
  typeCode: 'Type Code',
  quoteDate: 'Sales Effective Date',
  endDate: 'End Date',
  weekCount: 'Endorsement Length Count',
  value: 'Expected Ending Value Amount',
  coveragePrice: 'Coverage Price',
  coverageLevel: 'Livestock Coverage Level Percent',
};

/** The file is ASCII, and Latin-1 decoding avoids the slow TextDecoder polyfill on Hermes. */
function decodeCells(bytes, start, end) {
  return strFromU8(bytes.subarray(start, end), true).trim().split('|');
}

function findColumns(names) {
  return Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([field, name]) => {
      if (!names.includes(name)) throw new ParseError(`LRP header has no column "${name}"`);
      return [field, names.indexOf(name)];
    }),
  );
}

/** Reads the three characters that start a cell, which is far cheaper than decoding the line. */
function readCellPrefix(bytes, lineStart, columnIndex) {
  let offset = lineStart;
  for (let index = 0; index < columnIndex; index += 1) offset = bytes.indexOf(DELIMITER_BYTE, offset) + 1;
  return String.fromCharCode(bytes[offset], bytes[offset + 1], bytes[offset + 2]);
}

function concatBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/**
 * Returns `readChunk(chunk, isFinal)` for the bytes of the LRP rate file. It calls `handleRow` for each fed or
 * feeder steer row, with `commodity` and the text of each field of COLUMN_NAMES.
 */
export function createSteerRowReader(handleRow) {
  let columns = null;
  let partialLine = new Uint8Array(0);

  function readLine(bytes, start, end) {
    if (!columns) {
      columns = findColumns(decodeCells(bytes, start, end));
      return;
    }
    const typePrefix = readCellPrefix(bytes, start, columns.typeCode);
    const type = STEER_TYPES.find(({ typeCode }) => typeCode === typePrefix);
    if (!type) return;

    const cells = decodeCells(bytes, start, end);
    const row = { commodity: type.commodity };
    for (const field in columns) row[field] = cells[columns[field]];
    if (row.commodityCode === type.commodityCode && row.typeCode === type.typeCode) handleRow(row);
  }

  return function readChunk(chunk, isFinal) {
    const bytes = concatBytes(partialLine, chunk);
    let start = 0;
    for (let end = bytes.indexOf(NEWLINE_BYTE); end !== -1; end = bytes.indexOf(NEWLINE_BYTE, start)) {
      readLine(bytes, start, end);
      start = end + 1;
    }
    partialLine = bytes.subarray(start);
    if (partialLine.length > MAX_LINE_LENGTH) throw new ParseError('LRP line exceeds MAX_LINE_LENGTH');
    if (isFinal && partialLine.length > 0) readLine(bytes, start, bytes.length);
  };
}
