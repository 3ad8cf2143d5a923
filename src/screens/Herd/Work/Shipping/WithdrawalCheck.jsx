import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import { spacing } from '../../../../constants/theme';
import { useServices } from '../../../../hooks/useServices';
import { formatCount, formatNumber } from '../../../../utils/formatNumbers';

/** The result of the withdrawal check on a load, with actions for all of its `undecidedAnimals` at once. */
export default function WithdrawalCheck({ undecidedAnimals, confirmedCount, onRemove, onConfirm }) {
  const { dialogs } = useServices();
  const undecidedCount = undecidedAnimals.length;
  const countText = formatCount(undecidedCount, 'animal');

  async function confirmAll() {
    const isConfirmed = await dialogs.showConfirmDialog({
      title: `Ship ${countText} in withdrawal?`,
      message:
        'They must not go to slaughter before they clear. That is noted in each history and on the load sheet.',
      confirmLabel: 'Ship anyway',
      isDestructive: true,
    });
    if (isConfirmed) onConfirm(undecidedAnimals);
  }

  if (undecidedCount === 0) {
    return confirmedCount > 0 ? (
      <Notice
        tone="warning"
        message={`${formatNumber(confirmedCount)} shipping in withdrawal`}
        detail="That is noted in the history and on the load sheet."
      />
    ) : (
      <Notice tone="action" message="All clear of withdrawal on this date" />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        message={`${countText} in withdrawal on this date`}
        detail="Remove each from the load, or confirm that it ships anyway."
      />
      {undecidedCount > 1 ? (
        <Columns gap={spacing.sm}>
          <Button
            label={`Remove all ${undecidedCount}`}
            variant="outline"
            onPress={() => onRemove(undecidedAnimals)}
          />
          <Button label={`Confirm all ${undecidedCount}`} variant="dangerOutline" onPress={confirmAll} />
        </Columns>
      ) : null}
    </>
  );
}
