import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import EarTag from '../EarTag';
import SnapshotRecovery from '../Files/SnapshotRecovery';

export default function EmptyHerd() {
  const { navigate } = useNavigation();
  return (
    <Screen>
      <SnapshotRecovery />
      <EmptyState
        graphic={<EarTag tag="1" size={120} />}
        title="No animals yet. Add your first."
        message="Your records stay on this phone, and work with no signal."
      >
        <Button label="Add animal" icon="add" isLarge onPress={() => navigate('AnimalForm')} />
        <Button label="Import a spreadsheet" variant="outline" onPress={() => navigate('ImportAnimals')} />
        <Button label="Restore a backup" variant="text" onPress={() => navigate('Backup')} />
      </EmptyState>
    </Screen>
  );
}
