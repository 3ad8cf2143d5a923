// A "withdrawal" is `{ meatClearDate, milkClearDate }`, where a kind that does not apply is null.
import { addDaysToDate } from '../../utils/dates';

/** Returns the clear dates of a treatment. A blank number of days gives null, never the treatment date. */
export function calculateClearDates({ date, meatWithdrawalDays, milkWithdrawalDays }) {
  const addDays = (dayCount) => (Number.isInteger(dayCount) ? addDaysToDate(date, dayCount) : null);
  return { meatClearDate: addDays(meatWithdrawalDays), milkClearDate: addDays(milkWithdrawalDays) };
}

/** Returns the latest clear date of each kind. A zero-day withdrawal restricts nothing, so it is left out. */
export function getLatestClearDates(treatments) {
  let meatClearDate = null;
  let milkClearDate = null;
  for (const treatment of treatments) {
    if (treatment.meatWithdrawalDays > 0 && treatment.meatClearDate > (meatClearDate ?? '')) {
      meatClearDate = treatment.meatClearDate;
    }
    if (treatment.milkWithdrawalDays > 0 && treatment.milkClearDate > (milkClearDate ?? '')) {
      milkClearDate = treatment.milkClearDate;
    }
  }
  return { meatClearDate, milkClearDate };
}

function selectClearDates({ meatClearDate, milkClearDate }, isPending) {
  const selectDate = (clearDate) => (clearDate !== null && isPending(clearDate) ? clearDate : null);
  const withdrawal = { meatClearDate: selectDate(meatClearDate), milkClearDate: selectDate(milkClearDate) };
  return withdrawal.meatClearDate || withdrawal.milkClearDate ? withdrawal : null;
}

/** Returns the withdrawal that the badge shows, or null: `today` is before one of the `latestClearDates`. */
export function getCurrentWithdrawal(latestClearDates, today) {
  return selectClearDates(latestClearDates, (clearDate) => today < clearDate);
}

/**
 * Returns the withdrawal that a sale on `saleDate` would break, or null. It includes the clear date itself,
 * because withdrawal runs from the hour of the dose.
 */
export function getSaleWithdrawal({ treatments }, saleDate) {
  return selectClearDates(getLatestClearDates(treatments), (clearDate) => saleDate <= clearDate);
}

/** Returns the later of the two clear dates of `withdrawal`. */
export function getLastClearDate({ meatClearDate, milkClearDate }) {
  return (meatClearDate ?? '') > (milkClearDate ?? '') ? meatClearDate : milkClearDate;
}

/** "Meat withdrawal" or "Milk withdrawal". Meat is named when both apply, since it decides a sale. */
export function getWithdrawalLabel({ meatClearDate }) {
  return meatClearDate ? 'Meat withdrawal' : 'Milk withdrawal';
}

/** Returns the clear date of the kind that `getWithdrawalLabel` names. */
export function getLabelledClearDate({ meatClearDate, milkClearDate }) {
  return meatClearDate ?? milkClearDate;
}
