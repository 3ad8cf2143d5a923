import { parseAuctionReport } from '../../../src/services/market/auctions/auctionReport';
import { buildAuctionPdf, buildTable } from '../../fixtures/auctionReport';
import { writePdf } from '../../fixtures/pdfWriter';

const LOT = { head: 10, weightLb: 520, price: 300 };
const SLAUGHTER = 'SLAUGHTER CATTLE';

const buildPdf = (report) => buildAuctionPdf({ reportId: 1774, saleDate: '2026-10-21', ...report });
const parseReport = (report) => parseAuctionReport(buildPdf(report), 1774);
const parseTable = (lots, options) => parseReport({ tables: [buildTable(lots, options)] });

test('takes the sale date from the title and not from the page header', () => {
  expect(parseReport().saleDate).toBe('2026-10-21');
});

test('dates a weekly summary by its last day', () => {
  expect(parseReport({ startDate: '2026-10-11', saleDate: '2026-10-17' }).saleDate).toBe('2026-10-17');
});

test('marks a preliminary report', () => {
  expect(parseReport({ status: 'Preliminary' }).isPreliminary).toBe(true);
});

test('counts only cattle in totalHead', () => {
  const receipts = {
    'Feeder Cattle': 1200,
    'Slaughter Cattle': 30,
    'Replacement Cattle': 4,
    'Feeder Goats': 500,
  };
  expect(parseReport({ receipts }).totalHead).toBe(1234);
});

test('reads a lot with its grade, range and note', () => {
  expect(parseTable([{ ...LOT, priceLow: 290, priceHigh: 305.5, notes: ['Unweaned'] }]).lots).toEqual([
    {
      category: 'feeder',
      class: 'steer',
      grade: 'Medium and Large 1',
      head: 10,
      avgWeightLb: 520,
      priceLow: 290,
      priceHigh: 305.5,
      avgPrice: 300,
      note: 'Unweaned',
    },
  ]);
});

test('names the dressing of a slaughter lot', () => {
  const { lots } = parseTable([{ ...LOT, notes: ['High', 'Return to Feed'] }], {
    section: SLAUGHTER,
    className: 'COWS',
  });
  expect(lots[0].note).toBe('High dressing, Return to Feed');
});

test('keeps feeder and slaughter bulls of one weight apart', () => {
  const tables = [
    buildTable([LOT], { className: 'BULLS' }),
    buildTable([LOT], { className: 'BULLS', section: SLAUGHTER }),
  ];
  expect(parseReport({ tables }).buckets.map(({ category }) => category)).toEqual(['feeder', 'slaughter']);
});

test('continues a table across pages', () => {
  expect(parseTable(Array(100).fill(LOT)).buckets).toMatchObject([{ head: 1000 }]);
});

test.each([
  ['dairy steers', { className: 'DAIRY STEERS' }],
  ['prices per head', { unit: 'Per Unit' }],
  ['slaughter steers', { section: SLAUGHTER }],
  ['replacement bulls', { section: 'REPLACEMENT CATTLE', className: 'BULLS' }],
  ['dairy calves', { section: 'FEEDER DAIRY CALVES', className: 'BULLS' }],
])('leaves out a table of %s', (_name, options) => {
  const tables = [buildTable([LOT]), buildTable([LOT], options)];
  expect(parseReport({ tables }).lots).toHaveLength(1);
});

test('leaves out a lot without a head count', () => {
  expect(parseTable([LOT, ['', '520', '520', '900.00', '900.00']]).buckets).toMatchObject([
    { priceHigh: 300 },
  ]);
});

test.each([
  ['a missing price', ['10', '520', '520', '300.00']],
  ['a missing weight', ['10', '520', '300.00', '300.00']],
  ['text for a price', ['10', '520', '520', 'N/A', 'N/A']],
  ['a zero price', ['10', '520', '520', '0.00', '0.00']],
  ['all values in one cell', ['10 520 520 300.00 300.00 Fancy']],
])('rejects the report when a used row has %s', (_name, cells) => {
  expect(() => parseTable([LOT, cells])).toThrow(/Unreadable row/);
});

test('joins comments across a page break without the footer or header', () => {
  const { comments } = parseReport({ commentLines: Array(60).fill('steady') });
  expect(comments).toEqual([Array(60).fill('steady').join(' ')]);
});

test('starts a paragraph at the supply statistics', () => {
  const { comments } = parseReport({
    commentLines: ['Calves sold higher. Supply', 'included: 100% Feeder Cattle.'],
  });
  expect(comments).toEqual(['Calves sold higher.', 'Supply included: 100% Feeder Cattle.']);
});

test('rejects the report of another auction', () => {
  expect(() => parseAuctionReport(buildPdf({ reportId: 1777 }), 1774)).toThrow(/Expected report 1774/);
});

test('rejects another kind of report', () => {
  expect(() => parseAuctionReport(writePdf([[['Grain Report for 10/26/2026']]]))).toThrow(/not a Livestock/);
});
