import { createAnimalEntries } from '../../../src/domain/herd/animalSearch';
import { isExpectedInChute } from '../../../src/domain/herd/work/chuteSession';
import { lookUpTag } from '../../../src/domain/herd/work/tagLookup';
import { buildAnimal, TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf } from '../../fixtures/herdWorkFixtures';

const COWS = ['412', '77', '041', 'B41', '500'].map((tag) => buildAnimal({ tag }));
const CALVES = ['412-26', '77-26', '77-26B'].map((tag) => buildCalf(tag));
const ENTRIES = createAnimalEntries([...COWS, ...CALVES], TEST_TODAY);

function lookUp(text, { isCalvesOnly = false } = {}) {
  const isExpected = (entry) => isExpectedInChute({ isCalvesOnly }, entry);
  const { match, suggestions, isUnknown } = lookUpTag(ENTRIES, text, isExpected);
  return {
    tag: match?.animal.tag ?? null,
    suggestions: suggestions.map(({ animal }) => animal.tag),
    isUnknown,
  };
}

test('an exact tag matches, and her calf is suggested', () => {
  expect(lookUp('412')).toMatchObject({ tag: '412', suggestions: ['412-26'] });
});

test('case and surrounding spaces are ignored', () => {
  expect(lookUp(' b41 ').tag).toBe('B41');
});

test('a tag can be typed without its separator', () => {
  expect(lookUp('41226').tag).toBe('412-26');
});

test('a number suggests tags with a letter or a leading zero, and never matches them', () => {
  expect(lookUp('41')).toEqual({ tag: null, suggestions: ['041', 'B41', '412', '412-26'], isUnknown: true });
});

test('blank text is not an unknown tag', () => {
  expect(lookUp(' ')).toEqual({ tag: null, suggestions: [], isUnknown: false });
});

describe('when working calves', () => {
  const options = { isCalvesOnly: true };

  test('a cow’s number finds her calf', () => {
    expect(lookUp('412', options)).toMatchObject({ tag: '412-26', suggestions: ['412'] });
  });

  test('twins are offered, and neither is assumed', () => {
    expect(lookUp('77', options)).toMatchObject({ tag: null, suggestions: ['77-26', '77-26B', '77'] });
  });

  test('a number that fits two calves in different forms matches neither', () => {
    const entries = createAnimalEntries([buildCalf('4-26'), buildCalf('426-26')], TEST_TODAY);
    expect(lookUpTag(entries, '426')).toMatchObject({ match: null, suggestions: { length: 2 } });
  });

  test('a cow’s number does not match another cow’s calf with the same digits', () => {
    const entries = createAnimalEntries([buildCalf('4-26'), buildAnimal({ tag: '426' })], TEST_TODAY);
    expect(lookUpTag(entries, '426', ({ isCalf }) => isCalf).match).toBeNull();
  });

  test('a cow without a calf is only suggested', () => {
    expect(lookUp('500', options)).toEqual({ tag: null, suggestions: ['500'], isUnknown: false });
  });
});
