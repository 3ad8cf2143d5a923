import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSampleSalePdf } from '../../../dev/sampleData/sampleSales';
import { extractPdfLines } from '../../../src/services/pdf/pdfText';
import { writePdf } from '../../fixtures/pdfWriter';

const SAMPLE_DIRECTORIES = ['auction', 'corn'].map((kind) => path.resolve('../shared/samples', kind));
const MIXED_FONT_PAGES = [[['Corn (CBOT)', { text: '455 ¢/bu', isIdentity: true }]]];

const FILES = [
  ['a generated auction report', buildSampleSalePdf({ reportId: 1774, saleDate: '2026-10-21', size: 1 })],
  ['a file with both font encodings', writePdf(MIXED_FONT_PAGES, { hasCrossReferenceTable: true })],
  // USDA's own files are compared too, where they are present.
  ...SAMPLE_DIRECTORIES.filter(existsSync).flatMap((directory) =>
    readdirSync(directory)
      .filter((fileName) => /^ams_.*\.pdf$/.test(fileName))
      .map((fileName) => [fileName, readFileSync(path.join(directory, fileName))]),
  ),
];

function extractUnpdfTexts(files) {
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'test/support/printUnpdfText.js'], {
    input: JSON.stringify(files.map((bytes) => Buffer.from(bytes).toString('base64'))),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const removeSpaces = (text) => text.replace(/\s/g, '');
const sortCharacters = (text) => [...removeSpaces(text)].sort().join('');
let unpdfTexts;

beforeAll(() => {
  unpdfTexts = extractUnpdfTexts(FILES.map(([, bytes]) => bytes));
});

// pdf.js keeps stream order and chooses its own spaces, so neither is compared.
describe.each(FILES.map(([name, bytes], index) => ({ name, bytes, index })))('$name', ({ bytes, index }) => {
  test('has the same characters as in unpdf', () => {
    expect(sortCharacters(extractPdfLines(bytes).flat().join(''))).toBe(sortCharacters(unpdfTexts[index]));
  });

  test('has only cells that unpdf reads too', () => {
    const referenceText = removeSpaces(unpdfTexts[index]);
    const cells = extractPdfLines(bytes).flat();
    expect(cells.filter((cell) => !referenceText.includes(removeSpaces(cell)))).toEqual([]);
  });
});
