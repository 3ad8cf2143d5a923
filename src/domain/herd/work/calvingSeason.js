// A season is a calendar year, as a four-digit string.
import { descending, greatest, sum } from 'd3-array';
import { countDaysBetween } from '../../../utils/dates';
import { groupCalvingsByDam } from '../calvingHistory';
import { isPossibleDam } from './fastCalving';

const FIRST_CALVING_AGE_YEARS = 2;
const WEANING_AGE_DAYS = 205;

const getYear = (date) => date.slice(0, 4);

/** Returns the year of `today` and every year with a calving, newest first. */
export function listSeasonYears(herd, today) {
  const years = new Set([getYear(today)]);
  groupCalvingsByDam(herd).forEach((calvings) => calvings.forEach(({ date }) => years.add(getYear(date))));
  return [...years].sort(descending);
}

/** True for an active female that turns two or more in `year`, or whose age is unknown. */
function isExpectedToCalve(animal, year) {
  const isOldEnough = !animal.birthDate || year - getYear(animal.birthDate) >= FIRST_CALVING_AGE_YEARS;
  return isPossibleDam(animal) && isOldEnough;
}

/** Returns the date on which the calf of `calving` was born dead or died before weaning age, or null. */
function getLossDate(herd, calving) {
  if (calving.isBornDead) return calving.date;
  const calf = herd.get(calving.calfId);
  const deathDate = calf?.status === 'dead' ? calf.statusDate : null;
  return deathDate && countDaysBetween(calving.date, deathDate) < WEANING_AGE_DAYS ? deathDate : null;
}

/**
 * Sorts the `entries` of `createAnimalEntries` into the lists of one season. Entries in `calved` (newest
 * first) and `losses` gain those `calvings`, each with a `lossDate`. Entries in `waiting` gain `lastCalving`.
 */
export function summarizeSeason(herd, entries, year) {
  const calvingsByDam = groupCalvingsByDam(herd);
  const calved = [];
  const waiting = [];
  for (const entry of entries) {
    const allCalvings = calvingsByDam.get(entry.animal.id) ?? [];
    const calvings = allCalvings
      .filter(({ date }) => getYear(date) === year)
      .map((calving) => ({ ...calving, lossDate: getLossDate(herd, calving) }));
    if (calvings.length > 0) calved.push({ ...entry, calvings });
    else if (isExpectedToCalve(entry.animal, year)) {
      waiting.push({ ...entry, lastCalving: greatest(allCalvings, ({ date }) => date) });
    }
  }
  calved.sort((first, second) => descending(first.calvings.at(-1).date, second.calvings.at(-1).date));

  const losses = calved
    .map((entry) => ({ ...entry, calvings: entry.calvings.filter(({ lossDate }) => lossDate) }))
    .filter(({ calvings }) => calvings.length > 0);
  const countCalvings = (dams) => sum(dams, ({ calvings }) => calvings.length);
  const lossCount = countCalvings(losses);
  return { calved, waiting, losses, lossCount, liveCalfCount: countCalvings(calved) - lossCount };
}
