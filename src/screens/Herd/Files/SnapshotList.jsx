import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { useSnapshots } from '../../../hooks/herd/useSnapshots';
import { formatCount } from '../../../utils/formatNumbers';
import { formatTimestamp } from './formatTimestamp';

const REASON_LABELS = { daily: 'Daily', import: 'Before an import', restore: 'Before a restore' };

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
          subtitle={`${REASON_LABELS[snapshot.reason]} · ${formatCount(snapshot.manifest.counts.animalCount, 'animal')}`}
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
