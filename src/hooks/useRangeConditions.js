import { useRemoteData, useRemoteDataList } from './useRemoteData';
import { useServices } from './useServices';

/** Returns the source (see `useRemoteData`) of one `metric` for the county `fips`. */
export function useRangeCondition(fips, metric) {
  const { rangeSource } = useServices();
  return useRemoteData(rangeSource.getConditionResource(fips, metric));
}

/** Returns the independent sources of `metrics` for the county `fips`, by metric. */
export function useRangeConditions(fips, metrics) {
  const { rangeSource } = useServices();
  const sources = useRemoteDataList(metrics.map((metric) => rangeSource.getConditionResource(fips, metric)));
  return Object.fromEntries(metrics.map((metric, index) => [metric, sources[index]]));
}
