import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import { useHerd } from '../../hooks/herd/useHerd';
import { useAction } from '../../hooks/useAction';
import SnapshotRecovery from './Files/SnapshotRecovery';

function UnreadableHerd({ loadHerd }) {
  const navigation = useNavigation();
  const { runAction, isPending } = useAction();
  return (
    <Screen>
      <SnapshotRecovery />
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title="Your herd records could not be read"
        message="Nothing has been changed or deleted. Try again, or restore a backup."
      >
        <Button label="Retry" isBusy={isPending} onPress={() => runAction(loadHerd)} />
        <Button label="Restore a backup" variant="outline" onPress={() => navigation.navigate('Backup')} />
      </EmptyState>
    </Screen>
  );
}

/** Renders `children(herd)` once the herd is loaded, and until then its loading or failure screen. */
export default function HerdGate({ children }) {
  const { status, herd, loadHerd } = useHerd();
  if (status === 'ready') return children(herd);
  if (status === 'unreadable') return <UnreadableHerd loadHerd={loadHerd} />;
  return (
    <Screen>
      {status === 'loading' ? (
        <SkeletonCard title="Herd records" hasChart />
      ) : (
        <EmptyState
          icon="arrow-up-circle"
          tone="warning"
          title="Update Rimrock to open your herd"
          message="These records were saved by a newer version. They are safe, and have not been changed."
        />
      )}
    </Screen>
  );
}
