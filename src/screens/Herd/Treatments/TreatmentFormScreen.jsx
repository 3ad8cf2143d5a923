import { useMemo, useState } from 'react';
import { DateField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import { toProductValues } from '../../../domain/herd/formValues';
import { createTreatmentSchema } from '../../../domain/herd/schemas';
import { addTreatments, deleteTreatments, updateTreatment } from '../../../domain/herd/treatmentChanges';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useToday } from '../../../hooks/useClock';
import { useForm } from '../../../hooks/useForm';
import DeleteEventButton from '../DeleteEventButton';
import HeaderOptions from '../HeaderOptions';
import withAnimalGate from '../withAnimalGate';
import TreatmentFields from './TreatmentFields';

/** Route params: `animalId`, and `treatmentId` to edit a treatment. */
function TreatmentFormScreen({ route, herd }) {
  const { animalId, treatmentId } = route.params;
  const { commitChange } = useHerd();
  const today = useToday();
  const [animal] = useState(herd.get(animalId));
  const treatment = animal.treatments.find(({ id }) => id === treatmentId);

  const form = useForm({
    initialValues: { date: treatment?.date ?? today, ...toProductValues(treatment) },
    schema: useMemo(() => createTreatmentSchema(today), [today]),
    onSave: (fields) =>
      commitChange((latestHerd, context) =>
        treatment
          ? updateTreatment(latestHerd, { animalId, treatmentId, fields }, context)
          : addTreatments(latestHerd, { animalIds: [animalId], treatments: [fields] }, context),
      ),
  });

  return (
    <FormScreen form={form}>
      <HeaderOptions title={treatment ? 'Edit treatment' : `Treat ${animal.tag}`} />
      <DateField name="date" label="Date" maxDate={today} />
      <TreatmentFields herd={herd} date={form.formik.values.date} />
      {treatment ? (
        <DeleteEventButton
          form={form}
          noun="treatment"
          message={`${treatment.product} and its withdrawal dates will be removed from ${animal.tag}.`}
          createChange={deleteTreatments}
          input={{ animalId, treatmentIds: [treatmentId] }}
        />
      ) : null}
    </FormScreen>
  );
}

export default withAnimalGate(TreatmentFormScreen);
