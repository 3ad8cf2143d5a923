import { useMemo, useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import FieldLayout from '../../../components/forms/FieldLayout';
import Select from '../../../components/forms/Select';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import { describeColumns } from '../../../domain/herd/csv/csvTable';
import { IMPORT_FIELDS } from '../../../domain/herd/csv/importColumns';

const NO_COLUMN_OPTION = { value: null, label: 'Not in this file' };
const MAX_LISTED_COLUMN_COUNT = 8;

function MappingSummary({ columns, mapping }) {
  const unusedLabels = columns
    .filter((_, index) => !Object.values(mapping).includes(index))
    .map(({ label }) => label);
  const overflowCount = unusedLabels.length - MAX_LISTED_COLUMN_COUNT;
  return (
    <>
      {IMPORT_FIELDS.filter(({ name }) => mapping[name] !== null).map(({ name, label }) => (
        <Row key={name} accessible isSpread isWrapping>
          <AppText color={colors.secondaryText}>{label}</AppText>
          <AppText variant="bodyStrong">{columns[mapping[name]].label}</AppText>
        </Row>
      ))}
      {unusedLabels.length > 0 ? (
        <AppText variant="caption">
          Not imported: {unusedLabels.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ')}
          {overflowCount > 0 ? ` and ${overflowCount} more` : ''}
        </AppText>
      ) : null}
    </>
  );
}

/** Shows which column of the file fills each field, and lets the user correct that. */
export default function ColumnMapping({ preview, onChange }) {
  const { table, mapping } = preview;
  const [isEditing, setIsEditing] = useState(mapping.tag === null);
  const columns = useMemo(() => describeColumns(table), [table]);

  if (!isEditing) {
    return (
      <Card>
        <CardHeader title="Columns" caption="In your file" />
        <MappingSummary columns={columns} mapping={mapping} />
        <Button label="Change columns" variant="outline" onPress={() => setIsEditing(true)} />
      </Card>
    );
  }

  const options = [
    NO_COLUMN_OPTION,
    ...columns.map(({ label, examples }, index) => ({ value: index, label, subtitle: examples.join(', ') })),
  ];
  return (
    <Card gap={spacing.md}>
      <CardHeader title="Columns" />
      {IMPORT_FIELDS.map(({ name, label }) => (
        <FieldLayout key={name} label={label}>
          <Select
            label={label}
            options={options}
            value={mapping[name]}
            isInvalid={name === 'tag' && mapping.tag === null}
            isSearchable={columns.length > MAX_LISTED_COLUMN_COUNT}
            onChange={(columnIndex) => onChange(name, columnIndex)}
          />
        </FieldLayout>
      ))}
      {mapping.tag === null ? null : (
        <Button label="Use these columns" variant="outline" onPress={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
