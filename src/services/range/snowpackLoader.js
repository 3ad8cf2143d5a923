import { SNOW_STATIONS } from '../../constants/snowStations';
import {
  buildSnowpackCondition,
  calculateDailyMedians,
  createSeason,
  MEDIAN_YEAR_COUNT,
  mergeReadings,
} from '../../domain/range/snowpack';
import {
  getWaterYear,
  getWaterYearDate,
  getWaterYearEnd,
  getWaterYearStart,
} from '../../domain/range/waterYear';
import { parseSnowStations } from './snowpackParser';

const DATA_URL = 'https://wcc.sc.egov.usda.gov/awdbRestApi/services/v1/data';
// The newest stored days are requested again, because NRCS corrects recent readings.
const OVERLAP_DAYS = 14;

export function hasSnowStation(fips) {
  return SNOW_STATIONS.some((station) => station.county === fips);
}

/** Each station has its own request, because one bad station fails a whole batch. */
async function requestReadings(httpClient, triplet, query) {
  const url = `${DATA_URL}?stationTriplets=${triplet}&elements=WTEQ&duration=DAILY&${query}`;
  const stations = parseSnowStations(await httpClient.getJson(url));
  return stations.find((station) => station.triplet === triplet)?.readings ?? [];
}

async function updateReadings(httpClient, season, waterYear, today) {
  const firstDayIndex = Math.max(0, season.valuesIn.length - OVERLAP_DAYS);
  const beginDate = getWaterYearDate(waterYear, firstDayIndex);
  const query = `beginDate=${beginDate < today ? beginDate : today}&endDate=${today}&centralTendencyType=MEDIAN`;
  return mergeReadings(season, await requestReadings(httpClient, season.triplet, query), waterYear);
}

async function addMedians(httpClient, season, waterYear) {
  if (season.mediansIn) return season;
  const query = `beginDate=${getWaterYearStart(waterYear - MEDIAN_YEAR_COUNT)}&endDate=${getWaterYearEnd(waterYear - 1)}`;
  const readings = await requestReadings(httpClient, season.triplet, query);
  return readings.length === 0
    ? season
    : { ...season, mediansIn: calculateDailyMedians(readings, waterYear) };
}

/** A station whose request fails keeps its stored season. The load fails only when every station does. */
export async function loadSnowpack({ httpClient, fips, today, previousData }) {
  const waterYear = getWaterYear(today);
  const storedSeasons = previousData?.waterYear === waterYear ? previousData.seasons : [];
  const seasons = SNOW_STATIONS.filter((station) => station.county === fips).map(
    ({ triplet }) => storedSeasons.find((season) => season.triplet === triplet) ?? createSeason(triplet),
  );

  const updates = await Promise.allSettled(
    seasons.map((season) => updateReadings(httpClient, season, waterYear, today)),
  );
  if (updates.length > 0 && updates.every(({ status }) => status === 'rejected')) throw updates[0].reason;

  // A failed download of the ten years leaves the 1991-2020 baseline in use until the next refresh.
  const updatedSeasons = await Promise.all(
    updates.map(({ value: season }, index) =>
      season ? addMedians(httpClient, season, waterYear).catch(() => season) : seasons[index],
    ),
  );
  return buildSnowpackCondition(updatedSeasons, waterYear);
}
