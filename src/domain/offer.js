/**
 * Returns what a buyer's offer pays, unrounded. Shrink comes off the scale weight first, and the slide then
 * moves the price by `slidePerCwt` for each 100 lb between the pay weight and `baseWeightLb`.
 */
export function calculateOffer({
  basePricePerCwt,
  baseWeightLb,
  slidePerCwt = 0,
  isTwoWaySlide = false,
  scaleWeightLb,
  shrinkPct = 0,
  headCount,
  deductionsPerHead = 0,
}) {
  const payWeightLb = (scaleWeightLb * (100 - shrinkPct)) / 100;
  const excessWeightLb = payWeightLb - baseWeightLb;
  const slideWeightLb = isTwoWaySlide ? excessWeightLb : Math.max(0, excessWeightLb);
  const pricePerCwt = basePricePerCwt - (slideWeightLb * slidePerCwt) / 100;
  const grossPerHeadUsd = (pricePerCwt * payWeightLb) / 100;
  const netPerHeadUsd = grossPerHeadUsd - deductionsPerHead;
  return { payWeightLb, pricePerCwt, grossPerHeadUsd, netPerHeadUsd, netTotalUsd: netPerHeadUsd * headCount };
}
