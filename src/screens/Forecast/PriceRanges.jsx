import { useState } from 'react';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import LineChart from '../../components/charts/LineChart';
import DataTable from '../../components/DataTable';
import ChipSelector from '../../components/forms/ChipSelector';
import { colors, spacing } from '../../constants/theme';
import { groupRangesByWeightClass } from '../../domain/forecast/forecastIssue';
import { formatUsd } from '../../utils/formatNumbers';

const COLUMNS = [{ title: 'Quarter', isStrong: true }, { title: 'Low' }, { title: 'High' }];
const BOUNDS = [
  { key: 'high', label: 'High', color: colors.action },
  { key: 'low', label: 'Low', color: colors.water },
];

function RangeChart({ weightClass, ranges }) {
  const series = BOUNDS.map(({ key, label, color }) => ({
    label,
    color,
    hasMarkers: true,
    points: ranges.map((range, index) => ({ x: index, y: range[key] })),
  }));
  const spokenRanges = ranges.map(
    ({ quarter, low, high }) => `${quarter}, ${formatUsd(low)} to ${formatUsd(high)}`,
  );
  return (
    <LineChart
      series={series}
      summary={`Forecast for ${weightClass}: ${spokenRanges.join('; ')}`}
      formatX={(index) => ranges[index].quarter}
      formatY={(price) => formatUsd(price)}
      formatYTick={(price) => formatUsd(price, 0)}
    />
  );
}

/** An issue's quarterly `ranges` for one weight class at a time, as a chart and a table. */
export default function PriceRanges({ ranges }) {
  const groups = groupRangesByWeightClass(ranges);
  const [selectedClass, setSelectedClass] = useState(null);
  const group = groups.find(({ weightClass }) => weightClass === selectedClass) ?? groups[0];
  return (
    <Card gap={spacing.md}>
      <CardHeader title="Calf price ranges" caption="$/cwt" />
      <ChipSelector
        label="Weight class"
        options={groups.map(({ weightClass }) => ({ value: weightClass, label: weightClass }))}
        value={group.weightClass}
        onChange={setSelectedClass}
        isScrolling
      />
      <RangeChart {...group} />
      <DataTable
        columns={COLUMNS}
        rows={group.ranges.map(({ quarter, low, high }) => ({
          key: quarter,
          cells: [quarter, formatUsd(low), formatUsd(high)],
        }))}
      />
    </Card>
  );
}
