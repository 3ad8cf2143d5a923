import { sum } from 'd3-array';
import { buildWeightBuckets } from '../../../domain/auctions/weightBuckets';
import { parseUsDate } from '../../../utils/dates';
import { parseNumber } from '../../../utils/numbers';
import { extractPdfLines } from '../../pdf/pdfText';
import { ParseError } from '../../sourceErrors';
import { isReceiptsLine, isSectionStart, parseLots } from './auctionTables';

const TITLE_PATTERN = /^Livestock Weighted Average Report for\s+(?:[\d/]+\s*-\s*)?(\d+\/\d+\/\d+)(.*)$/;
const REPORT_LINK_PATTERN = /viewReport\/(\d+)/;
const CATTLE_RECEIPTS_PATTERN = /^(?:Feeder|Slaughter|Replacement) Cattle:$/;

/** Removes each page's header, which repeats `headerLines`, and its footer, which starts with "Source:". */
function removePageMargins(lines, headerLines) {
  const headerCells = new Set(headerLines.map((cells) => cells[0]));
  let isInFooter = false;
  return lines.filter((cells) => {
    if (/^Source:\s+USDA/.test(cells[0])) isInFooter = true;
    const isHeader = headerCells.has(cells[0]);
    const isBody = !isInFooter && !isHeader;
    if (isHeader || REPORT_LINK_PATTERN.test(cells.at(-1))) isInFooter = false;
    return isBody;
  });
}

function findReportId(lines) {
  const linkCell = lines.findLast((cells) => REPORT_LINK_PATTERN.test(cells.at(-1)))?.at(-1);
  return linkCell ? Number(REPORT_LINK_PATTERN.exec(linkCell)[1]) : null;
}

function parseTotalHead(receiptLines) {
  const counts = receiptLines
    .filter(([label]) => CATTLE_RECEIPTS_PATTERN.test(label))
    .map(([, count = '']) => parseNumber(count.split('(')[0]));
  if (receiptLines.length === 0 || counts.some(Number.isNaN)) {
    throw new ParseError('Auction report has no readable receipts');
  }
  return sum(counts);
}

/** Rejoins the wrapped lines, and starts a paragraph at the market trend and at the supply statistics. */
function parseComments(lines) {
  return lines
    .map((cells) => cells.join(' '))
    .join(' ')
    .replace(/\s+/g, ' ')
    .split(/(?<!:) (?=Compared (?:to|with) last|Supply included:)/)
    .filter(Boolean);
}

/**
 * Parses a USDA "Livestock Weighted Average Report" into `{ saleDate, isPreliminary, totalHead, buckets, lots,
 * comments }`. The date of a weekly summary is its last day. With `reportId`, any other report is rejected.
 */
export function parseAuctionReport(bytes, reportId) {
  const allLines = extractPdfLines(bytes);
  const titleIndex = allLines.findIndex(([text]) => TITLE_PATTERN.test(text));
  if (titleIndex === -1) throw new ParseError('PDF is not a Livestock Weighted Average Report');
  const foundReportId = findReportId(allLines);
  if (reportId !== undefined && foundReportId !== reportId) {
    throw new ParseError(`Expected report ${reportId}, but the footer names ${foundReportId}`);
  }
  const [, dateText, status] = TITLE_PATTERN.exec(allLines[titleIndex][0]);
  const saleDate = parseUsDate(dateText);
  if (!saleDate) throw new ParseError(`Invalid sale date "${dateText}"`);

  const lines = removePageMargins(allLines.slice(titleIndex + 1), allLines.slice(0, titleIndex));
  const summaryEnd = lines.findIndex(isSectionStart);
  const summaryLines = summaryEnd === -1 ? lines : lines.slice(0, summaryEnd);
  const lots = parseLots(lines);
  return {
    saleDate,
    isPreliminary: /preliminary/i.test(status),
    totalHead: parseTotalHead(lines.filter(isReceiptsLine)),
    buckets: buildWeightBuckets(lots),
    lots,
    comments: parseComments(summaryLines.slice(summaryLines.findLastIndex(isReceiptsLine) + 1)),
  };
}
