import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import DataTable from '../../../components/DataTable';
import { buildPriceSensitivity } from '../../../domain/calculators/priceSensitivity';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';

export default function PriceSensitivityCard({ inputs }) {
  const { cornPrices, rows } = buildPriceSensitivity(inputs);
  // Column titles take two lines, but one where large text stacks them beside their values.
  const separator = useIsLargeText() ? ' ' : '\n';
  const cornColumns = cornPrices.map((cornPrice) => ({
    title: `Corn${separator}${formatUsd(cornPrice)}`,
    isStrong: cornPrice === inputs.cornPricePerBushel,
  }));
  return (
    <Card>
      <CardHeader title="If prices move" caption="Break-even, $/cwt" />
      <DataTable
        columns={[{ title: `Fed${separator}price`, isMuted: true, flex: 1.15 }, ...cornColumns]}
        rows={rows.map(({ fedPricePerCwt, maxPricesPerCwt }) => ({
          key: fedPricePerCwt,
          isHighlighted: fedPricePerCwt === inputs.fedPricePerCwt,
          cells: [
            formatUsd(fedPricePerCwt),
            ...maxPricesPerCwt.map((price) => (price > 0 ? formatNumber(price, 2) : 'No bid')),
          ],
        }))}
      />
    </Card>
  );
}
