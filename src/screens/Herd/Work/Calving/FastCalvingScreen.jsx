import { useNavigation } from '@react-navigation/native';
import { DateField } from '../../../../components/forms/fields';
import FormScreen from '../../../../components/forms/FormScreen';
import HeaderAction from '../../../../components/HeaderAction';
import { useFastCalving } from '../../../../hooks/herd/useFastCalving';
import { formatDate } from '../../../../utils/formatDates';
import {
  CalfOutcomeFields,
  CalfSexField,
  CalfTagField,
  CalvingDetailFields,
} from '../../Calvings/calvingFields';
import HerdGate from '../../HerdGate';
import DamTagField from './DamTagField';
import SavedCalving from './SavedCalving';

/** The date and "Born dead" can be scrolled out of view, so the button names whatever is unusual. */
function getSaveLabel({ form, isTwin, today }) {
  const { date, isBornDead } = form.formik.values;
  const parts = [
    isTwin ? 'Save twin' : 'Save',
    isBornDead && 'as born dead',
    date !== today && `on ${formatDate(date, today)}`,
  ];
  return parts.filter(Boolean).join(' ');
}

function FastCalving({ herd }) {
  const { navigate } = useNavigation();
  const { inputRef, ...calving } = useFastCalving(herd);
  const { form, today, dam, receipt, defaultCalfTag } = calving;
  const { values, setValues } = form.formik;

  return (
    <FormScreen
      form={form}
      saveLabel={getSaveLabel(calving)}
      scrollResetKey={receipt}
      onSaved={calving.startNextCalving}
      isLarge
    >
      <HeaderAction label="Season" onPress={() => navigate('CalvingSeason')} />
      <DamTagField calving={calving} inputRef={inputRef} />
      {receipt && !values.damTag ? (
        <SavedCalving
          receipt={receipt}
          today={today}
          onUndone={calving.clearReceipt}
          onAddTwin={() => setValues({ ...values, damTag: receipt.damTag, date: receipt.calving.date })}
        />
      ) : null}
      <CalfSexField />
      <CalfTagField
        herd={herd}
        dam={values.calfTag ? dam : null}
        isOptional
        isLarge
        placeholder={defaultCalfTag}
        hint={defaultCalfTag && !values.calfTag ? `Left blank, the calf is ${defaultCalfTag}.` : null}
      />
      <CalfOutcomeFields />
      <DateField name="date" label="Date" maxDate={today} />
      <CalvingDetailFields />
    </FormScreen>
  );
}

export default function FastCalvingScreen() {
  return <HerdGate>{(herd) => <FastCalving herd={herd} />}</HerdGate>;
}
