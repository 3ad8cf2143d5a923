import Papa from 'papaparse';
import { mergeByDate } from '../../../domain/signals/priceSeries';
import { parseNumber } from '../../../utils/numbers';
import { createTimeSlicer } from '../../../utils/scheduling';
import { ParseError } from '../../sourceErrors';

const FIELDS_BY_ITEM = {
  'Choice beef retail value': 'retailCents',
  'Choice beef net farm value': 'farmCents',
};
const ITEM_NAMES = Object.keys(FIELDS_BY_ITEM);
const MISSING_VALUES = ['', 'NA'];
const BATCH_LINE_COUNT = 500;

function parseLines(lines) {
  return Papa.parse(lines.join('\n'), { delimiter: ',', transform: (cell) => cell.trim() }).data;
}

function findColumns(headerLine) {
  const [names = []] = parseLines([headerLine]);
  const indexes = {
    year: names.indexOf('Year'),
    period: names.findIndex((name) => name === 'Month-number' || name === 'Period_Number'),
    item: names.indexOf('Data_Item'),
    value: names.indexOf('Value'),
  };
  if (Object.values(indexes).includes(-1)) throw new ParseError('Price spread file has an unknown header');
  return { ...indexes, count: names.length };
}

/** Returns `{ month, field, cents }`, or null for another item, a quarter, a year or a missing value. */
function readRow(cells, columns) {
  if (cells.length < columns.count) throw new ParseError(`Price spread row is incomplete: ${cells.join()}`);
  const item = cells[columns.item];
  const period = Number(cells[columns.period]);
  if (!ITEM_NAMES.includes(item) || period > 12 || MISSING_VALUES.includes(cells[columns.value])) return null;

  const month = `${cells[columns.year]}-${String(period).padStart(2, '0')}`;
  const cents = parseNumber(cells[columns.value]);
  if (!/^\d{4}-(0[1-9]|1[0-2])$/.test(month) || !(cents > 0)) {
    throw new ParseError(`Price spread row is invalid: ${cells.join()}`);
  }
  return { month, field: FIELDS_BY_ITEM[item], cents };
}

/**
 * Converts the ERS history or current CSV to `{ month, retailCents, farmCents }` records in ascending order.
 * Nine in ten history lines are other items, so lines are filtered before they are parsed as CSV.
 */
export async function parsePriceSpreads(text) {
  const yieldIfDue = createTimeSlicer();
  const lines = text.split('\n');
  const columns = findColumns(lines[0].trim());
  const valuesByMonth = new Map();

  for (let start = 1; start < lines.length; start += BATCH_LINE_COUNT) {
    await yieldIfDue();
    const itemLines = lines
      .slice(start, start + BATCH_LINE_COUNT)
      .filter((line) => ITEM_NAMES.some((name) => line.includes(name)))
      .map((line) => line.trim());
    const rows = parseLines(itemLines).map((cells) => readRow(cells, columns));
    for (const { month, field, cents } of rows.filter(Boolean)) {
      valuesByMonth.set(month, { ...valuesByMonth.get(month), month, [field]: cents });
    }
  }

  const values = [...valuesByMonth.values()].filter((value) => value.retailCents && value.farmCents);
  if (values.length === 0) throw new ParseError('Price spread file has no month of Choice beef values');
  return mergeByDate(values, 'month');
}
