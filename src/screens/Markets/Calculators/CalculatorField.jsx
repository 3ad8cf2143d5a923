import { View } from 'react-native';
import { ChipField, NumberField } from '../../../components/forms/fields';
import { formatInputNumber } from '../../../domain/calculators/inputValues';
import FieldAction from './FieldAction';

const MAX_INPUT_LENGTH = 10;

function buildRestoreAction(form, name) {
  const prefill = form.prefills[name];
  if (!prefill?.source || !form.isTyped(name)) return null;
  return {
    label: `Use ${formatInputNumber(prefill.value, form.fields[name].fractionDigits)}`,
    detail: prefill.source,
    onPress: () => form.restorePrefill(name),
  };
}

/**
 * The input `name` of a `form` from `useCalculatorForm`. A prefilled number names its source, and once typed
 * over it offers the prefill back. Otherwise it shows `action`, the props of a FieldAction, if there is one.
 */
export default function CalculatorField({ form, name, hint, action, ...inputProps }) {
  const { fractionDigits, ...fieldProps } = form.fields[name];
  const value = form.values[name] ?? '';
  const boundProps = { ...fieldProps, name, value, onChange: (nextValue) => form.setValue(name, nextValue) };
  if (fieldProps.options) return <ChipField {...boundProps} hint={hint} />;

  const prefillSource = form.isTyped(name) ? null : form.prefills[name]?.source;
  const shownAction = buildRestoreAction(form, name) ?? action;
  return (
    <View>
      <NumberField
        {...boundProps}
        hint={hint ?? prefillSource}
        maxLength={MAX_INPUT_LENGTH}
        {...inputProps}
      />
      {shownAction ? <FieldAction {...shownAction} /> : null}
    </View>
  );
}
