const TYPICAL_DAILY_GAIN_LB = 3;
export const TYPICAL_GAIN_LABEL = `For ${TYPICAL_DAILY_GAIN_LB.toFixed(1)} lb a day`;
const MAX_PLAUSIBLE_DAILY_GAIN_LB = 4.5;

/** Returns the days that finish a calf at the typical gain, or null unless the finish weight is the greater. */
export function calculateTypicalDaysOnFeed({ placementWeightLb, finishWeightLb }) {
  const gainLb = finishWeightLb - placementWeightLb;
  return gainLb > 0 ? Math.round(gainLb / TYPICAL_DAILY_GAIN_LB) : null;
}

/**
 * Returns the `dailyGainLb` that the inputs imply, with `suggestedDaysOnFeed` when cattle cannot gain that
 * fast. Returns null while one of the three inputs is undefined.
 */
export function describeDailyGain({ placementWeightLb, finishWeightLb, daysOnFeed }) {
  const dailyGainLb = (finishWeightLb - placementWeightLb) / daysOnFeed;
  if (Number.isNaN(dailyGainLb)) return null;
  const isPlausible = dailyGainLb <= MAX_PLAUSIBLE_DAILY_GAIN_LB;
  return {
    dailyGainLb,
    suggestedDaysOnFeed: isPlausible
      ? null
      : calculateTypicalDaysOnFeed({ placementWeightLb, finishWeightLb }),
  };
}
