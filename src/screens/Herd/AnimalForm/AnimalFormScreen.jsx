import { useState } from 'react';
import Button from '../../../components/Button';
import { TextField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import Notice from '../../../components/Notice';
import { toAnimalValues } from '../../../domain/herd/formValues';
import { useAnimalForm } from '../../../hooks/herd/useAnimalForm';
import HeaderOptions from '../HeaderOptions';
import withAnimalGate from '../withAnimalGate';
import AnimalFields from './AnimalFields';
import DeleteAnimalSheet from './DeleteAnimalSheet';
import PhotoField from './PhotoField';

/** Route params: `animalId` to edit an animal, and `draft` to resume after Android closed the app. */
function AnimalFormScreen({ route, herd, animal }) {
  const { animalId, draft } = route.params ?? {};
  const { form, photoPicker } = useAnimalForm({ animal, draft });
  const [lastAddedAnimal, setLastAddedAnimal] = useState(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function startNextAnimal(addedAnimal) {
    setLastAddedAnimal(addedAnimal);
    form.formik.resetForm({ values: toAnimalValues({ breed: addedAnimal.breed, sex: addedAnimal.sex }) });
  }

  const addAnotherButton = (
    <Button label="Save and add another" variant="outline" onPress={() => form.saveForm(startNextAnimal)} />
  );
  return (
    <FormScreen
      scrollResetKey={lastAddedAnimal?.id}
      form={form}
      secondaryButton={animal ? null : addAnotherButton}
    >
      <HeaderOptions title={animal ? `Edit ${animal.tag}` : 'Add animal'} />
      {lastAddedAnimal ? (
        <Notice tone="action" message={`${lastAddedAnimal.tag} added. Who’s next?`} />
      ) : null}
      <AnimalFields herd={herd} animalId={animalId} />
      <PhotoField photoPicker={photoPicker} />
      <TextField name="notes" label="Notes" multiline isOptional />
      {animal ? (
        <Button
          label="Delete animal"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      ) : null}
      {isDeleteSheetOpen ? (
        <DeleteAnimalSheet
          herd={herd}
          animal={animal}
          form={form}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      ) : null}
    </FormScreen>
  );
}

export default withAnimalGate(AnimalFormScreen);
