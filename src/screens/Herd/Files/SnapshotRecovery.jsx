import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useFileTask } from '../../../hooks/herd/useFileTask';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useSnapshots } from '../../../hooks/herd/useSnapshots';
import { useServices } from '../../../hooks/useServices';
import { formatCount } from '../../../utils/formatNumbers';
import { formatTimestamp } from './formatTimestamp';
import TaskFooter from './TaskFooter';

function RecoveryCard({ snapshot }) {
  const { herdFiles, dialogs, haptics } = useServices();
  const task = useFileTask();
  const animals = formatCount(snapshot.manifest.counts.animalCount, 'animal');
  const time = formatTimestamp(snapshot.manifest.createdAt);

  async function restoreSnapshot(onProgress) {
    const isConfirmed = await dialogs.showConfirmDialog({
      title: 'Restore this snapshot?',
      message: `Your herd and settings go back to ${time}. Enter any later treatments again, so that withdrawal dates are right.`,
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    const backup = await herdFiles.readSnapshot(snapshot.fileName, (fraction) => onProgress(fraction / 2));
    await herdFiles.restoreBackup(backup, (fraction) => onProgress((1 + fraction) / 2));
    haptics.playSuccess();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="time"
        title="Your herd can be recovered"
        subtitle={`This phone has a snapshot of ${animals} from ${time}.`}
      />
      <TaskFooter task={task}>
        <Button
          label="Restore snapshot"
          onPress={() => task.runTask('Restoring your herd', restoreSnapshot)}
        />
      </TaskFooter>
    </Card>
  );
}

/** Offers the newest snapshot when the store is missing or unreadable, but not for a herd that the user emptied. */
export default function SnapshotRecovery() {
  const { status, isMissing } = useHerd();
  const snapshot = useSnapshots()?.[0];
  return snapshot && (isMissing || status === 'unreadable') ? <RecoveryCard snapshot={snapshot} /> : null;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: colors.action },
});
