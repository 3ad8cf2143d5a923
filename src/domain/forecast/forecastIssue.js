import { groups } from 'd3-array';
import { array, number, object, ref, string } from 'yup';
import { isDateString } from '../../utils/dates';

const MAX_TABLE_COUNT = 12;

// Yup's own type message prints the whole value, over several lines for an object.
const describeTypeError = ({ path, type }) => `${path} must be of type ${type}`;
const createTextSchema = (maxLength) => string().typeError(describeTypeError).max(maxLength);
const createLabelSchema = (maxLength) => createTextSchema(maxLength).required().matches(/\S/);
const createListSchema = (itemSchema) => array(itemSchema).typeError(describeTypeError).required();
const createRecordSchema = (shape) => object(shape).typeError(describeTypeError).required();
const AMOUNT_SCHEMA = number().typeError(describeTypeError).required().min(-1e12).max(1e12);

const RANGE_SCHEMA = createRecordSchema({
  quarter: createLabelSchema(20),
  weightClass: createLabelSchema(40),
  low: AMOUNT_SCHEMA.positive(),
  high: AMOUNT_SCHEMA.min(ref('low')),
});

const CHANGE_SCHEMA = createRecordSchema({
  label: createLabelSchema(80),
  value: AMOUNT_SCHEMA,
  unit: createTextSchema(20).defined(),
});

function hasUniqueRanges(ranges) {
  return new Set(ranges.map((range) => `${range?.quarter}\n${range?.weightClass}`)).size === ranges.length;
}

const ISSUE_SCHEMA = createRecordSchema({
  id: createLabelSchema(80),
  weekOf: createLabelSchema(10).test('date', '${path} must be a yyyy-MM-dd date', isDateString),
  summary: createLabelSchema(10_000),
  ranges: createListSchema(RANGE_SCHEMA).max(80).test({
    name: 'unique',
    message: '${path} must not repeat a quarter and weightClass',
    skipAbsent: true,
    test: hasUniqueRanges,
  }),
  changes: createListSchema(CHANGE_SCHEMA).max(40),
}).label('issue');

function isTableCell(cell) {
  return cell === null || Number.isFinite(cell) || (typeof cell === 'string' && cell.length <= 200);
}

const TABLE_SCHEMA = createRecordSchema({
  title: createLabelSchema(80),
  columns: createListSchema(createTextSchema(40).defined()).min(1).max(8),
  rows: createListSchema()
    .max(60)
    .test('cells', (rows, { parent }) =>
      rows?.every(
        (row) => Array.isArray(row) && row.length === parent.columns?.length && row.every(isTableCell),
      ),
    ),
});

/** `dataTables` may be any JSON, so an entry that is not a table is counted instead of failing the issue. */
function selectDataTables(json) {
  const entries = typeof json === 'object' ? Object.values(json) : [json];
  const dataTables = entries
    .slice(0, MAX_TABLE_COUNT)
    .filter((entry) => TABLE_SCHEMA.isValidSync(entry, { strict: true }))
    .map(({ title, columns, rows }) => ({ title, columns, rows }));
  return { dataTables, omittedTableCount: entries.length - dataTables.length };
}

/** Returns the ForecastIssue in `json` without unknown fields, or throws a Yup ValidationError. */
export function parseForecastIssue(json) {
  const { id, weekOf, summary, ranges, changes } = ISSUE_SCHEMA.validateSync(json, { strict: true });
  return {
    id,
    weekOf,
    summary: summary.trim(),
    ranges: ranges.map(({ quarter, weightClass, low, high }) => ({ quarter, weightClass, low, high })),
    changes: changes.map(({ label, value, unit }) => ({ label, value, unit })),
    ...selectDataTables(json.dataTables ?? []),
  };
}

/** Returns `{ weightClass, ranges }` groups. Quarters are free text, so both keep the publisher's order. */
export function groupRangesByWeightClass(ranges) {
  return groups(ranges, (range) => range.weightClass).map(([weightClass, classRanges]) => ({
    weightClass,
    ranges: classRanges,
  }));
}

/** Returns the first paragraph of `summary`, cut at a word boundary within `maxLength`. */
export function getSummaryExcerpt(summary, maxLength) {
  const [paragraph] = summary.split(/\r?\n/, 1);
  if (paragraph.length <= maxLength) return paragraph;
  return `${paragraph.slice(0, maxLength).replace(/[\s,.;:]+\S*$/, '')}…`;
}
