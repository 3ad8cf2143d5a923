import Papa from 'papaparse';
import { isDateString } from './dates';

export const CSV_MIME_TYPE = 'text/csv';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

/** Text that a spreadsheet evaluates or converts: a formula, a number, a time, a date or a constant. */
const CONVERTED_TEXT_PATTERN = new RegExp(
  [
    '^\\s*[=+\\-@＝＋－＠]',
    '^[\\t\\r\\n]',
    '^[\\s$(.]*\\d[\\d\\s.,:/%)-]*(?:e[+-]?\\d+| [ap]m?|[ap]m)?$',
    `^(?=.*\\d)[\\d\\s./-]*${MONTH_NAME}[\\d\\s.,/-]*$`,
    '^(?:true|false|#n/a)$',
  ].join('|'),
  'i',
);
// A spreadsheet shows a whole number of up to 11 digits exactly as it is written.
const SHORT_INTEGER_PATTERN = /^(?:0|[1-9]\d{0,10})$/;

/** Leading apostrophes are skipped, so that text which already has one survives escaping and unescaping. */
function isConvertedText(text) {
  return CONVERTED_TEXT_PATTERN.test(text.replace(/^'+/, ''));
}

function escapeCell(cell) {
  if (typeof cell !== 'string' || SHORT_INTEGER_PATTERN.test(cell) || isDateString(cell)) return cell;
  return isConvertedText(cell) ? `'${cell}` : cell;
}

/** Reverses the escaping of `buildCsv`, and the `="007"` form that other programs write. */
export function unescapeCell(cell) {
  if (cell.startsWith("'") && isConvertedText(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

/** Returns one or more `rows` as lines that continue a file which `buildCsv` started. */
export function buildCsvLines(rows) {
  return `${Papa.unparse(rows.map((row) => row.map(escapeCell)))}\r\n`;
}

/**
 * Returns CSV text for `rows`, each an array of strings, numbers and nulls. A string that a spreadsheet would
 * evaluate or alter (=A1, 007, 12E3, 3-12) gets a leading apostrophe. `yyyy-MM-dd` strings stay dates.
 */
export function buildCsv(rows) {
  return BYTE_ORDER_MARK + buildCsvLines(rows);
}
