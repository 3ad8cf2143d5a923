import {
  buildPrecipitationOutlook,
  isForecastOutdated,
  listUpcomingHours,
} from '../../../src/domain/weather/hourlyForecast';
import { listHourTimestamps } from '../../../src/domain/weather/timestamps';
import { ParseError } from '../../../src/services/sourceErrors';
import { parseGrid } from '../../../src/services/weather/parseGrid';
import { buildGridResponse } from '../../fixtures/nwsResponses';

const START = '2026-10-22T09:00:00-06:00';

function parseLayers({ start = START, timeZone = 'America/Denver', ...layers }) {
  return parseGrid(buildGridResponse({ start, tempF: [[168, 40]], ...layers }), timeZone);
}

function getHours({ start = START, now = start, ...options }) {
  return listUpcomingHours(parseLayers({ start, ...options }), Date.parse(now));
}

const getDays = (options) => buildPrecipitationOutlook(getHours(options));

afterEach(() => jest.restoreAllMocks());

describe('hourly periods', () => {
  test('take each value from the interval of its own layer', () => {
    const hours = getHours({
      tempF: [
        [2, 30],
        [4, 35],
      ],
      windMph: [
        [1, 5],
        [26, 20],
      ],
      now: '2026-10-22T10:59:00-06:00',
    });
    expect(hours[0]).toMatchObject({ start: '2026-10-22T10:00:00-06:00', tempF: 30, windMph: 20 });
  });

  test('keep a null value and a missing layer as null', () => {
    expect(getHours({ windMph: [[6, null]] })[0]).toMatchObject({ windMph: null, gustMph: null });
  });

  test('name the weather when there is some', () => {
    const conditions = [
      [
        6,
        [
          { coverage: 'likely', weather: 'snow' },
          { coverage: 'patchy', weather: 'blowing_snow' },
        ],
      ],
    ];
    expect(getHours({ conditions, skyCoverPct: [[6, 100]] })[0].text).toBe(
      'Snow likely, patchy blowing snow',
    );
  });

  test('name the sky cover otherwise', () => {
    const conditions = [[6, [{ coverage: null, weather: null }]]];
    expect(getHours({ conditions, skyCoverPct: [[6, 70]] })[0].text).toBe('Mostly cloudy');
  });

  test('run out after the last hour', () => {
    expect(getHours({ tempF: [[3, 40]], now: '2026-10-22T12:00:00-06:00' })).toEqual([]);
  });

  test('are limited to ten days', () => {
    expect(parseLayers({ tempF: [[1_000_000, 40]] }).periods).toHaveLength(240);
  });

  test('are outdated a day after NWS issued them', () => {
    expect(isForecastOutdated(parseLayers({}), Date.parse('2026-10-23T09:00:00-06:00'))).toBe(false);
    expect(isForecastOutdated(parseLayers({}), Date.parse('2026-10-23T09:01:00-06:00'))).toBe(true);
  });

  test.each([
    ['an unknown unit', (grid) => (grid.temperature.uom = 'wmoUnit:degF')],
    ['a text value', (grid) => (grid.temperature.values[0].value = '4')],
    ['an unreadable interval', (grid) => (grid.temperature.values[0].validTime = 'today')],
    ['no update time', (grid) => delete grid.updateTime],
    ['no values', (grid) => (grid.temperature.values = [])],
  ])('are refused for a grid with %s', (_description, corruptGrid) => {
    const response = buildGridResponse({ start: START, tempF: [[6, 40]] });
    corruptGrid(response.properties);
    expect(() => parseGrid(response, 'America/Denver')).toThrow(ParseError);
  });
});

describe('the five-day outlook', () => {
  const ACROSS_MIDNIGHT = [
    [13, 0],
    [6, 0.6],
    [149, 0],
  ];

  test('splits an interval that crosses midnight by its hours', () => {
    const [today, tomorrow] = getDays({ precipIn: ACROSS_MIDNIGHT });
    expect(today.precipIn).toBeCloseTo(0.2);
    expect(tomorrow.precipIn).toBeCloseTo(0.4);
  });

  test('uses midnight at the location, not on the phone', () => {
    const [today, tomorrow] = getDays({ precipIn: ACROSS_MIDNIGHT, timeZone: 'America/Chicago' });
    expect(today.precipIn).toBeCloseTo(0.1);
    expect(tomorrow.precipIn).toBeCloseTo(0.5);
  });

  test.each([
    ['2026-11-01', '2026-10-31T12:00:00-06:00', 25],
    ['2027-03-14', '2027-03-13T12:00:00-07:00', 23],
  ])('counts the hours of the clock-change day %s', (date, start, hourCount) => {
    const [, changeDay, nextDay] = getDays({ start, precipIn: [[100, 100]] });
    expect([changeDay.date, changeDay.precipIn, nextDay.precipIn]).toEqual([date, hourCount, 24]);
  });

  test('counts today from the current hour', () => {
    const [today] = getDays({
      precipPct: [
        [3, 90],
        [24, 20],
      ],
      precipIn: [[6, 0.6]],
      now: '2026-10-22T13:20:00-06:00',
    });
    expect(today).toMatchObject({ precipPct: 20, precipIn: 0.2 });
  });

  test('takes the maximum chance of a day', () => {
    expect(
      getDays({
        precipPct: [
          [3, 10],
          [3, 70],
          [24, 20],
        ],
      })[0].precipPct,
    ).toBe(70);
  });

  test('leaves a day without coverage unknown', () => {
    expect(getDays({ precipPct: [[15, 0]], precipIn: [[15, 0]] })[1]).toMatchObject({
      precipPct: null,
      precipIn: null,
      snowIn: null,
    });
  });

  test('marks the amount of a partly covered day as incomplete', () => {
    const days = getDays({ precipIn: [[21, 0]] });
    expect(days.slice(0, 2).map((day) => day.isAmountComplete)).toEqual([true, false]);
  });
});

describe('local timestamps', () => {
  test('repeat 1 AM when the clock goes back', () => {
    expect(listHourTimestamps(Date.parse('2026-11-01T06:00:00Z'), 4, 'America/Denver')).toEqual([
      '2026-11-01T00:00:00-06:00',
      '2026-11-01T01:00:00-06:00',
      '2026-11-01T01:00:00-07:00',
      '2026-11-01T02:00:00-07:00',
    ]);
  });

  test('are the same on a phone that formats a 24-hour clock', () => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h23' }));
    expect(listHourTimestamps(Date.parse('2026-10-23T05:00:00Z'), 2, 'America/Denver')).toEqual([
      '2026-10-22T23:00:00-06:00',
      '2026-10-23T00:00:00-06:00',
    ]);
  });
});
