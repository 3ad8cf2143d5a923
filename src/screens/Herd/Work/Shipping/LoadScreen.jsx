import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import ErrorNotice from '../../../../components/ErrorNotice';
import HeaderAction from '../../../../components/HeaderAction';
import Notice from '../../../../components/Notice';
import Screen from '../../../../components/Screen';
import ScreenFrame from '../../../../components/ScreenFrame';
import { spacing } from '../../../../constants/theme';
import { checkLoad, returnLoad } from '../../../../domain/herd/work/loads';
import { buildLoadSheetRows } from '../../../../domain/herd/work/loadSheet';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { useLoads } from '../../../../hooks/herd/useLoads';
import { useAction } from '../../../../hooks/useAction';
import { useToday } from '../../../../hooks/useClock';
import { useServices } from '../../../../hooks/useServices';
import { useSetting } from '../../../../hooks/useSettings';
import { buildCsv, CSV_MIME_TYPE } from '../../../../utils/csv';
import { formatDate } from '../../../../utils/formatDates';
import { formatCount } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/formatText';
import AnimalList from '../../AnimalList';
import HeadCountCard from '../HeadCountCard';
import LoadAnimalRow from './LoadAnimalRow';

function ShippedLoad({ load }) {
  const { navigate } = useNavigation();
  const { dialogs, files } = useServices();
  const ranchName = useSetting('ranchName');
  const today = useToday();
  const sharing = useAction('Could not share the load sheet. Try again.');
  const { runCommit, errorMessage } = useCommit();
  const entries = useMemo(() => checkLoad(load.animals, load.date), [load]);

  function shareLoadSheet() {
    const text = buildCsv(buildLoadSheetRows(load, ranchName));
    const fileName = `load-sheet-${load.date}-${load.animals.length}-head.csv`;
    return files.shareText({ fileName, mimeType: CSV_MIME_TYPE, text });
  }

  async function confirmAndReturn() {
    const isConfirmed = await dialogs.showConfirmDialog({
      title: 'Undo this load?',
      message: `${formatCount(load.animals.length, 'animal')} will be back in the herd.`,
      confirmLabel: 'Return to herd',
      isDestructive: true,
    });
    if (isConfirmed) runCommit(returnLoad, load.id);
  }

  const header = (
    <View style={styles.header}>
      <HeadCountCard
        overline={joinDetails([`Sold ${formatDate(load.date, today)}`, load.buyer])}
        animals={load.animals}
      />
      <Notice
        icon="document-text"
        message="The load sheet is for the buyer"
        detail="It lists each animal’s treatments and clear dates, without your notes."
      />
    </View>
  );
  const footer = (
    <>
      <ErrorNotice message={sharing.errorMessage ?? errorMessage} />
      <Button
        label="Share load sheet"
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={() => sharing.runAction(shareLoadSheet)}
      />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <HeaderAction label="Undo" onPress={confirmAndReturn} />
      <AnimalList
        entries={entries}
        header={header}
        renderRow={(entry) => (
          <LoadAnimalRow
            entry={entry}
            today={today}
            onPress={() => navigate('AnimalDetail', { animalId: entry.animal.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

/** Route params: `loadId`, from `listLoads`. */
export default function LoadScreen({ navigation, route }) {
  const load = useLoads().find(({ id }) => id === route.params.loadId);
  if (load) return <ShippedLoad load={load} />;
  return (
    <Screen>
      <EmptyState icon="arrow-undo" title="No animals are on this load now">
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
