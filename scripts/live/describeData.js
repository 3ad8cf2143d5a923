import { formatBucketLabel } from '../../src/domain/auctions/auctionLabels';
import { getHeadline } from '../../src/domain/auctions/headline';
import { summarizeCondition } from '../../src/domain/range/conditionSummaries';

function describeAuction({ sales, reportStates }) {
  const failedReportId = Object.keys(reportStates).find((reportId) => reportStates[reportId].hasFailed);
  if (failedReportId) throw new Error(`Report ${failedReportId} failed`);
  const { sale, bucket } = getHeadline({ sales }, null);
  return [
    sale.saleDate,
    bucket ? `${formatBucketLabel(bucket)} ${bucket.weightedAvg}` : `${sale.totalHead} head`,
  ];
}

function describeFutures({ quotes: [quote] }) {
  return [quote.quoteTime, `${quote.commodity} ${quote.contractMonth} ${quote.last}`];
}

function describeCondition(condition, today) {
  const { absence, figure, unit } = summarizeCondition(condition, today);
  return [condition.asOf ?? today, absence ?? `${figure} ${unit}`];
}

const DESCRIBERS = [
  [/^auctions\//, describeAuction],
  [/\/share$/, ({ months }) => [months.at(-1).month, `${months.at(-1).sharePct.toFixed(1)}%`]],
  [/\/(cattleFutures|corn)$/, describeFutures],
  [/\/fedCash$/, ({ weeks }) => [weeks.at(-1).weekEnding, `live ${weeks.at(-1).liveAvg}`]],
  [/\/cutout$/, ({ days }) => [days.at(-1).date, `Choice ${days.at(-1).choice}`]],
  [/\/snapshot$/, ({ updatedAt, periods }) => [updatedAt.slice(0, 10), `${periods[3].tempF?.toFixed()}°F`]],
  [/\/namedPeriods$/, ({ updatedAt, periods }) => [updatedAt.slice(0, 10), periods[0].summary]],
  [/\/alerts$/, (alerts, today) => [today, `${alerts.length} active`]],
  [/^range\//, describeCondition],
  [/^forecast$/, ({ issues }) => [issues[0].weekOf, `${issues.length} issues`]],
];

/** Returns `[date, value]` for the `data` of the resource `key`. Throws when the data holds no value. */
export function describeData(key, data, today) {
  const [, describe] = DESCRIBERS.find(([pattern]) => pattern.test(key));
  return describe(data, today);
}
