import { group, sum } from 'd3-array';
import { mergeByDate } from '../../../domain/signals/priceSeries';
import { addDaysToDate, parseUsDate } from '../../../utils/dates';
import { parseNumber } from '../../../utils/numbers';
import { ParseError } from '../../sourceErrors';

const NO_RESULTS_MESSAGE = 'No Results Found';

/** The Datamart sends errors, and the absence of results, as a JSON string with status 200. */
function readRows(response) {
  if (typeof response === 'string') {
    if (response.startsWith(NO_RESULTS_MESSAGE)) return [];
    throw new ParseError(`Datamart returned an error: ${response.slice(0, 200)}`);
  }
  if (!Array.isArray(response?.results)) throw new ParseError('Datamart response has no results array');
  return response.results;
}

function readReportDate(row) {
  const date = parseUsDate(row?.report_date);
  if (!date) throw new ParseError(`Datamart report_date is invalid: ${row?.report_date}`);
  return date;
}

/** Returns null for no trade, which is null, empty or ".00". */
function readAmount(row, field) {
  if (row[field] === null || row[field] === '') return null;
  const amount = parseNumber(String(row[field]));
  if (!(amount >= 0)) throw new ParseError(`Datamart ${field} is not an amount: ${row[field]}`);
  return amount === 0 ? null : amount;
}

function isSteerTotal(row) {
  return row?.class_description === 'STEER' && row.grade_description === 'Total all grades';
}

function buildWeek(reportDate, rows) {
  const findRow = (basis) => rows.find((row) => row.selling_basis_description === basis);
  const basisRows = [findRow('LIVE FOB'), findRow('DRESSED DELIVERED')];
  if (!basisRows.some(Boolean)) throw new ParseError(`Report of ${reportDate} has no known selling basis`);

  const [liveAvg, dressedAvg] = basisRows.map((row) => (row ? readAmount(row, 'weighted_avg_price') : null));
  return {
    weekEnding: addDaysToDate(reportDate, -1),
    liveAvg,
    dressedAvg,
    head: sum(basisRows, (row) => row && readAmount(row, 'head_count')),
  };
}

/** Converts the JSON value of report 2477 to CashFed records in ascending order. */
export function parseFedCash(response) {
  const rows = readRows(response);
  const steerRows = rows.filter(isSteerTotal);
  if (rows.length > 0 && steerRows.length === 0) throw new ParseError('Fed cash report has no steer total');

  const weeks = [...group(steerRows, readReportDate)]
    .map(([reportDate, reportRows]) => buildWeek(reportDate, reportRows))
    .filter((week) => week.liveAvg !== null || week.dressedAvg !== null);
  return mergeByDate(weeks, 'weekEnding');
}

/** Converts the JSON value of report 2453 to Cutout records in ascending order. */
export function parseCutout(response) {
  const days = readRows(response)
    .map((row) => ({
      date: readReportDate(row),
      choice: readAmount(row, 'choice_600_900_current'),
      select: readAmount(row, 'select_600_900_current'),
    }))
    .filter((day) => day.choice !== null || day.select !== null);
  return mergeByDate(days, 'date');
}
