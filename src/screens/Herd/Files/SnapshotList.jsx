import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { useSnapshots } from '../../../hooks/herd/useSnapshots';
import { formatCount } from '../../../utils/formatNumbers';
import { formatTimestamp } from './formatTimestamp';

const REASON_LABELS = { daily: 'Daily', import: 'Before an import', restore: 'Before a restore' };

function describeSnapshot({ reason, isRetained, manifest }) {
  const label = isRetained ? 'Before records were lost' : REASON_LABELS[reason];
  return `${label} · ${formatCount(manifest.counts.animalCount, 'animal')}`;
}

export default function SnapshotList({ onSelect }) {
  const snapshots = useSnapshots();
  if (!snapshots?.length) return null;
  return (
    <ListCard title="Snapshots on this phone">
      {snapshots.map((snapshot) => (
        <ListRow
          key={snapshot.fileName}
          icon={snapshot.reason === 'daily' ? 'time' : 'arrow-undo'}
          tone="neutral"
          title={formatTimestamp(snapshot.manifest.createdAt)}
          subtitle={describeSnapshot(snapshot)}
          onPress={() => onSelect(snapshot)}
        />
      ))}
      <AppText variant="caption" style={styles.note}>
        Rimrock takes these by itself. They undo a mistake, but are lost with the phone.
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
