import { isDateString } from '../../utils/dates';
import { ParseError } from '../sourceErrors';

export const DAILY_MEAN_STATISTIC = '00003';

function readFeatures(response) {
  const features = response?.features;
  if (!Array.isArray(features) || !features.every((feature) => feature?.properties)) {
    throw new ParseError('USGS response has no features array');
  }
  return features;
}

/** USGS sends numbers as strings. A flow under ice is null, and an unpublished percentile is "nan". */
function readFlow(text) {
  const flowCfs = Number.parseFloat(text);
  return flowCfs >= 0 ? flowCfs : null;
}

/** Returns `[{ gaugeId, date, flowCfs }]` for a page of the `daily` or `latest-daily` collection. */
export function parseFlowReadings(response) {
  return readFeatures(response).map(({ properties }) => {
    if (!isDateString(properties.time)) throw new ParseError(`USGS time is invalid: ${properties.time}`);
    return {
      gaugeId: properties.monitoring_location_id,
      date: properties.time,
      flowCfs: readFlow(properties.value),
    };
  });
}

/** Returns `[{ id, name, drainageAreaSqMi }]` for a page of the `monitoring-locations` collection. */
export function parseGauges(response) {
  return readFeatures(response).map(({ id, properties }) => {
    const name = properties.monitoring_location_name;
    if (typeof name !== 'string') throw new ParseError(`USGS location ${id} has no monitoring_location_name`);
    return {
      id,
      name: name.replace(/,? (MT|Mont)\.?$/i, ''),
      drainageAreaSqMi: properties.drainage_area ?? null,
    };
  });
}

function readNormal(entry) {
  if (!Array.isArray(entry.percentiles) || entry.percentiles.length !== entry.values?.length) {
    throw new ParseError(`USGS percentiles of ${entry.time_of_year} do not match their values`);
  }
  const thresholds = entry.percentiles
    .map((percentile, index) => ({ percentile: Number(percentile), flowCfs: readFlow(entry.values[index]) }))
    .filter((threshold) => threshold.flowCfs !== null);
  return { yearCount: entry.sample_count, thresholds };
}

/** Returns `[monthDay, normal]` pairs (see `domain/range/streamflow.js`) for one gauge's observationNormals. */
export function parseFlowNormals(response) {
  return readFeatures(response)
    .flatMap((feature) => feature.properties.data ?? [])
    .filter((series) => series.parent_statistic_id === DAILY_MEAN_STATISTIC)
    .flatMap((series) => series.values ?? [])
    .filter((entry) => entry.time_of_year_type === 'day_of_year' && entry.computation === 'percentile')
    .map((entry) => [entry.time_of_year, readNormal(entry)]);
}
