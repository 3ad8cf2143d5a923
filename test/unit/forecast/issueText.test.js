import { getSummaryExcerpt } from '../../../src/domain/forecast/forecastIssue';
import { countFractionDigits } from '../../../src/domain/forecast/fractionDigits';

test('an excerpt is the first paragraph', () => {
  expect(getSummaryExcerpt('Prices hold.\n\nCorn falls.', 70)).toBe('Prices hold.');
});

test('a long excerpt ends at a word', () => {
  expect(getSummaryExcerpt('Prices hold firm, while corn falls.', 20)).toBe('Prices hold firm…');
});

test.each([
  [[11250, 9800], 0],
  [[562, 557.2], 1],
  [[0.0025], 4],
])('%j needs %i fraction digits', (values, expectedCount) => {
  expect(countFractionDigits(values)).toBe(expectedCount);
});
