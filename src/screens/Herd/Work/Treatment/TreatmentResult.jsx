import { useNavigation } from '@react-navigation/native';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import EmptyState from '../../../../components/EmptyState';
import ErrorNotice from '../../../../components/ErrorNotice';
import Screen from '../../../../components/Screen';
import { spacing } from '../../../../constants/theme';
import { undoGroupTreatment } from '../../../../domain/herd/work/groupTreatment';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { useServices } from '../../../../hooks/useServices';
import { formatCount } from '../../../../utils/formatNumbers';
import ProductSummary from './ProductSummary';

/** Confirms a saved group treatment, and can take back all of its `receipts`. */
export default function TreatmentResult({ receipts, onUndone, ...summaryProps }) {
  const { goBack } = useNavigation();
  const { dialogs } = useServices();
  const { runCommit, isPending, errorMessage } = useCommit();
  const animalCountText = formatCount(receipts.length, 'animal');
  const steerCount = receipts.filter(({ isCastrated }) => isCastrated).length;

  async function confirmAndUndo() {
    const isConfirmed = await dialogs.showConfirmDialog({
      title: 'Undo this treatment?',
      message: `It will be removed from the records of ${animalCountText}.`,
      confirmLabel: 'Undo treatment',
      isDestructive: true,
    });
    if (isConfirmed) runCommit(undoGroupTreatment, receipts, onUndone);
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Columns gap={spacing.sm}>
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="outline"
          isBusy={isPending}
          onPress={confirmAndUndo}
        />
        <Button label="Done" onPress={() => goBack()} />
      </Columns>
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="checkmark-done"
        title={`${animalCountText} treated`}
        message={
          steerCount > 0
            ? `${formatCount(steerCount, 'bull calf is now a steer', 'bull calves are now steers')}.`
            : null
        }
      />
      <ProductSummary {...summaryProps} />
    </Screen>
  );
}
