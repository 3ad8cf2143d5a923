// A "summary" is the text of one condition: `{ figure, unit, meaning, tone, dateText }`, with an optional `note`
// and `trend` for its tile and `detail` for its screen. A condition without a measurement has
// `{ absence, detail }` instead.
import { DROUGHT_CLASSES } from '../../constants/droughtClasses';
import { formatDate, formatDateAs } from '../../utils/formatDates';
import { formatNumber, formatPercent } from '../../utils/formatNumbers';
import { getWorstClassIndex } from './drought';
import { isSeasonFinished } from './forage';
import { formatAreaShare, formatFlow, formatInches, formatPercentile } from './formatRange';
import { classifyPercentile, classifyPercentOfNormal, describeLevel } from './levels';
import { getMonthPercentOfNormal } from './precipitation';
import { buildSnowpackHistory } from './snowpack';
import { getWaterYear } from './waterYear';

function summarizeDrought({ asOf, weeks }, today) {
  if (asOf === null) {
    return {
      absence: 'No drought map for this county',
      detail: 'The Drought Monitor sent no rating. Check back later.',
    };
  }
  const classIndex = getWorstClassIndex(weeks.at(-1));
  const { label, meaning, tone } = DROUGHT_CLASSES[classIndex];
  const areaPct = classIndex === 0 ? 100 : weeks.at(-1).areaPcts[classIndex - 1];
  return {
    figure: label,
    unit: `${formatAreaShare(areaPct)} of county`,
    meaning,
    tone,
    dateText: formatDate(asOf, today),
  };
}

function summarizeSnowpack(condition, today) {
  const { value, asOf, seasons, baseline, valueIn, medianIn } = condition;
  if (seasons.length === 0) {
    return {
      absence: 'No snow station in this county',
      detail: 'Try the mountain county upstream of you.',
    };
  }
  if (asOf === null) {
    return { absence: 'Snow stations not reporting', detail: 'No reading has come in since October 1.' };
  }
  const summary = { dateText: formatDate(asOf, today), trend: buildSnowpackHistory(condition).valuesIn };
  if (value === null) {
    const hasMedian = medianIn !== null;
    return {
      ...summary,
      figure: formatInches(valueIn),
      unit: 'of water in the snow',
      meaning: hasMedian ? 'Out of season' : 'No median yet',
      tone: 'neutral',
      detail: hasMedian
        ? 'There is usually too little snow on this date for a fair percentage.'
        : 'These stations have too few past winters for a percentage.',
    };
  }
  return {
    ...summary,
    ...describeLevel('snowpack', classifyPercentOfNormal(value)),
    figure: formatPercent(value),
    unit: `of ${baseline} median`,
    detail: `The snow holds ${formatInches(valueIn)} of water. The median for the date is ${formatInches(medianIn)}.`,
  };
}

function summarizePrecipitation({ value, asOf, totalIn, normalIn, months }, today) {
  const waterYear = getWaterYear(asOf);
  const isCurrentYear = waterYear === getWaterYear(today);
  return {
    ...describeLevel('wyPrecip', classifyPercentOfNormal(value)),
    figure: formatPercent(value),
    unit: isCurrentYear ? 'of normal since Oct 1' : `of normal, ${waterYear} water year`,
    detail: `${formatInches(totalIn, 2)} fell from October through ${formatDateAs(asOf, 'MMMM')}. Normal is ${formatInches(normalIn, 2)}.`,
    dateText: `through ${formatDateAs(asOf, 'MMM')}`,
    trend: months.map(getMonthPercentOfNormal),
  };
}

function summarizeForage(
  { value, asOf, year, poundsPerAcre, lowerYearCount, baselineYearCount, years, totals },
  today,
) {
  const gapText = totals.includes(null) ? ' Weeks that the satellite missed are left out of every year.' : '';
  return {
    ...describeLevel('forage', classifyPercentile(value)),
    figure: formatNumber(value),
    unit: 'out of 100',
    note: 'Scored by Rimrock from satellite data',
    detail: `${formatNumber(poundsPerAcre)} lb an acre grew through ${formatDate(asOf, today)}, more than in ${lowerYearCount} of ${baselineYearCount} earlier years.${gapText}`,
    dateText: isSeasonFinished({ year, asOf }) ? `${year} season` : formatDate(asOf, today),
    trend: years.map((record) => record.poundsPerAcre),
  };
}

function summarizeStreamflow({ value, asOf, gauge, bound, flowCfs, history }, today) {
  if (!gauge) {
    return {
      absence: 'No stream gauge in this county',
      detail: 'Try a neighboring county on the same river.',
    };
  }
  if (asOf === null) return { absence: 'Gauge iced over or not reporting', detail: gauge.name };

  const summary = {
    note: gauge.name,
    detail: `${gauge.name} ran ${formatFlow(flowCfs)}.`,
    dateText: formatDate(asOf, today),
    trend: history.flowsCfs.slice(0, history.flowsCfs.findLastIndex((flow) => flow !== null) + 1),
  };
  if (value === null) {
    return {
      ...summary,
      figure: formatFlow(flowCfs),
      unit: 'daily flow',
      meaning: 'Too few years to rank',
      tone: 'neutral',
    };
  }
  return {
    ...summary,
    ...describeLevel('streamflow', classifyPercentile(value, bound)),
    figure: formatPercentile(value, bound),
    unit: 'percentile',
  };
}

const SUMMARIZERS_BY_METRIC = {
  drought: summarizeDrought,
  snowpack: summarizeSnowpack,
  wyPrecip: summarizePrecipitation,
  forage: summarizeForage,
  streamflow: summarizeStreamflow,
};

export function summarizeCondition(condition, today) {
  return SUMMARIZERS_BY_METRIC[condition.metric](condition, today);
}
