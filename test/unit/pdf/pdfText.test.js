import { strFromU8 } from 'fflate';
import { extractPdfLines } from '../../../src/services/pdf/pdfText';
import { ParseError } from '../../../src/services/sourceErrors';
import { toBytes, writePdf, writePdfFromContents } from '../../fixtures/pdfWriter';

const LINES = [
  ['Head', 'Avg Price'],
  ['40', '285.00'],
];

const showText = (x, y, text) => `BT /F3 10 Tf ${x} ${y} Td (${text}) Tj ET\n`;
const extractContentLines = (content) => extractPdfLines(writePdfFromContents([content]));
const editPdf = (text, replacement) => toBytes(strFromU8(writePdf([LINES]), true).replace(text, replacement));

describe('reads', () => {
  test('lines from top to bottom whatever the stream order', () => {
    expect(extractPdfLines(writePdf([LINES]))).toEqual(LINES);
  });

  test('cells from left to right', () => {
    expect(extractContentLines(showText(200, 700, 'right') + showText(20, 700, 'left'))).toEqual([
      ['left', 'right'],
    ]);
  });

  test('slightly different baselines as one line', () => {
    expect(extractContentLines(showText(20, 700, 'a') + showText(90, 701.2, 'b'))).toEqual([['a', 'b']]);
  });

  test('pages in order', () => {
    expect(extractPdfLines(writePdf([[['first']], [['second']]]))).toEqual([['first'], ['second']]);
  });

  test('the fragments of one text box as one cell', () => {
    expect(extractPdfLines(writePdf([[[['Steer cal', 'ves sold', ' steady']]]]))).toEqual([
      ['Steer calves sold steady'],
    ]);
  });

  test('a file with a cross-reference table', () => {
    expect(extractPdfLines(writePdf([LINES], { hasCrossReferenceTable: true }))).toEqual(LINES);
  });

  test('escapes and WinAnsi punctuation', () => {
    expect(extractContentLines(showText(20, 700, String.raw`\(week\222s\) \\`))).toEqual([['(week’s) \\']]);
  });

  test('operator names inside a string as text', () => {
    expect(extractContentLines(showText(20, 700, 'BT MARKET Tj ET'))).toEqual([['BT MARKET Tj ET']]);
  });

  test('an Identity-H font through its ToUnicode map', () => {
    expect(extractPdfLines(writePdf([[[{ text: 'Prices (¢/bu)', isIdentity: true }]]]))).toEqual([
      ['Prices (¢/bu)'],
    ]);
  });

  test('the text after an image', () => {
    expect(extractContentLines(`q 80 0 0 55 18 718 cm /Im4 Do Q\n${showText(20, 700, 'a')}`)).toEqual([
      ['a'],
    ]);
  });
});

describe('refuses', () => {
  test.each([
    ['an empty file', new Uint8Array(), /not a PDF/],
    ['an HTML page', toBytes('<html>Access denied</html>'), /not a PDF/],
    ['a truncated file', writePdf([LINES]).slice(0, -200), /truncated/],
    ['an encrypted file', editPdf('/Root', '/Encrypt 9 0 R /Root'), /Encrypted/],
    ['an incremental update', editPdf('/Root', '/Prev 9 /Root'), /incremental/],
    ['another stream filter', editPdf(/FlateDecode/g, 'RunLenDecod'), /filter/],
    ['another font encoding', editPdf('WinAnsiEncoding', 'MacRomanEncodin'), /font/],
    ['a page tree with a cycle', editPdf('/Kids [ 7', '/Kids [ 2'), /page tree/],
    ['a character without a mapping', writePdf([[[{ text: 'é', isIdentity: true }]]]), /no entry/],
  ])('%s', (_name, bytes, message) => {
    expect(() => extractPdfLines(bytes)).toThrow(message);
  });

  test.each([
    ['a text matrix', 'BT /F3 10 Tf 1 0 0 1 20 700 Tm (a) Tj ET'],
    ['kerned text', 'BT /F3 10 Tf 20 700 Td [(a) 20 (b)] TJ ET'],
    ['transformed text', `2 0 0 2 0 0 cm ${showText(20, 700, 'a')}`],
    ['an unknown font', 'BT /F9 10 Tf 20 700 Td (a) Tj ET'],
  ])('the whole file when one page has %s', (_name, content) => {
    expect(() => extractPdfLines(writePdfFromContents([showText(20, 700, 'a'), content]))).toThrow(
      ParseError,
    );
  });

  test('streams that together inflate past the limit', () => {
    const bytes = writePdfFromContents(Array(3).fill(' '.repeat(3_000_000)));
    expect(() => extractPdfLines(bytes)).toThrow(/decodes to more than/);
  });
});
