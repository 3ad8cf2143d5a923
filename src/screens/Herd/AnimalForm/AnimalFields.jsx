import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { ChipField, DateField, SelectField, TextField } from '../../../components/forms/fields';
import { createAnimalEntries } from '../../../domain/herd/animalSearch';
import { isActive, isFemale, SEX_OPTIONS, STATUS_LABELS } from '../../../domain/herd/records';
import { listBreeds } from '../../../domain/herd/suggestions';
import { useToday } from '../../../hooks/useClock';
import { joinDetails } from '../../../utils/formatText';
import SuggestionChips from '../SuggestionChips';

const NO_DAM_OPTION = { value: null, label: 'Not recorded' };

/** Sold and dead females are included, since a calf outlives its dam's time in the herd. */
function buildDamOptions(herd, animalId, today) {
  const females = [...herd.values()].filter((animal) => isFemale(animal) && animal.id !== animalId);
  const options = createAnimalEntries(females, today).map(({ animal }) => ({
    value: animal.id,
    label: animal.tag,
    subtitle: joinDetails([
      `${animal.breed} ${animal.sex}`.trim(),
      animal.birthDate && `born ${animal.birthDate.slice(0, 4)}`,
      !isActive(animal) && STATUS_LABELS[animal.status],
    ]),
  }));
  return [NO_DAM_OPTION, ...options];
}

export default function AnimalFields({ herd, animalId }) {
  const today = useToday();
  const { values, setFieldValue } = useFormikContext();
  const breeds = useMemo(() => listBreeds(herd), [herd]);
  const damOptions = useMemo(() => buildDamOptions(herd, animalId, today), [herd, animalId, today]);
  const otherBreeds = breeds.filter((breed) => breed !== values.breed);

  return (
    <>
      <TextField name="tag" label="Tag" autoCapitalize="characters" autoCorrect={false} />
      <ChipField name="sex" label="Sex" options={SEX_OPTIONS} />
      <TextField name="breed" label="Breed" autoCapitalize="words" autoCorrect={false} isOptional />
      <SuggestionChips
        label="Breeds"
        labels={otherBreeds}
        text={values.breed}
        onSelect={(index) => setFieldValue('breed', otherBreeds[index])}
      />
      <DateField
        name="birthDate"
        label="Date of birth"
        placeholder="Unknown"
        maxDate={today}
        isClearable
        isOptional
      />
      <SelectField name="damId" label="Dam" options={damOptions} isSearchable isOptional />
    </>
  );
}
