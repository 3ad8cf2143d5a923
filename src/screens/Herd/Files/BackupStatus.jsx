import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Divider from '../../../components/Divider';
import EmptyState from '../../../components/EmptyState';
import Figure from '../../../components/Figure';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import {
  COUNT_LABELS,
  countRecords,
  listAnimalsChangedSince,
} from '../../../domain/herd/backup/backupStatus';
import { useToday } from '../../../hooks/useClock';
import { toDateString } from '../../../utils/dates';
import { formatDate } from '../../../utils/formatDates';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import SummaryHero from './SummaryHero';

function describeChanges(herd, lastBackupAt) {
  if (!lastBackupAt) return 'Your records are only on this phone.';
  const changedCount = listAnimalsChangedSince(herd, lastBackupAt).length;
  return changedCount > 0
    ? `${formatCount(changedCount, 'animal')} added or changed since.`
    : 'Every animal is in it.';
}

function BackupContents({ herd }) {
  const counts = countRecords([...herd.values()]);
  return (
    <Card gap={spacing.md}>
      <CardHeader title="All in one file" caption="With your settings" />
      <Row isSpread isWrapping gap={spacing.md}>
        {Object.entries(COUNT_LABELS).map(([name, label]) => (
          <View key={name} accessible>
            <Figure value={formatNumber(counts[name])} />
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </Row>
      <Divider />
      <AppText color={colors.secondaryText}>
        Save it off this phone: to iCloud Drive, Google Drive or a computer. It is not encrypted.
      </AppText>
    </Card>
  );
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
      <BackupContents herd={herd} />
    </>
  );
}
