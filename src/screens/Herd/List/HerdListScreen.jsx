import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenFrame from '../../../components/ScreenFrame';
import { spacing } from '../../../constants/theme';
import { useAnimalSearch } from '../../../hooks/herd/useAnimalSearch';
import { useServices } from '../../../hooks/useServices';
import AnimalList from '../AnimalList';
import AnimalRow from '../AnimalRow';
import AnimalSearchControls from '../AnimalSearchControls';
import BackupReminder from '../Files/BackupReminder';
import HerdGate from '../HerdGate';
import WorkShortcuts from '../Work/WorkShortcuts';
import AddAnimalButton, { ADD_BUTTON_INSET } from './AddAnimalButton';
import EmptyHerd from './EmptyHerd';
import NoMatches from './NoMatches';

// A keystroke leaves most visible rows unchanged, so they skip rendering.
const LinkedAnimalRow = memo(function LinkedAnimalRow(rowProps) {
  const { navigate } = useNavigation();
  return (
    <AnimalRow {...rowProps} onPress={() => navigate('AnimalDetail', { animalId: rowProps.animal.id })} />
  );
});

function SearchableHerd({ herd }) {
  const { navigate } = useNavigation();
  const search = useAnimalSearch(herd);
  const header = (
    <View style={styles.header}>
      <WorkShortcuts />
      <BackupReminder />
    </View>
  );
  return (
    <ScreenFrame>
      <AnimalSearchControls search={search} hasStatusChips />
      <AnimalList
        entries={search.matches}
        scrollResetKey={JSON.stringify([search.query, search.filter])}
        header={search.query ? null : header}
        emptyState={<NoMatches search={search} />}
        bottomInset={ADD_BUTTON_INSET}
        renderRow={({ animal, withdrawal }) => (
          <LinkedAnimalRow animal={animal} withdrawal={withdrawal} today={search.today} />
        )}
      />
      <AddAnimalButton onPress={() => navigate('AnimalForm')} />
    </ScreenFrame>
  );
}

function LoadedHerd({ herd }) {
  const { navigate } = useNavigation();
  const { herdStore } = useServices();

  // A draft that is stored when the herd first opens was left by a form that Android closed.
  useEffect(() => {
    const draft = herdStore.getSnapshot().metadata.animalDraft;
    if (draft) navigate('AnimalForm', { animalId: draft.animalId, draft });
  }, [herdStore, navigate]);

  return herd.size > 0 ? <SearchableHerd herd={herd} /> : <EmptyHerd />;
}

export default function HerdListScreen() {
  return <HerdGate>{(herd) => <LoadedHerd herd={herd} />}</HerdGate>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
