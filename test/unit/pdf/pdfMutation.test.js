import * as fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { buildSampleSalePdf } from '../../../dev/sampleData/sampleSales';
import { parseAuctionReport } from '../../../src/services/market/auctions/auctionReport';
import { extractPdfLines } from '../../../src/services/pdf/pdfText';
import { ParseError } from '../../../src/services/sourceErrors';
import { toBytes, writePdf, writePdfFromContents } from '../../fixtures/pdfWriter';

const RUN_OPTIONS = { seed: 20261022, numRuns: 600 };
const PAGES = [[['40', '285.00'], [{ text: '¢/bu', isIdentity: true }]], [[['two ', 'fragments']]]];
const CONTENT =
  'q 1 2 3 4 re W n BT /F3 9 Tf 0 0 0 rg 20 700 Td (a\\)) Tj T* ET BT /F4 9 Tf 9 9 Td <0141>Tj ET Q';
const REPORT = buildSampleSalePdf({ reportId: 1774, saleDate: '2026-10-21', size: 1 });

const syntaxByte = fc.constantFrom(...toBytes('0123456789 -./<>[]()\\R'));
const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.oneof(fc.nat(255), syntaxByte)), {
  minLength: 1,
  maxLength: 4,
});

function applyEdits(bytes, byteEdits) {
  const copy = bytes.slice();
  for (const [position, value] of byteEdits) copy[position % copy.length] = value;
  return copy;
}

function returnsOrThrowsParseError(parse) {
  try {
    return Boolean(parse());
  } catch (error) {
    return error instanceof ParseError;
  }
}

function checkMutations(bytes, parse) {
  const property = fc.property(edits, (byteEdits) =>
    returnsOrThrowsParseError(() => parse(applyEdits(bytes, byteEdits))),
  );
  return fc.check(property, RUN_OPTIONS).counterexample;
}

test.each([
  ['stream', false],
  ['table', true],
])('a mutated file with a cross-reference %s throws only ParseError', (_name, hasCrossReferenceTable) => {
  expect(checkMutations(writePdf(PAGES, { hasCrossReferenceTable }), extractPdfLines)).toBeNull();
});

test('a mutated content stream throws only ParseError', () => {
  const extractFromContent = (bytes) => extractPdfLines(writePdfFromContents([strFromU8(bytes, true)]));
  expect(checkMutations(toBytes(CONTENT), extractFromContent)).toBeNull();
});

test('a mutated auction report throws only ParseError', () => {
  expect(checkMutations(REPORT, parseAuctionReport)).toBeNull();
});

test('every truncation of a file is rejected', () => {
  const bytes = writePdf(PAGES);
  for (let length = 0; length < bytes.length; length += 1) {
    expect(() => extractPdfLines(bytes.subarray(0, length))).toThrow(ParseError);
  }
});

test.each(['0 ', '0 0 0 rg ', ' ', '(', '\\'])('a text object of repeated "%s" is rejected', (text) => {
  const content = `BT /F3 9 Tf 1 1 Td ${text.repeat(200_000)}`;
  expect(() => extractPdfLines(writePdfFromContents([content]))).toThrow(ParseError);
});
