import { useMemo } from 'react';
import { UserFacingError } from '../../domain/errors';
import { addAnimals, updateAnimal } from '../../domain/herd/animalChanges';
import { toAnimalValues } from '../../domain/herd/formValues';
import { createAnimalSchema } from '../../domain/herd/schemas';
import { useToday } from '../useClock';
import { useForm } from '../useForm';
import { useServices } from '../useServices';
import { usePhotoPicker } from './usePhotoPicker';

/** The form that edits `animal`, or adds one when it is undefined. A save resolves to the stored animal. */
export function useAnimalForm({ animal, draft }) {
  const { herdStore, photos, createId } = useServices();
  const today = useToday();
  const schema = useMemo(() => createAnimalSchema(today), [today]);
  const form = useForm({ initialValues: toAnimalValues(animal), schema, onSave: saveAnimal });
  const photoPicker = usePhotoPicker({ formik: form.formik, animalId: animal?.id, draft });

  async function saveAnimal({ pickedPhoto, ...fields }) {
    if (photoPicker.isPicking)
      throw new UserFacingError('The photo is still loading. Save again in a moment.');
    if (pickedPhoto) fields.photoUri = `${createId()}.jpg`;
    const { changedAnimals } = await herdStore.commitChange(async (herd, context) => {
      const change = animal
        ? updateAnimal(herd, { animalId: animal.id, fields }, context)
        : addAnimals(herd, [fields], context);
      // Copied after the rules pass and inside the queue, so that no sweep sees the file before its record.
      if (pickedPhoto) await photos.savePickedPhoto(pickedPhoto, fields.photoUri);
      return change;
    });
    return changedAnimals[0];
  }

  return { form, photoPicker };
}
