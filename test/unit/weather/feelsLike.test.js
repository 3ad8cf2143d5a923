import { calculateFeelsLike, calculateHeatIndex } from '../../../src/domain/weather/feelsLike';
import { calculateWindChill, isGustUsed } from '../../../src/domain/windChill';

describe('wind chill', () => {
  test.each([
    [40, 5, 36],
    [30, 10, 21],
    [0, 15, -19],
    [-10, 20, -35],
    [-20, 30, -53],
  ])('matches the NWS chart at %d°F and %d mph', (tempF, windMph, expected) => {
    expect(Math.round(calculateWindChill({ tempF, windMph, gustMph: null }))).toBe(expected);
  });

  test('applies at 50°F and not above', () => {
    expect(calculateWindChill({ tempF: 50, windMph: 10 })).toBeCloseTo(46.04);
    expect(calculateWindChill({ tempF: 50.1, windMph: 10 })).toBeNull();
  });

  test('applies at 3 mph and not below', () => {
    expect(calculateWindChill({ tempF: 30, windMph: 3 })).toBeCloseTo(27.05);
    expect(calculateWindChill({ tempF: 30, windMph: 2.9 })).toBeNull();
  });

  test('uses a gust that exceeds the wind by 10 mph', () => {
    expect(calculateWindChill({ tempF: -10, windMph: 10, gustMph: 20 })).toBe(
      calculateWindChill({ tempF: -10, windMph: 20 }),
    );
  });

  test('ignores a gust that exceeds the wind by less than 10 mph', () => {
    expect(calculateWindChill({ tempF: -10, windMph: 10, gustMph: 19.9 })).toBe(
      calculateWindChill({ tempF: -10, windMph: 10 }),
    );
  });

  test('finds the 10 mph gust boundary despite binary rounding', () => {
    expect(isGustUsed({ windMph: 6.4, gustMph: 16.4 })).toBe(true);
  });

  test('chooses the gust before it checks the 3 mph minimum', () => {
    expect(Math.round(calculateWindChill({ tempF: 0, windMph: 2, gustMph: 15 }))).toBe(-19);
  });

  test.each([
    { tempF: null, windMph: 15 },
    { tempF: 10, windMph: null, gustMph: 30 },
  ])('is null for %j', (hour) => {
    expect(calculateWindChill(hour)).toBeNull();
  });
});

describe('heat index', () => {
  test.each([
    [86, 45, 87],
    [96, 60, 116],
    [86, 88, 104],
    [95, 10, 89],
  ])('matches NWS at %d°F and %d percent humidity', (tempF, humidityPct, expected) => {
    expect(Math.round(calculateHeatIndex({ tempF, humidityPct }))).toBe(expected);
  });

  test('applies only above 80°F', () => {
    expect(calculateHeatIndex({ tempF: 80, humidityPct: 60 })).toBeNull();
    expect(calculateHeatIndex({ tempF: 80.1, humidityPct: 60 })).toBeGreaterThan(81);
  });
});

test.each([
  ['the wind chill in cold wind', { tempF: 0, windMph: 15, humidityPct: 60 }, -19],
  ['the heat index in heat', { tempF: 96, windMph: 15, humidityPct: 60 }, 116],
  ['the air temperature in mild weather', { tempF: 65, windMph: 15, humidityPct: 60 }, 65],
  ['the air temperature in calm cold', { tempF: 0, windMph: 0, humidityPct: 60 }, 0],
  ['the air temperature in heat of unknown humidity', { tempF: 96, windMph: 5, humidityPct: null }, 96],
])('feels-like is %s', (_description, hour, expected) => {
  expect(Math.round(calculateFeelsLike(hour))).toBe(expected);
});
