import { assessCalfColdRisk } from '../../../src/domain/weather/calfColdRisk';
import { listHourTimestamps } from '../../../src/domain/weather/timestamps';

const STARTS = listHourTimestamps(Date.parse('2027-03-02T12:00:00-07:00'), 48, 'America/Denver');

/** Returns 48 mild, calm and dry hours, with `changes` applied to `hourCount` of them from `firstIndex`. */
function buildHours(changes, { firstIndex = 3, hourCount = 6 } = {}) {
  return STARTS.map((start, index) => ({
    start,
    tempF: 45,
    windMph: 0,
    gustMph: 0,
    precipIn: 0,
    ...(index >= firstIndex && index < firstIndex + hourCount && changes),
  }));
}

const getLevel = (...hourOptions) => assessCalfColdRisk(buildHours(...hourOptions))?.level ?? null;

test.each([
  [32, null],
  [31, 'Mild'],
  [0, 'Mild'],
  [-1, 'Moderate'],
  [-8, 'Moderate'],
  [-9, 'Severe'],
  [-17, 'Severe'],
  [-18, 'Extreme'],
])('dry cold of %d°F is %s', (tempF, expected) => {
  expect(getLevel({ tempF })).toBe(expected);
});

test.each([
  [0.01, 'Mild'],
  [0.02, 'Moderate'],
  [0.05, 'Severe'],
  [0.1, 'Extreme'],
])('%d in over six freezing hours is %s', (totalIn, expected) => {
  expect(getLevel({ tempF: 28, precipIn: totalIn / 6 })).toBe(expected);
});

test('precipitation counts over six hours, not over the whole storm', () => {
  expect(getLevel({ tempF: 28, precipIn: 0.005 }, { hourCount: 24 })).toBe('Moderate');
});

test('rain above freezing is no risk', () => {
  expect(getLevel({ tempF: 40, precipIn: 0.1 })).toBeNull();
});

test('the sustained wind counts', () => {
  expect(getLevel({ tempF: 0, windMph: 15 })).toBe('Extreme');
});

test('gusts do not count', () => {
  expect(getLevel({ tempF: 5, windMph: 2, gustMph: 40 })).toBe('Mild');
});

test('cold must last two hours', () => {
  expect(getLevel({ tempF: -20 }, { hourCount: 1 })).toBeNull();
  expect(getLevel({ tempF: -20 }, { hourCount: 2 })).toBe('Extreme');
});

test('cold after 36 hours is ignored', () => {
  expect(getLevel({ tempF: -20 }, { firstIndex: 36 })).toBeNull();
});

test('a missing temperature is not 0°F', () => {
  expect(getLevel({ tempF: null })).toBeNull();
});

test('the risk names the hour at which its level begins', () => {
  expect(assessCalfColdRisk(buildHours({ tempF: -10 })).start).toBe('2027-03-02T15:00:00-07:00');
});
