import { ParseError } from '../../../src/services/sourceErrors';
import { parseAlerts } from '../../../src/services/weather/parseAlerts';
import { parseNamedPeriods } from '../../../src/services/weather/parseNamedPeriods';
import { parsePoint } from '../../../src/services/weather/parsePoint';
import { buildAlertsResponse, buildForecastResponse, buildPointResponse } from '../../fixtures/nwsResponses';

const parseAlertFields = (...alerts) => parseAlerts(buildAlertsResponse(alerts));

test('a point gives its URLs, time zone, town and county', () => {
  expect(parsePoint(buildPointResponse())).toEqual({
    gridUrl: 'https://api.weather.gov/gridpoints/BYZ/103,92',
    forecastUrl: 'https://api.weather.gov/gridpoints/BYZ/103,92/forecast',
    timeZone: 'America/Denver',
    nearestTown: 'Billings, MT',
    county: '30111',
  });
});

test.each([
  'https://api.weather.gov.example/grid',
  'https://api.weather.gov@grid.example/',
  'http://api.weather.gov/grid',
])('a point that links to %s is refused', (forecastGridData) => {
  expect(() => parsePoint(buildPointResponse({ forecastGridData }))).toThrow(ParseError);
});

test('a named period in °C is stored in °F, with the units of its text', () => {
  const { periods } = parseNamedPeriods(
    buildForecastResponse({ periods: [{ temperature: -10, temperatureUnit: 'C' }] }),
  );
  expect(periods[0]).toMatchObject({ tempF: 14, textUnits: 'C' });
});

test('an alert ends at `ends`', () => {
  expect(parseAlertFields({})[0].end).toBe('2026-10-23T06:00:00-06:00');
});

test('an alert without `ends` ends at `expires`', () => {
  expect(parseAlertFields({ ends: null })[0].end).toBe('2026-10-22T15:00:00-06:00');
});

test('alerts are ordered by severity', () => {
  const alerts = parseAlertFields({ severity: 'Unknown' }, { severity: 'Moderate' }, { severity: 'Extreme' });
  expect(alerts.map((alert) => alert.severity)).toEqual(['Extreme', 'Moderate', 'Unknown']);
});

test('test messages and cancellations are not alerts', () => {
  expect(parseAlertFields({ status: 'Test' }, { messageType: 'Cancel' })).toEqual([]);
});

test('alert text is unwrapped into labelled paragraphs', () => {
  const [alert] = parseAlertFields({
    description: 'A storm is\ncoming.\n\n* WHAT...Heavy\nsnow.\n\n* WIND: West.',
  });
  expect(alert.description).toEqual([
    { heading: null, text: 'A storm is coming.' },
    { heading: 'WHAT', text: 'Heavy snow.' },
    { heading: 'WIND', text: 'West.' },
  ]);
});

describe.each([parsePoint, parseNamedPeriods, parseAlerts])('%p', (parseResponse) => {
  test.each([null, 'text', { title: 'Unexpected Problem', status: 500 }])('refuses %j', (response) => {
    expect(() => parseResponse(response)).toThrow(ParseError);
  });
});
