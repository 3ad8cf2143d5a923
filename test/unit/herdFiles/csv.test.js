import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildCsv, unescapeCell } from '../../../src/utils/csv';

function getWrittenCell(value) {
  return Papa.parse(buildCsv([[value, 'end']]), { delimiter: ',', newline: '\r\n' }).data[0][0];
}

test.each(['=1+1', '+SUM(A1)', '-2+3', '@cmd', ' =A1', '\t=A1'])('escapes the formula %j', (text) => {
  expect(getWrittenCell(text)).toBe(`'${text}`);
});

test.each([
  '007',
  '12E3',
  '3-12',
  '1/2',
  '1.50',
  '5%',
  '(12)',
  '4:30',
  '5 P',
  'MAR1',
  'TRUE',
  '840003123456789',
])('escapes %s, which a spreadsheet would convert', (text) => {
  expect(getWrittenCell(text)).toBe(`'${text}`);
});

test.each(['412', 'A12', '0612B', 'May', 'Black baldy', '2026-03-14'])('writes %s unchanged', (text) => {
  expect(getWrittenCell(text)).toBe(text);
});

test('writes numbers as numbers and null as an empty cell', () => {
  expect(buildCsv([[-1.5, null, 0]])).toBe('\uFEFF-1.5,,0\r\n');
});

test('unescapeCell restores any written text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\'"=-,07eA \n') });
  fc.assert(
    fc.property(text, (value) => unescapeCell(getWrittenCell(value)) === value),
    { seed: 1, numRuns: 1000 },
  );
});

test('unescapeCell unwraps a text formula', () => {
  expect(unescapeCell('="007"')).toBe('007');
});
