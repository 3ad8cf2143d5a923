import { COUNTY_OPTIONS, findCountyAt, getCounty } from '../../../src/domain/range/counties';

describe('findCountyAt', () => {
  test.each([
    ['Livingston', 45.6624, -110.561, 'Park'],
    ['Billings', 45.7833, -108.5007, 'Yellowstone'],
    ['Miles City', 46.4083, -105.8406, 'Custer'],
    ['Dillon', 45.2163, -112.6375, 'Beaverhead'],
    ['Plentywood', 48.7748, -104.5625, 'Sheridan'],
  ])('finds the county of %s', (_town, lat, lon, expectedName) => {
    expect(findCountyAt({ lat, lon }).name).toBe(expectedName);
  });

  test('returns null outside Montana', () => {
    expect(findCountyAt({ lat: 44.7972, lon: -106.9562 })).toBeNull();
  });

  test('returns null without coordinates', () => {
    expect(findCountyAt({ lat: null, lon: null })).toBeNull();
  });
});

test('getCounty returns null before a county is chosen', () => {
  expect(getCounty('')).toBeNull();
});

test('each of the 56 counties is an option', () => {
  expect(new Set(COUNTY_OPTIONS.map((option) => option.value)).size).toBe(56);
});
