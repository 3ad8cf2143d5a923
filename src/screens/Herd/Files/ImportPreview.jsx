import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import ListRow from '../../../components/ListRow';
import ScreenFrame from '../../../components/ScreenFrame';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import { describeAnimal } from '../../../domain/herd/animalText';
import { describeColumns } from '../../../domain/herd/csv/csvTable';
import { formatDate } from '../../../utils/formatDates';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import AnimalList from '../AnimalList';
import AnimalRow from '../AnimalRow';
import ColumnEditor from './ColumnEditor';
import ColumnSummary from './ColumnSummary';
import ImportQuestions from './ImportQuestions';
import ImportSummary from './ImportSummary';
import TaskFooter from './TaskFooter';

function NewAnimalRow({ animal }) {
  const subtitle = joinDetails([
    describeAnimal({ ...animal, birthDate: null }),
    animal.birthDate && `born ${formatDate(animal.birthDate)}`,
    animal.damTag && `dam ${animal.damTag}`,
  ]);
  return <AnimalRow animal={animal} subtitle={subtitle} />;
}

function RejectedRow({ row }) {
  return (
    <ListRow
      icon="alert-circle"
      tone="warning"
      title={joinDetails([`Row ${row.rowNumber}`, row.tag])}
      subtitle={row.reason}
    />
  );
}

/** The `preview` of an `animalImport` from `useAnimalImport`, with the choices that change it. */
export default function ImportPreview({ animalImport }) {
  const { task, preview } = animalImport;
  const { animals, damLinks, rejectedRows } = preview.plan;
  const [selectedList, setSelectedList] = useState('new');
  const [isEditingColumns, setIsEditingColumns] = useState(preview.mapping.tag === null);
  const columns = useMemo(() => describeColumns(preview.table), [preview.table]);

  if (isEditingColumns) {
    return (
      <ColumnEditor animalImport={animalImport} columns={columns} onDone={() => setIsEditingColumns(false)} />
    );
  }

  const hasBothLists = animals.length > 0 && rejectedRows.length > 0;
  const isRejectedList = hasBothLists ? selectedList === 'rejected' : animals.length === 0;

  const header = (
    <View style={styles.header}>
      <ImportSummary preview={preview}>
        <ImportQuestions preview={preview} onAnswer={animalImport.answerQuestion} />
      </ImportSummary>
      <ColumnSummary columns={columns} mapping={preview.mapping} onEdit={() => setIsEditingColumns(true)} />
      {hasBothLists ? (
        <SegmentedControl
          label="Rows"
          options={[
            { value: 'new', label: `To add ${formatNumber(animals.length)}` },
            { value: 'rejected', label: `Left out ${formatNumber(rejectedRows.length)}` },
          ]}
          value={selectedList}
          onChange={setSelectedList}
        />
      ) : null}
    </View>
  );

  const [verb, changeCount] = animals.length > 0 ? ['Add', animals.length] : ['Link', damLinks.length];
  const footer = (
    <TaskFooter task={task}>
      <Columns gap={spacing.sm}>
        <Button label="Another file" variant="outline" onPress={animalImport.pickFile} />
        {changeCount > 0 ? (
          <Button
            label={`${verb} ${formatNumber(changeCount)}`}
            aria-label={`${verb} ${formatCount(changeCount, 'animal')}`}
            isBusy={task.isPending}
            onPress={animalImport.importAnimals}
          />
        ) : null}
      </Columns>
    </TaskFooter>
  );

  return (
    <ScreenFrame footer={footer}>
      <AnimalList
        header={header}
        entries={isRejectedList ? rejectedRows : animals}
        keyExtractor={(entry) => entry.id ?? String(entry.rowNumber)}
        renderRow={(entry) =>
          isRejectedList ? <RejectedRow row={entry} /> : <NewAnimalRow animal={entry} />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
