import { parseUsDate } from '../../../utils/dates';
import { parseNumber, roundTo } from '../../../utils/numbers';
import { extractPdfLines } from '../../pdf/pdfText';
import { ParseError } from '../../sourceErrors';

const REPORT_DATE_PATTERN = /Report for (?:[\d/]+ - )?([\d/]{8,10})/;
const SETTLEMENT_HEADING_PATTERN = /Closing Settlement Prices \(¢\/bu\) as of ([\d/]+)/;
const CELL_PATTERN = /^([\d,.]+) \((\w{3}) (\d{2})\)$/;
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function findDate(lines, pattern) {
  const match = lines.map((cells) => pattern.exec(cells.join(' '))).find(Boolean);
  return match ? parseUsDate(match[1]) : null;
}

/** A cell is "455.00 (Dec 26)", in cents. */
function parseQuoteCell(cell) {
  const [, centsText = '', monthName, shortYear] = CELL_PATTERN.exec(cell) ?? [];
  const cents = parseNumber(centsText);
  const monthNumber = MONTH_NAMES.indexOf(monthName) + 1;
  if (!(cents > 0) || monthNumber === 0) throw new ParseError(`Corn settlement is unreadable: ${cell}`);
  return {
    commodity: 'ZC',
    contractMonth: `20${shortYear}-${String(monthNumber).padStart(2, '0')}`,
    last: roundTo(cents / 100, 4),
  };
}

/** Reads the CBOT corn settlements of a USDA grain bid PDF as `{ reportDate, quoteDate, quotes }`, in $/bu. */
export function parseCornReport(bytes) {
  const lines = extractPdfLines(bytes);
  const quoteDate = findDate(lines, SETTLEMENT_HEADING_PATTERN);
  const cells = lines.find(([exchange, commodity]) => exchange === 'CBOT' && commodity === 'Corn')?.slice(2);
  if (!quoteDate || !cells?.length) throw new ParseError('Grain report has no dated CBOT corn settlements');
  return { reportDate: findDate(lines, REPORT_DATE_PATTERN), quoteDate, quotes: cells.map(parseQuoteCell) };
}
