import { formatAlertTiming } from '../../../src/domain/weather/alerts';
import { formatAmountWithUnit } from '../../../src/domain/weather/precipitation';
import { getSkyStyle, isSunUp } from '../../../src/domain/weather/sky';
import { convertForecastText, formatTemperature } from '../../../src/domain/weather/temperature';
import { formatWind } from '../../../src/domain/weather/wind';

test.each([
  ['Sunny, with a high near 68.', 'Sunny, with a high near 20°C.'],
  [
    'Low around -4, with temperatures rising to around 14 overnight.',
    'Low around −20°C, with temperatures rising to around −10°C overnight.',
  ],
  ['Wind chill values as low as -22.', 'Wind chill values as low as −30°C.'],
  ['Heat index values as high as 104.', 'Heat index values as high as 40°C.'],
  ['Wind chill values between -4 and 5.', 'Wind chill values between −20°C and −15°C.'],
])('converts "%s" to °C', (text, expected) => {
  expect(convertForecastText(text, 'F', 'C')).toBe(expected);
});

test.each([
  'West wind 10 to 15 mph, with gusts as high as 35 mph.',
  'Gusts as high as 40 to 50 mph.',
  'Low clouds before 10am. Chance of precipitation is 70%.',
  'New snow accumulation of 2 to 4 inches possible.',
])('leaves "%s" unchanged', (text) => {
  expect(convertForecastText(text, 'F', 'C')).toBe(text);
});

test.each([
  [-2, 'F', '−2°'],
  [31.5, 'C', '0°'],
  [null, 'C', '–'],
])('formats %s°F in °%s as %s', (tempF, units, expected) => {
  expect(formatTemperature(tempF, units)).toBe(expected);
});

test.each([
  [17.2, 310, 'NW 17 mph'],
  [5, 350, 'N 5 mph'],
  [5, null, '5 mph'],
  [0, 0, 'Calm'],
  [null, 90, '–'],
])('formats %s mph from %s° as %s', (windMph, windDirectionDeg, expected) => {
  expect(formatWind({ windMph, windDirectionDeg })).toBe(expected);
});

test.each([
  [0.384, true, '0.38 in'],
  [0.384, false, '0.38+ in'],
  [0.002, true, 'Trace'],
  [0, true, '0 in'],
  [null, false, '–'],
])('formats %s inches (complete: %s) as %s', (precipIn, isComplete, expected) => {
  expect(formatAmountWithUnit(precipIn, isComplete)).toBe(expected);
});

test.each([
  ['2026-10-22T12:00:00-06:00', 'from Thu 6 PM until Fri 12:15 AM'],
  ['2026-10-22T18:00:00-06:00', 'until Fri 12:15 AM'],
  ['2026-10-23T00:15:00-06:00', 'ended Fri 12:15 AM'],
])('at %s an alert reads "%s"', (now, expected) => {
  const alert = { start: '2026-10-22T18:00:00-06:00', end: '2026-10-23T00:15:00-06:00' };
  expect(formatAlertTiming(alert, Date.parse(now))).toBe(expected);
});

test.each([
  ['Mostly Sunny then Chance Light Snow', true, 'snow'],
  ['Chance Showers And Thunderstorms', true, 'thunderstorm'],
  ['Partly Sunny', true, 'partly-sunny'],
  ['Mostly Clear', false, 'moon'],
  ['', true, 'thermometer'],
])('"%s" (daytime: %s) has the icon %s', (text, isDaytime, expected) => {
  expect(getSkyStyle(text, isDaytime).icon).toBe(expected);
});

test.each([
  ['2027-07-01T20:00:00-06:00', true],
  ['2027-01-01T17:30:00-07:00', false],
])('the sun over Billings at %s is up: %s', (time, expected) => {
  expect(isSunUp({ lat: 45.78, lon: -108.5 }, Date.parse(time))).toBe(expected);
});
