import { descending } from 'd3-array';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { describeDose } from './animalText';
import { CALF_SEX_LABELS, EASE_LABELS, isActive } from './records';
import {
  getLabelledClearDate,
  getLastClearDate,
  getLatestClearDates,
  getWithdrawalLabel,
} from './withdrawal';

function toTreatmentEvent(treatment, today) {
  const clearDate = getLastClearDate(getLatestClearDates([treatment]));
  return {
    kind: 'treatment',
    id: treatment.id,
    date: treatment.date,
    title: treatment.product,
    details: joinDetails([
      describeDose(treatment),
      treatment.reason,
      clearDate ? `clear ${formatDate(clearDate, today)}` : 'no withdrawal',
    ]),
    isWarning: clearDate !== null && today <= clearDate,
  };
}

function toCalvingEvent({ id, date, calfSex, calfTag, isBornDead, birthWeightLb, ease, sire }) {
  return {
    kind: 'calving',
    id,
    date,
    title: `${CALF_SEX_LABELS[calfSex]} calf ${calfTag}`.trim(),
    details: joinDetails([
      isBornDead && 'Born dead',
      birthWeightLb && `${birthWeightLb} lb`,
      `ease ${ease}, ${EASE_LABELS[ease].toLowerCase()}`,
      sire && `sire ${sire}`,
    ]),
    isWarning: isBornDead,
  };
}

function toOverrideEvent(override, index, today) {
  const clearDate = formatDate(getLabelledClearDate(override), today);
  return {
    kind: 'override',
    id: String(index),
    date: override.saleDate,
    title: 'Sale confirmed in withdrawal',
    details: `${getWithdrawalLabel(override)} through ${clearDate}`,
    isWarning: true,
  };
}

function toStatusEvent({ status, statusDate }) {
  return { kind: 'status', id: status, date: statusDate, title: status === 'sold' ? 'Sold' : 'Died' };
}

/** Returns `{ kind, id, date, title, details, isWarning }` for each event of `animal`, newest first. */
export function buildTimeline(animal, today) {
  return [
    ...animal.calvings.map(toCalvingEvent),
    ...animal.treatments.map((treatment) => toTreatmentEvent(treatment, today)),
    ...animal.withdrawalOverrides.map((override, index) => toOverrideEvent(override, index, today)),
    ...(!isActive(animal) && animal.statusDate ? [toStatusEvent(animal)] : []),
  ]
    .reverse()
    .sort((first, second) => descending(first.date, second.date));
}
