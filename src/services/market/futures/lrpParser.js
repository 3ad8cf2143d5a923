import { sort } from 'd3-array';
import { addDaysToDate, isDateString, toMonthString } from '../../../utils/dates';
import { ParseError } from '../../sourceErrors';
import { inflateZipEntry, verifyDeflatedEntry } from '../../zip/zipInflate';
import { createBytesReader, readZipDirectory } from '../../zip/zipReader';
import { createSteerRowReader } from './lrpRowReader';

const RATE_ENTRY_CODE = 'A00630';
const MAX_ENTRY_BYTES = 100 * 1024 * 1024;
// Ten end dates each for fed and feeder steers.
const FULL_QUOTE_COUNT = 20;
// The coverage price is rounded to the cent.
const COVERAGE_PRICE_TOLERANCE = 0.0051;

const expandDate = (compactDate = '') => compactDate.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');

/** A row states its value and its dates twice, in different forms. Corruption breaks that agreement. */
function isSelfConsistent(row) {
  const quoteDate = expandDate(row.quoteDate);
  return (
    Math.abs(row.value * row.coverageLevel - row.coveragePrice) <= COVERAGE_PRICE_TOLERANCE &&
    isDateString(quoteDate) &&
    /^\d{1,2}$/.test(row.weekCount) &&
    addDaysToDate(quoteDate, row.weekCount * 7) === expandDate(row.endDate)
  );
}

function isFullDay(rows) {
  return (
    rows.length === FULL_QUOTE_COUNT &&
    new Set(rows.map((row) => row.commodity + row.endDate)).size === FULL_QUOTE_COUNT &&
    rows.every((row) => row.quoteDate === rows[0].quoteDate && isSelfConsistent(row))
  );
}

/**
 * Returns the distinct steer rows, which repeat for each state and coverage level. Reading stops at a full,
 * self-consistent day. Any other result could be a symptom of corruption, so the checksum must confirm it.
 */
async function readSteerRows(reader) {
  const [, entry] =
    [...(await readZipDirectory(reader))].find(([name]) => name.includes(RATE_ENTRY_CODE)) ?? [];
  if (!entry) return [];
  if (entry.inflatedSize > MAX_ENTRY_BYTES) throw new Error(`The rate file exceeds ${MAX_ENTRY_BYTES} bytes`);

  const rowsByKey = new Map();
  const listRows = () => [...rowsByKey.values()];
  const readChunk = createSteerRowReader((row) => {
    const key = `${row.commodity}/${row.quoteDate}/${row.endDate}/${row.value}`;
    const hasValue = Number(row.value) !== 0;
    if (hasValue && !rowsByKey.has(key)) rowsByKey.set(key, row);
  });

  await inflateZipEntry(reader, entry, readChunk, () => isFullDay(listRows()));
  if (!isFullDay(listRows())) await verifyDeflatedEntry(reader, entry);
  return listRows();
}

function buildQuote(row) {
  const endDate = expandDate(row.endDate);
  const last = Number(row.value);
  if (!isDateString(endDate) || !isDateString(expandDate(row.quoteDate)) || !(last > 0)) {
    throw new ParseError(`LRP row is invalid: ${JSON.stringify(row)}`);
  }
  return { commodity: row.commodity, contractMonth: toMonthString(endDate), endDate, last };
}

/**
 * Reads the steer prices of a daily Livestock Risk Protection archive as `{ quoteDate, quotes }`, with one
 * quote per end date. A day without cattle rows gives a null `quoteDate` and no quotes.
 */
export async function parseLrpArchive(bytes) {
  const rows = await readSteerRows(createBytesReader(bytes)).catch((error) => {
    throw new ParseError(`Cannot read the LRP archive: ${error.message}`, { cause: error });
  });
  if (rows.length === 0) return { quoteDate: null, quotes: [] };

  const latestDate = sort(rows.map((row) => row.quoteDate)).at(-1);
  const quotes = rows.filter((row) => row.quoteDate === latestDate).map(buildQuote);
  return { quoteDate: expandDate(latestDate), quotes: sort(quotes, (quote) => quote.endDate) };
}
