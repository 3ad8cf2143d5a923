import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import ErrorNotice from '../../../../components/ErrorNotice';
import ListRow from '../../../../components/ListRow';
import { spacing } from '../../../../constants/theme';
import { undoFastCalving } from '../../../../domain/herd/work/fastCalving';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { describeCalving } from './calvingText';

/** The calving that was just saved, from its `receipt`, with its undo and a shortcut to a twin. */
export default function SavedCalving({ receipt, today, onUndone, onAddTwin }) {
  const { runCommit, isPending, errorMessage } = useCommit();
  return (
    <Card gap={spacing.xs} style={styles.card}>
      <ListRow
        aria-live="polite"
        icon="checkmark"
        title={`Saved for ${receipt.damTag}`}
        subtitle={describeCalving(receipt.calving, today)}
      />
      <Columns gap={spacing.sm}>
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="outline"
          isLarge
          isBusy={isPending}
          onPress={() => runCommit(undoFastCalving, receipt, onUndone)}
        />
        <Button label="Add twin" icon="add" variant="outline" isLarge onPress={onAddTwin} />
      </Columns>
      <ErrorNotice message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
