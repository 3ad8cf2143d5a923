import { sum } from 'd3-array';
import { addDaysToDate, toDateString, toTime } from '../../../utils/dates';

const REMINDER_DAY_COUNT = 30;

export const COUNT_LABELS = {
  animalCount: 'Animals',
  calvingCount: 'Calvings',
  treatmentCount: 'Treatments',
  photoCount: 'Photos',
};

export function countRecords(animals) {
  return {
    animalCount: animals.length,
    calvingCount: sum(animals, ({ calvings }) => calvings.length),
    treatmentCount: sum(animals, ({ treatments }) => treatments.length),
    photoCount: animals.filter(({ photoUri }) => photoUri).length,
  };
}

/** Returns the animals that were added or edited after `lastBackupAt`, an ISO timestamp or null. */
export function listAnimalsChangedSince(herd, lastBackupAt) {
  return [...herd.values()].filter(({ updatedAt }) => updatedAt > (lastBackupAt ?? ''));
}

/** Whether some change has gone 30 days without a backup. */
export function isBackupOverdue(herd, lastBackupAt, today) {
  const cutoffDate = addDaysToDate(today, 1 - REMINDER_DAY_COUNT);
  const cutoffTimestamp = new Date(toTime(cutoffDate)).toISOString();
  const backupDate = lastBackupAt && toDateString(Date.parse(lastBackupAt));
  const isOverdueEdit = (timestamp) => timestamp > (lastBackupAt ?? '') && timestamp < cutoffTimestamp;
  // An edit overwrites `updatedAt`, so an animal's earlier changes show only in the dates of its events.
  const isOverdueEvent = ({ date }) => date > backupDate && date < cutoffDate;

  return listAnimalsChangedSince(herd, lastBackupAt).some(
    ({ createdAt, updatedAt, treatments, calvings }) =>
      isOverdueEdit(createdAt) ||
      isOverdueEdit(updatedAt) ||
      (backupDate && createdAt <= lastBackupAt && [...treatments, ...calvings].some(isOverdueEvent)),
  );
}
