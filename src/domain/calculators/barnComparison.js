/**
 * Compares an `offer` from `calculateOffer` with `barnPricePerCwt` on the same pay weight and `headCount`.
 * Both sides are gross: a barn's commission and trucking are unknown, so the offer's deductions stay out too.
 */
export function compareOfferWithBarn(offer, headCount, barnPricePerCwt) {
  const offerTotalUsd = offer.grossPerHeadUsd * headCount;
  const barnPerHeadUsd = (barnPricePerCwt * offer.payWeightLb) / 100;
  const barnTotalUsd = barnPerHeadUsd * headCount;
  return { offerTotalUsd, barnPerHeadUsd, barnTotalUsd, differenceUsd: offerTotalUsd - barnTotalUsd };
}
