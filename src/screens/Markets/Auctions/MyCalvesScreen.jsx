import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import { ChipField, NumberField } from '../../../components/forms/fields';
import FormScreen from '../../../components/forms/FormScreen';
import Notice from '../../../components/Notice';
import { CATTLE_CLASS_NAMES } from '../../../constants/auctions';
import { colors } from '../../../constants/theme';
import { CALF_SEXES, MY_CALVES_SCHEMA } from '../../../domain/auctions/myCalves';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';

const SEX_OPTIONS = CALF_SEXES.map((value) => ({ value, label: CATTLE_CLASS_NAMES[value] }));

export default function MyCalvesScreen() {
  const { settingsStore } = useServices();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const [savedCalves] = useState(settings.myCalves);
  const form = useForm({
    initialValues: {
      sex: savedCalves?.sex ?? 'steer',
      weightLb: String(savedCalves?.weightLb ?? ''),
      headCount: String(savedCalves?.headCount ?? ''),
    },
    schema: MY_CALVES_SCHEMA,
    onSave: (myCalves) => settingsStore.updateSettings({ myCalves }),
  });

  async function removeCalves() {
    if (await updateSettings({ myCalves: null })) form.closeForm();
  }

  return (
    <FormScreen form={form}>
      <AppText color={colors.secondaryText}>
        Describe the calves you have to sell. Markets then leads with their price and shows what they would
        bring.
      </AppText>
      <ChipField name="sex" label="Sex" options={SEX_OPTIONS} isLarge />
      <Columns>
        <NumberField name="weightLb" label="Average weight" unit="lb" isInteger />
        <NumberField name="headCount" label="Head count" unit="head" isInteger />
      </Columns>
      <Notice
        tone="water"
        message="The value is the barn’s average price times this weight"
        detail="Commission, trucking and shrink are not taken out."
      />
      {savedCalves ? (
        <Button label="Remove my calves" variant="dangerOutline" onPress={removeCalves} />
      ) : null}
    </FormScreen>
  );
}
