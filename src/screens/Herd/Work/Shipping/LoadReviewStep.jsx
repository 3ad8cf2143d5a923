import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import EmptyState from '../../../../components/EmptyState';
import ErrorNotice from '../../../../components/ErrorNotice';
import DateInput from '../../../../components/forms/DateInput';
import FieldLayout from '../../../../components/forms/FieldLayout';
import InputBox from '../../../../components/forms/InputBox';
import { spacing } from '../../../../constants/theme';
import { MAX_BUYER_LENGTH, shipLoad } from '../../../../domain/herd/work/loads';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { useLoadCheck } from '../../../../hooks/herd/useLoadDraft';
import { formatNumber } from '../../../../utils/formatNumbers';
import AnimalList from '../../AnimalList';
import StepFrame from '../StepFrame';
import LoadAnimalRow from './LoadAnimalRow';
import WithdrawalCheck from './WithdrawalCheck';

function WithdrawalDecision({ animal, draft }) {
  const isConfirmed = draft.confirmedIds.has(animal.id);
  return (
    <View style={styles.decision}>
      <ChipRow>
        <Chip label={`Remove ${animal.tag}`} onPress={() => draft.removeAnimals([animal])} />
        <Chip
          role="checkbox"
          label="Ship anyway"
          icon={isConfirmed ? 'checkbox' : 'square-outline'}
          isDanger
          isSelected={isConfirmed}
          onPress={() => draft.setConfirmed([animal], !isConfirmed)}
        />
      </ChipRow>
    </View>
  );
}

function LoadFields({ draft, check }) {
  return (
    <View style={styles.header}>
      <FieldLayout label="Buyer" isOptional>
        <InputBox
          label="Buyer"
          value={draft.buyer}
          autoCapitalize="words"
          maxLength={MAX_BUYER_LENGTH}
          returnKeyType="done"
          onChangeText={draft.setBuyer}
        />
      </FieldLayout>
      <FieldLayout label="Shipping date">
        <DateInput label="Shipping date" value={draft.date} maxDate={draft.today} onChange={draft.setDate} />
      </FieldLayout>
      {check.entries.length > 0 ? (
        <WithdrawalCheck
          undecidedAnimals={check.undecidedAnimals}
          confirmedCount={check.confirmedCount}
          onRemove={draft.removeAnimals}
          onConfirm={(animals) => draft.setConfirmed(animals, true)}
        />
      ) : null}
    </View>
  );
}

/** Lists a `draft` from `useLoadDraft`, withdrawals first, and ships it once each is removed or confirmed. */
export default function LoadReviewStep({ draft, onShipped, ...frameProps }) {
  const { runCommit, isPending, errorMessage } = useCommit();
  const check = useLoadCheck(draft);
  const { entries, undecidedAnimals } = check;
  const isBlocked = undecidedAnimals.length > 0;

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={
          isBlocked
            ? `Remove or confirm ${formatNumber(undecidedAnimals.length)} first`
            : `Mark ${formatNumber(entries.length)} head sold`
        }
        isBusy={isPending}
        disabled={isBlocked || entries.length === 0}
        onPress={() => runCommit(shipLoad, draft.buildInput(), onShipped)}
      />
    </>
  );
  return (
    <StepFrame {...frameProps} footer={footer} hasOwnList>
      <AnimalList
        entries={entries}
        header={<LoadFields draft={draft} check={check} />}
        emptyState={<EmptyState icon="exit" title="This load is empty" message="Go back to pick animals." />}
        renderRow={(entry) => (
          <>
            <LoadAnimalRow entry={entry} today={draft.today} />
            {entry.withdrawal ? <WithdrawalDecision animal={entry.animal} draft={draft} /> : null}
          </>
        )}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  decision: { paddingBottom: spacing.md },
});
