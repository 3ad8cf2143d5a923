import ListCard from '../../../components/ListCard';
import ValueRow from '../../../components/ValueRow';
import { formatUsd } from '../../../utils/formatNumbers';

/** Without a bid there is no purchase to pay interest on, so the last line is the loss before interest. */
export default function BreakEvenBreakdown({ inputs, result }) {
  const hasBid = result.maxPricePerHead > 0;
  return (
    <ListCard title="Revenue and costs" caption="$/head">
      <ValueRow label="Finished animal" value={formatUsd(result.fedValue)} />
      <ValueRow label="Death loss" value={formatUsd(-result.deathLossCost)} />
      <ValueRow label="Revenue" value={formatUsd(result.revenue)} isTotal />
      <ValueRow label="Feed" value={formatUsd(-result.feedCost)} />
      <ValueRow label="Non-feed costs" value={formatUsd(-inputs.nonFeedCostPerHead)} />
      {hasBid ? <ValueRow label="Interest" value={formatUsd(-result.interestCost)} /> : null}
      <ValueRow
        label="Left to buy the calf"
        value={formatUsd(hasBid ? result.maxPricePerHead : result.margin)}
        isTotal
      />
    </ListCard>
  );
}
