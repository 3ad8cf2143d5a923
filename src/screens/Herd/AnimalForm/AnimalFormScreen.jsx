import { useState } from 'react';
import Button from '../../../components/Button';
import { TextField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import Notice from '../../../components/Notice';
import { toAnimalValues } from '../../../domain/herd/formValues';
import { useAnimalForm } from '../../../hooks/herd/useAnimalForm';
import { useHerd } from '../../../hooks/herd/useHerd';
import HeaderOptions from '../HeaderOptions';
import AnimalFields from './AnimalFields';
import DeleteAnimalSheet from './DeleteAnimalSheet';
import PhotoField from './PhotoField';

/** Route params: `animalId` to edit an animal, and `draft` to resume after Android closed the app. */
export default function AnimalFormScreen({ route }) {
  const { animalId, draft } = route.params ?? {};
  const { herd } = useHerd();
  // Held from the first render, because the form is still mounted just after its animal is deleted.
  const [animal] = useState(herd.get(animalId));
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
