import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Row from '../../../components/Row';
import { colors } from '../../../constants/theme';
import { IMPORT_FIELDS } from '../../../domain/herd/csv/importColumns';

const MAX_LISTED_COLUMN_COUNT = 8;

/** Shows which of the file's `columns` fills each field, and which are not imported. */
export default function ColumnSummary({ columns, mapping, onEdit }) {
  const usedIndexes = Object.values(mapping);
  const unusedLabels = columns.filter((_, index) => !usedIndexes.includes(index)).map(({ label }) => label);
  const overflowCount = unusedLabels.length - MAX_LISTED_COLUMN_COUNT;
  return (
    <Card>
      <CardHeader title="Columns" caption="In your file" />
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
      <Button label="Change columns" variant="outline" onPress={onEdit} />
    </Card>
  );
}
