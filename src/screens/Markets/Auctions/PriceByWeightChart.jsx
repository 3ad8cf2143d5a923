import { least, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Circle, G, Line, Rect } from 'react-native-svg';
import AxisLabel from '../../../components/charts/AxisLabel';
import ChartFrame from '../../../components/charts/ChartFrame';
import { estimateLabelWidth, getDomain } from '../../../components/charts/chartLayout';
import { useMeasuredWidth } from '../../../components/charts/useMeasuredWidth';
import { BUCKET_WIDTH_LB } from '../../../constants/auctions';
import { colors } from '../../../constants/theme';
import {
  formatBucketLabel,
  formatPriceBasis,
  formatPriceRange,
} from '../../../domain/auctions/auctionLabels';
import { isThinBucket } from '../../../domain/auctions/weightBuckets';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';

const HEIGHT = 170;
const MARGIN = { top: 26, right: 38, bottom: 32 };
const Y_TICK_COUNT = 4;
const MAX_BAR_WIDTH = 16;
const LABEL_GAP = 3;

function buildLayout(buckets, width) {
  const firstLowLb = buckets[0].bucketLowLb;
  const columnCount = (buckets.at(-1).bucketLowLb - firstLowLb) / BUCKET_WIDTH_LB + 1;
  const columnWidth = (width - MARGIN.right) / columnCount;
  const prices = buckets.flatMap((bucket) => [bucket.priceLow, bucket.priceHigh]);
  const getColumn = (bucket) => (bucket.bucketLowLb - firstLowLb) / BUCKET_WIDTH_LB;
  const getStride = (label) => Math.ceil((estimateLabelWidth(label) + LABEL_GAP) / columnWidth);
  const weightStride = getStride(`${buckets.at(-1).bucketLowLb} lb`);
  const getX = (column) => (column + 0.5) * columnWidth;

  return {
    yScale: scaleLinear(getDomain(prices), [HEIGHT - MARGIN.bottom, MARGIN.top]),
    barWidth: Math.min(MAX_BAR_WIDTH, columnWidth - 2),
    getBucketX: (bucket) => getX(getColumn(bucket)),
    // In narrower columns a price would overlap the next bar, and the axis serves instead.
    hasPriceLabels: getStride('000') === 1,
    weightTicks: range(0, columnCount, weightStride)
      .map((column) => ({ x: getX(column), label: `${firstLowLb + column * BUCKET_WIDTH_LB} lb` }))
      .filter(({ x, label }) => x >= estimateLabelWidth(label) / 2 - LABEL_GAP),
  };
}

/** A bar over the price range with a dot at the average. The dot of a thin bucket is hollow. */
function BucketMark({ bucket, layout, isSelected }) {
  const { yScale, barWidth } = layout;
  const x = layout.getBucketX(bucket);
  const top = yScale(bucket.priceHigh) - barWidth / 2;
  return (
    <G>
      <Rect
        x={x - barWidth / 2}
        y={top}
        width={barWidth}
        height={yScale(bucket.priceLow) - top + barWidth / 2}
        rx={barWidth / 2}
        fill={isSelected ? colors.accent : colors.action}
        fillOpacity={isSelected ? 1 : 0.2}
      />
      <Circle
        cx={x}
        cy={yScale(bucket.weightedAvg)}
        r={3.5}
        fill={isThinBucket(bucket) ? colors.card : colors.action}
        stroke={colors.action}
        strokeWidth={2}
      />
      {layout.hasPriceLabels ? (
        <AxisLabel x={x} y={top - 4} isStrong>
          {formatNumber(bucket.weightedAvg)}
        </AxisLabel>
      ) : null}
    </G>
  );
}

function describeBuckets(buckets) {
  const describeBucket = (bucket) => `${formatUsd(bucket.weightedAvg)} for ${formatBucketLabel(bucket)}`;
  return `Price by weight: ${[...new Set([buckets[0], buckets.at(-1)])].map(describeBucket).join(' to ')}`;
}

/** `buckets` are of one class and category, lightest first. */
export default function PriceByWeightChart({ buckets }) {
  const [width, handleLayout] = useMeasuredWidth();
  const layout = buildLayout(buckets, width);

  function findSelection(touchX) {
    const bucket = least(buckets, (item) => Math.abs(layout.getBucketX(item) - touchX));
    return {
      bucket,
      title: formatBucketLabel(bucket),
      lines: [formatPriceBasis(bucket), `Range ${formatPriceRange(bucket, 2)}`],
    };
  }

  return (
    <ChartFrame
      summary={describeBuckets(buckets)}
      width={width}
      height={HEIGHT}
      onLayout={handleLayout}
      findSelection={findSelection}
    >
      {(selection) => (
        <>
          {layout.yScale
            .ticks(Y_TICK_COUNT)
            .filter(Number.isInteger)
            .map((price) => (
              <G key={price} transform={`translate(0 ${layout.yScale(price)})`}>
                <Line x2={width - MARGIN.right} stroke={colors.divider} />
                <AxisLabel x={width} y={4} anchor="end">
                  {formatUsd(price, 0)}
                </AxisLabel>
              </G>
            ))}
          {layout.weightTicks.map(({ x, label }) => (
            <AxisLabel key={label} x={x} y={HEIGHT - 4}>
              {label}
            </AxisLabel>
          ))}
          {buckets.map((bucket) => (
            <BucketMark
              key={bucket.bucketLowLb}
              bucket={bucket}
              layout={layout}
              isSelected={bucket === selection?.bucket}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
