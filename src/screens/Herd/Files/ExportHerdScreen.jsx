import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { countRecords } from '../../../domain/herd/backup/backupStatus';
import { useFileTask } from '../../../hooks/herd/useFileTask';
import { useServices } from '../../../hooks/useServices';
import { formatCount } from '../../../utils/formatNumbers';
import HerdGate from '../HerdGate';
import TaskFooter from './TaskFooter';

const TABLES = [
  { tableName: 'animals', title: 'Animals', icon: 'pricetags', countName: 'animalCount' },
  { tableName: 'calvings', title: 'Calvings', icon: 'heart', countName: 'calvingCount' },
  {
    tableName: 'treatments',
    title: 'Treatments',
    icon: 'medkit',
    tone: 'danger',
    countName: 'treatmentCount',
  },
];

function ExportOptions({ herd, navigation }) {
  const { herdFiles } = useServices();
  const task = useFileTask();
  const counts = countRecords([...herd.values()]);

  function renderRow({ tableName, countName, ...rowProps }) {
    const count = counts[countName];
    if (count === 0)
      return <ListRow key={tableName} {...rowProps} tone="neutral" subtitle="None recorded yet" />;
    return (
      <ListRow
        key={tableName}
        {...rowProps}
        aria-label={`Export ${tableName}`}
        subtitle={formatCount(count, 'row')}
        trailing={<Icon name="share-outline" size={24} color={colors.action} />}
        onPress={() =>
          task.runTask(`Exporting ${tableName}`, (onProgress) =>
            herdFiles.exportTable({ tableName, herd }, onProgress),
          )
        }
      />
    );
  }

  return (
    <Screen footer={task.progress || task.errorMessage ? <TaskFooter task={task} /> : null}>
      <ListCard title="Share a spreadsheet" caption="Sold and dead included">
        {TABLES.map(renderRow)}
      </ListCard>
      <Notice
        message="Tags stay text"
        detail="A tag like 007 or 3-12 gets an apostrophe in front, so that it is not turned into a number or a date."
      />
      <Notice
        tone="water"
        icon="archive"
        message="New phone? Make a backup"
        detail="Only a backup brings back treatments, calvings and photos."
        onPress={() => navigation.navigate('Backup')}
      />
    </Screen>
  );
}

function NothingToExport({ navigation }) {
  return (
    <Screen>
      <EmptyState
        icon="share"
        title="Nothing to export yet"
        message="Add animals on the Herd tab, or import the spreadsheet you already keep."
      >
        <Button
          label="Import a spreadsheet"
          variant="outline"
          onPress={() => navigation.navigate('ImportAnimals')}
        />
      </EmptyState>
    </Screen>
  );
}

export default function ExportHerdScreen({ navigation }) {
  return (
    <HerdGate>
      {(herd) =>
        herd.size > 0 ? (
          <ExportOptions herd={herd} navigation={navigation} />
        ) : (
          <NothingToExport navigation={navigation} />
        )
      }
    </HerdGate>
  );
}
