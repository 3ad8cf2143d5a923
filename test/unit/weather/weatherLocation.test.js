import { chooseCurrentLocation, getRanchLocation } from '../../../src/domain/weather/weatherLocation';

const STORED_LOCATION = { locationKey: 'current', lat: 45.78, lon: -108.5 };
const DISTANT_COORDINATES = { lat: 46.4083, lon: -105.8406 };

function chooseLocation(coordinates, isOnline = true) {
  return chooseCurrentLocation({ coordinates, storedLocation: STORED_LOCATION, isOnline });
}

test('the ranch has no location until both coordinates are set', () => {
  expect(getRanchLocation({ ranchLat: 45.78, ranchLon: null })).toBeNull();
});

test('GPS drift keeps the stored location', () => {
  expect(chooseLocation({ lat: 45.789, lon: -108.508 })).toEqual({
    location: STORED_LOCATION,
    isCurrent: true,
  });
});

test('a moved phone gets a new location, rounded to two decimals', () => {
  expect(chooseLocation(DISTANT_COORDINATES)).toEqual({
    location: { locationKey: 'current', lat: 46.41, lon: -105.84 },
    isCurrent: true,
  });
});

test('a phone moved offline has the stored location, marked as not current', () => {
  expect(chooseLocation(DISTANT_COORDINATES, false)).toEqual({ location: STORED_LOCATION, isCurrent: false });
});

test('a phone without a fix has the stored location, marked as not current', () => {
  expect(chooseLocation(null)).toEqual({ location: STORED_LOCATION, isCurrent: false });
});
