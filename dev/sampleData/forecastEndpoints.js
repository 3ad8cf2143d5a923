import { range } from 'd3-array';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDaysToDate, addMonthsToMonth, toDateString, toMonthString } from '../../src/utils/dates';
import { formatDate, formatDateAs } from '../../src/utils/formatDates';
import { roundTo } from '../../src/utils/numbers';
import { getSampleNoise } from './sampleNoise';
import { SAMPLE_CONFIG } from './sampleSettings';

const ISSUE_COUNT = 6;
const BASE_PRICES_BY_WEIGHT_CLASS = {
  'Steers 400–499 lb': 486,
  'Steers 500–599 lb': 438,
  'Steers 600–699 lb': 394,
};
const QUARTER_OFFSETS = [0, 12, 18, 7];
const SUMMARY_OPENINGS = [
  'Calf prices hold firm as feedlots compete for a short supply.',
  'Cheaper corn supports bids on light calves, while heavy calves stay steady.',
  'A softer cutout trims the top of the ranges, and weaned calves keep their premium.',
];

function buildRanges(weekOf) {
  return Object.entries(BASE_PRICES_BY_WEIGHT_CLASS).flatMap(([weightClass, basePrice]) =>
    QUARTER_OFFSETS.map((offset, index) => {
      const middle = Math.round(basePrice + offset + 4 * getSampleNoise(weekOf, weightClass, index));
      const halfWidth = 10 + 4 * index;
      const quarter = formatDateAs(addMonthsToMonth(toMonthString(weekOf), 3 * index), 'QQQ yyyy');
      return { quarter, weightClass, low: middle - halfWidth, high: middle + halfWidth };
    }),
  );
}

function buildChanges(weekOf) {
  return [
    { label: 'Calf range midpoint', scale: 5, unit: '$/cwt' },
    { label: 'Feedlot cost of gain', scale: 2, unit: '$/cwt' },
    { label: 'Auction receipts', scale: 9, unit: '%' },
  ].map(({ label, scale, unit }) => ({
    label,
    value: roundTo(scale * getSampleNoise(weekOf, label), 2),
    unit,
  }));
}

function buildSupplyTable(weekOf) {
  const rows = range(4).map((index) => {
    const date = addDaysToDate(weekOf, -7 * (index + 1));
    return [
      formatDate(date, weekOf),
      Math.round(11_000 + 2500 * getSampleNoise(date, 'receipts')),
      roundTo(565 + 15 * getSampleNoise(date, 'weight'), 1),
      Math.round(58 + 5 * getSampleNoise(date, 'steers')),
      Math.round(35 + 10 * getSampleNoise(date, 'weaned')),
    ];
  });
  return {
    title: 'Sample calf supply',
    columns: ['Week of', 'Head sold', 'Avg lb', 'Steers, %', 'Weaned, %'],
    rows,
  };
}

function buildIssue(weekOf) {
  const openingIndex = Number(formatDateAs(weekOf, 'w')) % SUMMARY_OPENINGS.length;
  return {
    id: `sample-${weekOf}`,
    weekOf,
    summary:
      `Sample issue. ${SUMMARY_OPENINGS[openingIndex]}\n\n` +
      'The text and the figures of this issue are made up to show the layout. Do not price cattle by them.',
    ranges: buildRanges(weekOf),
    changes: buildChanges(weekOf),
    dataTables: [buildSupplyTable(weekOf)],
  };
}

export const FORECAST_ENDPOINTS = [
  {
    source: 'forecast',
    pattern: new RegExp(`^${SAMPLE_CONFIG.forecastUrl.replaceAll('.', '\\.')}$`),
    respond({ now }) {
      const latestMonday = toDateString(startOfWeek(now, { weekStartsOn: 1 }));
      return range(ISSUE_COUNT).map((index) => buildIssue(addDaysToDate(latestMonday, -7 * index)));
    },
  },
];
