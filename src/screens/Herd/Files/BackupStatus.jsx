import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import EmptyState from '../../../components/EmptyState';
import { colors } from '../../../constants/theme';
import { countRecords, listAnimalsChangedSince } from '../../../domain/herd/backup/backupStatus';
import { useToday } from '../../../hooks/useClock';
import { toDateString } from '../../../utils/dates';
import { formatDate } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import SummaryHero from './SummaryHero';

function describeChanges(herd, lastBackupAt) {
  if (!lastBackupAt) return 'Your records are only on this phone.';
  const changedCount = listAnimalsChangedSince(herd, lastBackupAt).length;
  return changedCount > 0
    ? `${formatCount(changedCount, 'animal')} added or changed since.`
    : 'Every animal is in it.';
}

function describeContents(herd) {
  const { animalCount, calvingCount, treatmentCount, photoCount } = countRecords([...herd.values()]);
  const parts = [
    formatCount(animalCount, 'animal'),
    formatCount(calvingCount, 'calving'),
    formatCount(treatmentCount, 'treatment'),
    formatCount(photoCount, 'photo'),
  ];
  return `${parts.join(', ')} and your settings.`;
}

/** When `herd` was last backed up and what a backup would hold. `herd` is null when it cannot be read. */
export default function BackupStatus({ herd, lastBackupAt }) {
  const today = useToday();
  if (!herd?.size) {
    return (
      <EmptyState
        icon="archive"
        tone={herd ? 'action' : 'warning'}
        title={herd ? 'No animals to back up yet' : 'Your herd records could not be read'}
        message="If you have a Rimrock backup file, it brings back your records, photos and settings."
      />
    );
  }

  const backupDate = lastBackupAt && toDateString(Date.parse(lastBackupAt));
  const dateText = backupDate === today ? 'Today' : backupDate && formatDate(backupDate, today);
  return (
    <>
      <SummaryHero
        overline="Last backup"
        value={dateText ?? 'None yet'}
        detail={describeChanges(herd, lastBackupAt)}
      />
      <Card>
        <CardHeader title="One file holds everything" />
        <AppText>{describeContents(herd)}</AppText>
        <AppText color={colors.secondaryText}>
          Save it off this phone: to iCloud Drive, Google Drive or a computer. It is not encrypted.
        </AppText>
      </Card>
    </>
  );
}
