import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { unescapeCell } from '../../../utils/csv';
import { formatNumber } from '../../../utils/formatNumbers';
import { UserFacingError } from '../../errors';
import { parseStatus } from './importCodes';
import { isKnownHeader } from './importColumns';

const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_QUOTED_LENGTH = 30;
const EXAMPLE_COUNT = 3;
const DELIMITERS = [',', ';', '\t', '|'];

function cleanCell(cell) {
  return unescapeCell(cell.trim()).trim();
}

/** Returns up to `maxRowCount` rows that are not blank, numbered as a spreadsheet shows them. */
function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** A status, or "Cow" or "Calf" alone, is no evidence of a header row, because it is a value in most files. */
function countKnownHeaders({ cells }) {
  const headers = [...new Set(cells.filter((cell) => isKnownHeader(cell) && !parseStatus(cell)))];
  return headers.length === 1 && /^(?:cows?|calf)$/i.test(headers[0]) ? 0 : headers.length;
}

/** The delimiter is the one that reveals the most known headers, or failing that, the most cells. */
function detectLayout(text) {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const bestRow = greatest(rows, countKnownHeaders);
    const headerCount = bestRow ? countKnownHeaders(bestRow) : 0;
    const cellCount = rows.reduce((count, row) => count + row.cells.length, 0);
    return { delimiter, headerRow: headerCount > 0 ? bestRow : null, headerCount, cellCount };
  });
  return greatest(layouts, (a, b) => a.headerCount - b.headerCount || a.cellCount - b.cellCount);
}

function assertReadable(rows) {
  // After an unclosed quotation mark, the following rows would become the text of one cell.
  const brokenRow = rows.find((row) => row.hasQuoteError);
  if (brokenRow) {
    throw new UserFacingError(
      `Row ${brokenRow.rowNumber} has a stray quotation mark ("). Remove it, then choose the file again.`,
    );
  }
  if (rows.some((row) => row.cells.length > MAX_COLUMN_COUNT)) {
    throw new UserFacingError(
      `This file has over ${MAX_COLUMN_COUNT} columns. Delete the ones you do not need.`,
    );
  }
}

/**
 * Returns `{ headers, rows }`, each row `{ rowNumber, cells }`. Title rows, blank rows and repeats of the
 * header are dropped. Without a recognisable header row, every row is data and the headers are blank.
 */
export function parseCsvTable(csvText) {
  const text = csvText.replace(/\r\n?/g, '\n');
  const { delimiter, headerRow } = detectLayout(text);
  const allRows = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1);
  assertReadable(allRows);

  const rowsUnderHeader = allRows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
  if (rowsUnderHeader.length > MAX_ROW_COUNT) {
    throw new UserFacingError(
      `This file has over ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
    );
  }
  const rows = rowsUnderHeader.filter(
    (row) => !headerRow?.cells.every((cell, index) => cell === row.cells[index]),
  );
  if (rows.length === 0) throw new UserFacingError('This file has no rows of animals. Choose another file.');

  const headers = headerRow?.cells ?? greatest(rows, (row) => row.cells.length).cells.map(() => '');
  return { headers, rows };
}

/** Shortens the `text` of a cell, which can be of any length, for a message or a label. */
export function shortenText(text) {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Returns `{ label, examples }` for each column of a table. */
export function describeColumns({ headers, rows }) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return headers.map((header, index) => {
    const values = new Set(firstRows.map(({ cells }) => cells[index]).filter(Boolean));
    return {
      label: shortenText(header) || `Column ${index + 1}`,
      examples: [...values].slice(0, EXAMPLE_COUNT).map(shortenText),
    };
  });
}
