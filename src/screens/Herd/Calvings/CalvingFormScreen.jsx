import { useMemo, useState } from 'react';
import { DateField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import { addCalving, deleteCalving, updateCalving } from '../../../domain/herd/calvingChanges';
import { toCalvingValues } from '../../../domain/herd/formValues';
import { createCalvingSchema } from '../../../domain/herd/schemas';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useToday } from '../../../hooks/useClock';
import { useForm } from '../../../hooks/useForm';
import DeleteEventButton from '../DeleteEventButton';
import HeaderOptions from '../HeaderOptions';
import withAnimalGate from '../withAnimalGate';
import { CalfOutcomeFields, CalfSexField, CalfTagField, CalvingDetailFields } from './calvingFields';

/** Route params: `damId`, and `calvingId` to edit a calving. */
function CalvingFormScreen({ route, herd }) {
  const { damId, calvingId } = route.params;
  const { commitChange } = useHerd();
  const today = useToday();
  const [dam] = useState(herd.get(damId));
  const calving = dam.calvings.find(({ id }) => id === calvingId);
  const hasCalfRecord = Boolean(calving?.calfId);

  const form = useForm({
    initialValues: toCalvingValues(calving ?? { date: today }),
    schema: useMemo(() => createCalvingSchema(today), [today]),
    onSave: (fields) =>
      commitChange((latestHerd, context) =>
        (calving ? updateCalving : addCalving)(latestHerd, { damId, calvingId, fields }, context),
      ),
  });
  const { shouldAddCalf, isBornDead } = form.formik.values;

  return (
    <FormScreen form={form} isLarge>
      <HeaderOptions title={`Calving ${dam.tag}`} />
      <DateField name="date" label="Date" maxDate={today} />
      <CalfSexField />
      <CalfTagField
        herd={herd}
        dam={dam}
        isOptional={!hasCalfRecord && (!shouldAddCalf || isBornDead)}
        hint={hasCalfRecord ? 'A new date, sex or tag also updates the calf’s own record.' : null}
      />
      {hasCalfRecord ? null : <CalfOutcomeFields />}
      <CalvingDetailFields />
      {calving ? (
        <DeleteEventButton
          form={form}
          noun="calving"
          message={`It will be removed from the history of ${dam.tag}.${hasCalfRecord ? ' The calf’s own record stays.' : ''}`}
          createChange={deleteCalving}
          input={{ damId, calvingId }}
        />
      ) : null}
    </FormScreen>
  );
}

export default withAnimalGate(CalvingFormScreen, 'damId');
