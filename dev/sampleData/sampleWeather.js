import { group, max, min, pairs, sum } from 'd3-array';
import { HOUR_MS } from '../../src/constants/durations';
import { getLocalDate, getLocalHour, listHourTimestamps } from '../../src/domain/weather/timestamps';
import { countDaysBetween } from '../../src/utils/dates';
import { formatDateAs } from '../../src/utils/formatDates';
import {
  buildAlertsResponse,
  buildForecastResponse,
  buildGridResponse,
} from '../../test/fixtures/nwsResponses';
import { getSampleNoise } from './sampleNoise';
import { getSampleSeason } from './weatherSeasons';

const PAST_HOUR_COUNT = 2;
const HOUR_COUNT = 168;
const ALERT_HOUR_COUNT = 20;
const SNOW_TO_WATER_RATIO = 14;
const COMPASS_WORDS = { 225: 'Southwest', 270: 'West', 315: 'Northwest' };
const HOURLY_FIELDS = [
  'tempF',
  'windMph',
  'gustMph',
  'windDirectionDeg',
  'humidityPct',
  'skyCoverPct',
  'precipPct',
  'precipIn',
  'snowIn',
  'conditions',
];

function getWeatherName(tempF) {
  if (tempF <= 33) return 'snow';
  return tempF >= 60 ? 'thunderstorms' : 'rain';
}

/** `clockHours` counts from 6 AM today. The temperature peaks at 4 PM and bottoms out at 4 AM. */
function buildHour(season, cell, start, clockHours) {
  const getHalfDay = (index) => season.halfDays[index < 0 ? Math.abs(index % 2) : index];
  const halfDayIndex = Math.floor(clockHours / 12);
  const [, baseWindMph, precipPct, halfDayPrecipIn] = getHalfDay(halfDayIndex);

  const extremeIndex = Math.floor((clockHours - 10) / 12);
  const blend = (1 - Math.cos(Math.PI * ((clockHours - 10) / 12 - extremeIndex))) / 2;
  const baseTempF = getHalfDay(extremeIndex)[0] * (1 - blend) + getHalfDay(extremeIndex + 1)[0] * blend;
  const tempF = Math.round(baseTempF + 3 * getSampleNoise(cell));
  const windMph = Math.round(baseWindMph + 1.5 * getSampleNoise(cell, start));
  const weather = getWeatherName(tempF);
  return {
    start,
    halfDayIndex,
    tempF,
    windMph,
    gustMph: Math.round(windMph * 1.8),
    windDirectionDeg: season.windDirectionDeg,
    humidityPct: season.humidityPct,
    skyCoverPct: Math.min(100, 10 + 5 * precipPct),
    precipPct,
    precipIn: halfDayPrecipIn / 12,
    snowIn: weather === 'snow' ? (halfDayPrecipIn / 12) * SNOW_TO_WATER_RATIO : 0,
    conditions: [
      precipPct < 20
        ? { coverage: null, weather: null }
        : { coverage: precipPct >= 55 ? 'likely' : 'chance', weather },
    ],
  };
}

function buildWeek(cell, now) {
  const startTime = (Math.floor(now / HOUR_MS) - PAST_HOUR_COUNT) * HOUR_MS;
  const starts = listHourTimestamps(startTime, HOUR_COUNT, 'America/Denver');
  const today = getLocalDate(starts[PAST_HOUR_COUNT]);
  const season = getSampleSeason(Number(today.slice(5, 7)));
  const hours = starts.map((start) =>
    buildHour(
      season,
      cell,
      start,
      countDaysBetween(today, getLocalDate(start)) * 24 + getLocalHour(start) - 6,
    ),
  );
  return { season, hours, updateTime: startTime + HOUR_MS };
}

function describePeriod({ conditions: [{ coverage, weather }], skyCoverPct }, isDaytime) {
  if (weather) {
    const name = weather[0].toUpperCase() + weather.slice(1);
    return coverage === 'likely' ? `${name} Likely` : `Chance ${name}`;
  }
  if (skyCoverPct > 50) return 'Mostly Cloudy';
  if (skyCoverPct > 25) return isDaytime ? 'Mostly Sunny' : 'Partly Cloudy';
  return isDaytime ? 'Sunny' : 'Mostly Clear';
}

function namePeriod(start, isDaytime, isToday) {
  if (getLocalHour(start) < 6) return 'Overnight';
  if (isToday) return isDaytime ? 'Today' : 'Tonight';
  return formatDateAs(getLocalDate(start), 'EEEE') + (isDaytime ? '' : ' Night');
}

function buildPeriod(hours, endTime) {
  const [firstHour] = hours;
  const isDaytime = firstHour.halfDayIndex % 2 === 0;
  const temperature = (isDaytime ? max : min)(hours, (hour) => hour.tempF);
  const shortForecast = describePeriod(hours[Math.floor(hours.length / 2)], isDaytime);
  const snowIn = Math.round(sum(hours, (hour) => hour.snowIn));
  const sentences = [
    `${shortForecast[0]}${shortForecast.slice(1).toLowerCase()}, with a ${isDaytime ? 'high near' : 'low around'} ${temperature}.`,
    `${COMPASS_WORDS[firstHour.windDirectionDeg]} wind around ${firstHour.windMph} mph, with gusts as high as ${max(hours, (hour) => hour.gustMph)} mph.`,
    firstHour.precipPct >= 20 && `Chance of precipitation is ${firstHour.precipPct}%.`,
    snowIn >= 2 && `New snow accumulation of around ${snowIn} inches.`,
  ];
  return {
    name: namePeriod(firstHour.start, isDaytime, firstHour.halfDayIndex <= 1),
    startTime: firstHour.start,
    endTime,
    isDaytime,
    temperature,
    shortForecast,
    detailedForecast: sentences.filter(Boolean).join(' '),
  };
}

export function buildSampleGrid(cell, now) {
  const { hours, updateTime } = buildWeek(cell, now);
  const layers = HOURLY_FIELDS.map((field) => [field, hours.map((hour) => [1, hour[field]])]);
  return buildGridResponse({ start: hours[0].start, updateTime, ...Object.fromEntries(layers) });
}

export function buildSampleForecast(cell, now) {
  const { hours, updateTime } = buildWeek(cell, now);
  const halfDays = [...group(hours.slice(PAST_HOUR_COUNT), (hour) => hour.halfDayIndex).values()];
  const periods = pairs(halfDays, (halfDay, nextHalfDay) => buildPeriod(halfDay, nextHalfDay[0].start));
  return buildForecastResponse({ updateTime, periods });
}

export function buildSampleAlerts(now) {
  const { season, hours } = buildWeek('alerts', now);
  const { start: ends } = hours.slice(ALERT_HOUR_COUNT).find((hour) => getLocalHour(hour.start) % 12 === 6);
  return buildAlertsResponse(
    season.alert ? [{ ...season.alert, onset: hours[0].start, expires: ends, ends }] : [],
  );
}
