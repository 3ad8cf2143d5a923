const CORN_LB_PER_BUSHEL = 56;
const DAYS_PER_YEAR = 365;

/**
 * Returns the most that a feedlot can pay for a calf and still cover its costs, with the revenue and the
 * costs behind it in dollars a head. Percentages are 0-100. The price is negative when costs exceed revenue.
 */
export function calculateBreakEven({
  placementWeightLb,
  finishWeightLb,
  fedPricePerCwt,
  cornPricePerBushel,
  feedConversion,
  nonFeedCostPerHead,
  interestRatePct,
  daysOnFeed,
  deathLossPct,
}) {
  const fedValue = (fedPricePerCwt * finishWeightLb) / 100;
  const deathLossCost = (fedValue * deathLossPct) / 100;
  const revenue = fedValue - deathLossCost;
  const feedLb = (finishWeightLb - placementWeightLb) * feedConversion;
  const feedCost = (feedLb * cornPricePerBushel) / CORN_LB_PER_BUSHEL;
  const margin = revenue - feedCost - nonFeedCostPerHead;

  // Interest accrues on the price being solved for: price = margin - price * periodRate.
  const periodRate = ((interestRatePct / 100) * daysOnFeed) / DAYS_PER_YEAR;
  const maxPricePerHead = margin / (1 + periodRate);

  return {
    maxPricePerHead,
    maxPricePerCwt: maxPricePerHead / (placementWeightLb / 100),
    fedValue,
    deathLossCost,
    revenue,
    feedCost,
    margin,
    interestCost: margin - maxPricePerHead,
  };
}
