import { greatest, sum } from 'd3-array';
import { roundTo } from '../../utils/numbers';
import { calculateWindChill } from '../windChill';

/** The levels of NWS Glasgow's cold advisory for newborn livestock, mildest first. */
export const COLD_RISK_LEVELS = ['Slight', 'Mild', 'Moderate', 'Severe', 'Extreme'];
export const COLD_RISK_HOUR_COUNT = 36;
export const WET_WINDOW_HOUR_COUNT = 6;
const FREEZING_F = 32;

function getChillLevel(windChillF) {
  if (windChillF <= -18) return 'Extreme';
  if (windChillF <= -9) return 'Severe';
  if (windChillF < 0) return 'Moderate';
  if (windChillF < FREEZING_F) return 'Mild';
  return windChillF < 41 ? 'Slight' : null;
}

function getWetLevel(precipIn) {
  if (precipIn >= 0.1) return 'Extreme';
  if (precipIn >= 0.05) return 'Severe';
  return precipIn >= 0.02 ? 'Moderate' : null;
}

/** The scale uses the sustained wind, so gusts are left out. In calm air the temperature stands alone. */
function calculateSustainedChill({ tempF, windMph }) {
  return calculateWindChill({ tempF, windMph }) ?? tempF;
}

function isFreezing(hour) {
  return hour.windChillF !== null && hour.windChillF < FREEZING_F;
}

/** A wind chill must last two hours, so the warmer hour of each pair sets the level. */
function listChillRisks(hours) {
  return hours.slice(1).flatMap((nextHour, index) => {
    const hour = hours[index];
    if (hour.windChillF === null || nextHour.windChillF === null) return [];
    const windChillF = Math.max(hour.windChillF, nextHour.windChillF);
    return { level: getChillLevel(windChillF), start: hour.start, windChillF, precipIn: null };
  });
}

function listWetRisks(hours) {
  return hours.flatMap((hour, index) => {
    if (!isFreezing(hour) || !hour.precipIn) return [];
    const freezingHours = hours.slice(index, index + WET_WINDOW_HOUR_COUNT).filter(isFreezing);
    const precipIn = roundTo(sum(freezingHours.map((freezingHour) => freezingHour.precipIn)), 3);
    return { level: getWetLevel(precipIn), start: hour.start, windChillF: hour.windChillF, precipIn };
  });
}

/**
 * Returns the first occurrence of the worst risk in the first 36 of `upcomingHours`, as
 * `{ level, start, windChillF, precipIn }`, or null when it is under Mild. `precipIn` is null for dry cold.
 */
export function assessCalfColdRisk(upcomingHours) {
  const hours = upcomingHours
    .slice(0, COLD_RISK_HOUR_COUNT)
    .map((hour) => ({ ...hour, windChillF: calculateSustainedChill(hour) }));
  const getRank = (risk) => COLD_RISK_LEVELS.indexOf(risk.level);
  const risks = [...listChillRisks(hours), ...listWetRisks(hours)]
    .filter((risk) => getRank(risk) >= COLD_RISK_LEVELS.indexOf('Mild'))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return greatest(risks, getRank) ?? null;
}
