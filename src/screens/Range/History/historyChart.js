import { colors } from '../../../constants/theme';

/** Returns a LineChart series whose x is the index in `values`. */
export function buildSeries(label, color, values) {
  return { label, color, points: values.map((y, x) => ({ x, y })) };
}

/** Returns the dashed series that a measurement is compared with. */
export function buildBaselineSeries(label, values, color = colors.secondaryText) {
  return { ...buildSeries(label, color, values), isDashed: true };
}
