import { useMemo } from 'react';
import AppText from '../../../components/AppText';
import { DateField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import ListCard from '../../../components/ListCard';
import { colors } from '../../../constants/theme';
import { UserFacingError } from '../../../domain/errors';
import { setAnimalStatus } from '../../../domain/herd/animalChanges';
import { assertNoLaterEvent } from '../../../domain/herd/animalRules';
import { listCalvings } from '../../../domain/herd/calvingHistory';
import { createStatusSchema } from '../../../domain/herd/schemas';
import { getLabelledClearDate, getSaleWithdrawal, getWithdrawalLabel } from '../../../domain/herd/withdrawal';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useToday } from '../../../hooks/useClock';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/formatDates';
import AnimalRow from '../AnimalRow';
import HeaderOptions from '../HeaderOptions';
import withAnimalGate from '../withAnimalGate';
import WithdrawalBanner from './WithdrawalBanner';

function buildWithdrawalDialog({ tag }, withdrawal) {
  const clearDate = formatDate(getLabelledClearDate(withdrawal));
  return {
    title: `${tag} is still in withdrawal`,
    message: `${getWithdrawalLabel(withdrawal)} runs through ${clearDate}. Selling before it ends can leave illegal drug residue. If you go ahead, that is noted in the history.`,
    confirmLabel: 'Sell anyway',
    cancelLabel: 'Don’t sell',
    isDestructive: true,
  };
}

/** Route params: `animalId`, and `status`, which is 'sold' or 'dead'. It also corrects a recorded date. */
function StatusFormScreen({ route, herd, animal }) {
  const { animalId, status } = route.params;
  const { commitChange } = useHerd();
  const { dialogs, haptics } = useServices();
  const today = useToday();
  const isSale = status === 'sold';

  async function saveStatus({ date }) {
    if (date === animal.statusDate) return;
    // Checked before the dialog, so that the user never confirms a sale that is then refused.
    assertNoLaterEvent(animal, listCalvings(herd, animal), date);
    const withdrawal = isSale && getSaleWithdrawal(animal, date);
    if (withdrawal) {
      haptics.playWarning();
      const isConfirmed = await dialogs.showConfirmDialog(buildWithdrawalDialog(animal, withdrawal));
      if (!isConfirmed) throw new UserFacingError('The sale was not recorded.');
    }
    const input = { animalId, status, date, isConfirmed: Boolean(withdrawal) };
    await commitChange((latestHerd, context) => setAnimalStatus(latestHerd, input, context));
  }

  const form = useForm({
    initialValues: { date: animal.statusDate ?? today },
    schema: useMemo(() => createStatusSchema(today), [today]),
    onSave: saveStatus,
  });

  return (
    <FormScreen form={form}>
      <HeaderOptions title={`Mark ${status}`} />
      <ListCard>
        <AnimalRow animal={animal} today={today} />
      </ListCard>
      <DateField name="date" label={isSale ? 'Sale date' : 'Date of death'} maxDate={today} />
      {isSale ? <WithdrawalBanner animal={animal} date={form.formik.values.date} today={today} /> : null}
      <AppText color={colors.secondaryText}>
        {`The history stays under the ${isSale ? 'Sold' : 'Dead'} filter, and the tag is free to use again.`}
      </AppText>
    </FormScreen>
  );
}

export default withAnimalGate(StatusFormScreen);
