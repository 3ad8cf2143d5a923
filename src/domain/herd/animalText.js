import { differenceInMonths } from 'date-fns/differenceInMonths';
import { countDaysBetween, toTime } from '../../utils/dates';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { SEX_LABELS } from './records';

/** "12 days" under two months, "19 mo" under two years, then "8 yr". */
export function formatAge(birthDate, date) {
  const monthCount = differenceInMonths(toTime(date), toTime(birthDate));
  if (monthCount >= 24) return `${Math.floor(monthCount / 12)} yr`;
  if (monthCount >= 2) return `${monthCount} mo`;
  const dayCount = countDaysBetween(birthDate, date);
  return dayCount > 0 ? formatCount(dayCount, 'day') : 'newborn';
}

/** "Angus cow · 8 yr". The age of a sold or dead animal stops on that date. */
export function describeAnimal({ breed, sex, birthDate, statusDate }, today) {
  const kind = breed ? `${breed} ${sex}` : SEX_LABELS[sex];
  return joinDetails([kind, birthDate && formatAge(birthDate, statusDate ?? today)]);
}

/** "54 mL SC" */
export function describeDose({ dose, unit, route }) {
  return `${dose} ${unit} ${route}`;
}
