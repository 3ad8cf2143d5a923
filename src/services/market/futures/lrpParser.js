import { sort } from 'd3-array';
import { strFromU8 } from 'fflate';
import { isDateString, toMonthString } from '../../../utils/dates';
import { parseNumber } from '../../../utils/numbers';
import { ParseError } from '../../sourceErrors';
import { inflateZipMember, listZipMembers } from './zipMembers';

const RATE_MEMBER_CODE = 'A00630';
const MAX_MEMBER_SIZE = 100 * 1024 * 1024;
const MAX_LINE_LENGTH = 10_000;

const STEER_TYPES = [
  { commodity: 'LE', commodityCode: '0802', typeCode: '820' },
  { commodity: 'GF', commodityCode: '0801', typeCode: '810' },
];
const COLUMN_NAMES = {
  commodityCode: 'Commodity Code',
  typeCode: 'Type Code',
  value: 'Expected Ending Value Amount',
  endDate: 'End Date',
  quoteDate: 'Sales Effective Date',
};

function findColumns(headerLine) {
  const names = headerLine.trim().split('|');
  return Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([field, name]) => {
      if (!names.includes(name)) throw new ParseError(`LRP header has no column "${name}"`);
      return [field, names.indexOf(name)];
    }),
  );
}

/** Calls `handleLine` for each line of `text` that contains `marker`, without splitting the other lines. */
function visitLinesContaining(text, marker, handleLine) {
  for (let index = text.indexOf(marker); index !== -1;) {
    const lineEnd = text.indexOf('\n', index);
    handleLine(text.slice(text.lastIndexOf('\n', index) + 1, lineEnd));
    index = text.indexOf(marker, lineEnd);
  }
}

/** Collects one row per commodity and end date: the values repeat for each state and coverage level. */
function createRowCollector() {
  const rowsByKey = new Map();
  let columns = null;
  let partialLine = '';

  function collectRow(line, { commodity, commodityCode, typeCode }) {
    const cells = line.split('|');
    if (cells[columns.commodityCode] !== commodityCode || cells[columns.typeCode] !== typeCode) return;
    const [value, endDate, quoteDate] = [
      cells[columns.value],
      cells[columns.endDate],
      cells[columns.quoteDate],
    ];
    if (value)
      rowsByKey.set(`${commodity}/${endDate}/${quoteDate}`, { commodity, value, endDate, quoteDate });
  }

  function addText(chunkText) {
    const text = partialLine + chunkText;
    const completeLines = text.slice(0, text.lastIndexOf('\n') + 1);
    partialLine = text.slice(completeLines.length);
    if (partialLine.length > MAX_LINE_LENGTH) throw new ParseError('LRP line exceeds MAX_LINE_LENGTH');
    if (completeLines === '') return;

    columns ??= findColumns(completeLines.slice(0, completeLines.indexOf('\n')));
    for (const type of STEER_TYPES) {
      visitLinesContaining(completeLines, `|${type.typeCode}|`, (line) => collectRow(line.trim(), type));
    }
  }

  return { addText, listRows: () => [...rowsByKey.values()] };
}

function parseCompactDate(text = '') {
  const date = text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  if (!isDateString(date)) throw new ParseError(`LRP date is invalid: ${text}`);
  return date;
}

function buildQuote({ commodity, value, endDate: compactEndDate }) {
  const endDate = parseCompactDate(compactEndDate);
  const last = parseNumber(value);
  if (!(last > 0)) throw new ParseError(`LRP expected ending value is invalid: ${value}`);
  return { commodity, contractMonth: toMonthString(endDate), endDate, last };
}

/**
 * Reads the steer prices of a daily Livestock Risk Protection archive as `{ quoteDate, quotes }`, with one
 * quote per end date. A day without cattle rows gives a null `quoteDate` and no quotes.
 */
export async function parseLrpArchive(bytes) {
  const member = listZipMembers(bytes).find(({ name }) => name.includes(RATE_MEMBER_CODE));
  if (member?.size > MAX_MEMBER_SIZE) throw new ParseError(`${member.name} exceeds MAX_MEMBER_SIZE`);

  const collector = createRowCollector();
  if (member) {
    // The file is ASCII, and Latin-1 decoding avoids the slow TextDecoder polyfill on Hermes.
    await inflateZipMember(member, (chunk) => collector.addText(strFromU8(chunk, true)));
    collector.addText('\n');
  }

  const rows = collector.listRows();
  if (rows.length === 0) return { quoteDate: null, quotes: [] };
  const latestDate = sort(rows.map((row) => row.quoteDate)).at(-1);
  const quotes = rows.filter((row) => row.quoteDate === latestDate).map(buildQuote);
  return { quoteDate: parseCompactDate(latestDate), quotes: sort(quotes, (quote) => quote.endDate) };
}
