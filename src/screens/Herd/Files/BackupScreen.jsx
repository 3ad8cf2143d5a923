import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useBackup } from '../../../hooks/herd/useBackup';
import { useHerd } from '../../../hooks/herd/useHerd';
import HerdGate from '../HerdGate';
import BackupStatus from './BackupStatus';
import RestorePreview from './RestorePreview';
import SnapshotList from './SnapshotList';
import TaskFooter from './TaskFooter';

export default function BackupScreen() {
  const { status, herd, metadata } = useHerd();
  const backup = useBackup(herd);

  // An unreadable herd does not pass the gate, and is the one that most needs a restore.
  if (status === 'loading' || status === 'newerVersion') return <HerdGate>{() => null}</HerdGate>;
  if (backup.candidate) return <RestorePreview backup={backup} herd={herd} />;

  const hasAnimals = herd?.size > 0;
  const footer = (
    <TaskFooter task={backup.task}>
      {backup.successMessage ? <Notice tone="action" message={backup.successMessage} /> : null}
      {hasAnimals ? (
        <Button
          label="Back up now"
          icon="share-outline"
          isBusy={backup.task.isPending}
          onPress={backup.shareBackup}
        />
      ) : (
        <Button
          label="Choose a backup file"
          icon="folder-open-outline"
          isBusy={backup.task.isPending}
          onPress={backup.pickBackup}
        />
      )}
    </TaskFooter>
  );

  return (
    <Screen footer={footer}>
      <BackupStatus herd={herd} lastBackupAt={metadata.lastBackupAt} />
      {hasAnimals ? (
        <ListCard>
          <ListRow
            icon="folder-open"
            title="Restore from a backup file"
            subtitle="You see what is in it first"
            onPress={backup.pickBackup}
          />
        </ListCard>
      ) : null}
      <SnapshotList onSelect={backup.openSnapshot} />
    </Screen>
  );
}
