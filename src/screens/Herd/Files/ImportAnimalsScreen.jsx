import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { useAnimalImport } from '../../../hooks/herd/useAnimalImport';
import { formatCount } from '../../../utils/formatNumbers';
import HerdGate from '../HerdGate';
import ImportIntroduction from './ImportIntroduction';
import ImportPreview from './ImportPreview';
import TaskFooter from './TaskFooter';

function describeResult({ addedCount, linkedCount }) {
  if (addedCount === 0) {
    return {
      title: `Linked ${formatCount(linkedCount, 'animal')}`,
      message: 'Each record now shows its dam.',
    };
  }
  return {
    title: `Added ${formatCount(addedCount, 'animal')}`,
    message: 'Add the treatments of any that are in withdrawal, so that Rimrock can warn you before a sale.',
  };
}

function ImportSteps({ herd, onDone }) {
  const animalImport = useAnimalImport(herd);
  const { task, preview, result, pickFile } = animalImport;

  if (!preview) return <ImportIntroduction task={task} onPickFile={pickFile} />;
  if (!result) return <ImportPreview key={preview.fileNumber} animalImport={animalImport} />;
  return (
    <Screen>
      <EmptyState icon="checkmark-circle" {...describeResult(result)}>
        <TaskFooter task={task}>
          <Button label="Done" onPress={onDone} />
          <Button label="Import another file" variant="outline" onPress={pickFile} />
        </TaskFooter>
      </EmptyState>
    </Screen>
  );
}

export default function ImportAnimalsScreen({ navigation }) {
  return <HerdGate>{(herd) => <ImportSteps herd={herd} onDone={() => navigation.goBack()} />}</HerdGate>;
}
