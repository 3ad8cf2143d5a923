// The fields of `createCalvingSchema`, for a Formik form whose values come from `toCalvingValues`.
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Columns from '../../../components/Columns';
import { CheckField, ChipField, NumberField, TextField } from '../../../components/forms/fields';
import ListCard from '../../../components/ListCard';
import { CALF_SEX_LABELS, EASE_LABELS, toOptions } from '../../../domain/herd/records';
import { getTagKey, suggestCalfTag } from '../../../domain/herd/tags';

const CALF_SEX_OPTIONS = toOptions(CALF_SEX_LABELS);
const EASE_OPTIONS = toOptions(EASE_LABELS).map(({ value, label }) => ({
  value: Number(value),
  label: `${value} ${label}`,
}));

export function CalfSexField() {
  return <ChipField name="calfSex" label="Calf sex" options={CALF_SEX_OPTIONS} isLarge />;
}

/** Offers a tag such as "412-27" while the field is blank or holds the tag of the `dam`, which may be null. */
export function CalfTagField({ herd, dam, ...fieldProps }) {
  const { values, setFieldValue } = useFormikContext();
  const suggestedTag = useMemo(() => dam && suggestCalfTag(herd, dam, values.date), [herd, dam, values.date]);
  const isSuggested = suggestedTag && ['', getTagKey(dam.tag)].includes(getTagKey(values.calfTag));
  return (
    <>
      <TextField
        name="calfTag"
        label="Calf tag"
        autoCapitalize="characters"
        autoCorrect={false}
        {...fieldProps}
      />
      {isSuggested ? (
        <ChipRow>
          <Chip
            label={`Use ${suggestedTag}`}
            icon="pricetag"
            onPress={() => setFieldValue('calfTag', suggestedTag)}
          />
        </ChipRow>
      ) : null}
    </>
  );
}

export function CalfOutcomeFields() {
  const { values } = useFormikContext();
  return (
    <ListCard>
      {values.isBornDead ? null : <CheckField name="shouldAddCalf" label="Add calf to herd" />}
      <CheckField name="isBornDead" label="Born dead" />
    </ListCard>
  );
}

export function CalvingDetailFields() {
  return (
    <>
      <ChipField name="ease" label="Calving ease" options={EASE_OPTIONS} isLarge />
      <Columns>
        <NumberField name="birthWeightLb" label="Birth weight" unit="lb" placeholder="Optional" />
        <TextField
          name="sire"
          label="Sire"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <TextField name="notes" label="Notes" multiline isOptional />
    </>
  );
}
