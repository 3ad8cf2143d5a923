import { formatNumber } from '../../utils/formatNumbers';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** "31 mph", or a dash for a null `speedMph`. */
export function formatSpeed(speedMph) {
  return speedMph === null ? '–' : `${formatNumber(speedMph)} mph`;
}

/** "NW 17 mph" or "Calm" */
export function formatWind({ windMph, windDirectionDeg }) {
  if (windMph !== null && Math.round(windMph) === 0) return 'Calm';
  if (windMph === null || windDirectionDeg === null) return formatSpeed(windMph);
  const compassPoint = COMPASS_POINTS[Math.round(windDirectionDeg / 45) % COMPASS_POINTS.length];
  return `${compassPoint} ${formatSpeed(windMph)}`;
}
