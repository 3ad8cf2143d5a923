import {
  calculateClearDates,
  getCurrentWithdrawal,
  getLatestClearDates,
  getSaleWithdrawal,
  getWithdrawalLabel,
} from '../../../src/domain/herd/withdrawal';
import { buildAnimal } from '../../fixtures/herdFixtures';

const ANIMAL = buildAnimal({ treatments: [{ date: '2026-10-20', meatWithdrawalDays: 28 }] });
const getBadge = ({ treatments }, today) => getCurrentWithdrawal(getLatestClearDates(treatments), today);

test('a clear date counts calendar days across the clock change, and blank days give none', () => {
  expect(
    calculateClearDates({ date: '2026-10-20', meatWithdrawalDays: 28, milkWithdrawalDays: null }),
  ).toEqual({
    meatClearDate: '2026-11-17',
    milkClearDate: null,
  });
});

test('the badge ends on the clear date', () => {
  expect(getBadge(ANIMAL, '2026-11-16')).not.toBeNull();
  expect(getBadge(ANIMAL, '2026-11-17')).toBeNull();
});

test('the sale warning ends the day after the clear date', () => {
  expect(getSaleWithdrawal(ANIMAL, '2026-11-17')).not.toBeNull();
  expect(getSaleWithdrawal(ANIMAL, '2026-11-18')).toBeNull();
});

test('an earlier treatment with a longer withdrawal decides', () => {
  const animal = buildAnimal({
    treatments: [{ date: '2026-10-01', meatWithdrawalDays: 60 }, { meatWithdrawalDays: 4 }],
  });
  expect(getBadge(animal, '2026-11-01').meatClearDate).toBe('2026-11-30');
});

test('a zero-day product does not warn on the day of the dose', () => {
  const animal = buildAnimal({
    treatments: [{ date: '2026-10-20', meatWithdrawalDays: 0, milkWithdrawalDays: 0 }],
  });
  expect(getSaleWithdrawal(animal, '2026-10-20')).toBeNull();
});

test('the badge names milk once meat has cleared', () => {
  const animal = buildAnimal({
    treatments: [{ date: '2026-10-20', meatWithdrawalDays: 2, milkWithdrawalDays: 9 }],
  });
  expect(getWithdrawalLabel(getBadge(animal, '2026-10-21'))).toBe('Meat withdrawal');
  expect(getWithdrawalLabel(getBadge(animal, '2026-10-22'))).toBe('Milk withdrawal');
});
