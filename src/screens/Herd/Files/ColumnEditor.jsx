import Button from '../../../components/Button';
import FieldLayout from '../../../components/forms/FieldLayout';
import Select from '../../../components/forms/Select';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import { IMPORT_FIELDS } from '../../../domain/herd/csv/importColumns';
import TaskFooter from './TaskFooter';

const NO_COLUMN_OPTION = { value: null, label: 'Not in this file' };
const MIN_SEARCHABLE_COLUMN_COUNT = 9;

/** Lets the user choose which of the file's `columns` fills each field of an `animalImport`. */
export default function ColumnEditor({ animalImport, columns, onDone }) {
  const { task, preview, setColumn, pickFile } = animalImport;
  const { fileName, mapping } = preview;
  const hasTagColumn = mapping.tag !== null;
  const options = [
    NO_COLUMN_OPTION,
    ...columns.map(({ label, examples }, index) => ({ value: index, label, subtitle: examples.join(', ') })),
  ];

  const footer = (
    <TaskFooter task={task}>
      {hasTagColumn ? (
        <Button label="Use these columns" onPress={onDone} />
      ) : (
        <Button label="Another file" variant="outline" onPress={pickFile} />
      )}
    </TaskFooter>
  );

  return (
    <Screen gap={spacing.lg} footer={footer}>
      <Notice tone="water" icon="document-text" message="Which column holds what?" detail={fileName} />
      {IMPORT_FIELDS.map(({ name, label }) => {
        const error = name === 'tag' && !hasTagColumn ? 'Choose the column that holds the tags' : null;
        return (
          <FieldLayout key={name} label={label} error={error}>
            <Select
              label={label}
              options={options}
              value={mapping[name]}
              isInvalid={Boolean(error)}
              isSearchable={columns.length >= MIN_SEARCHABLE_COLUMN_COUNT}
              onChange={(columnIndex) => setColumn(name, columnIndex)}
            />
          </FieldLayout>
        );
      })}
    </Screen>
  );
}
