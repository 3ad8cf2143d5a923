// Controls bound by `name` to the enclosing Formik form. Each takes `label`, `hint` and `isOptional`, and
// passes its other props to the control.
import { useField } from 'formik';
import CheckRow from './CheckRow';
import ChipSelector from './ChipSelector';
import DateInput from './DateInput';
import FieldLayout from './FieldLayout';
import InputBox from './InputBox';
import Select from './Select';

function BoundField({ control: Control, name, label, hint, isOptional, onChange, ...controlProps }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const visibleError = touched ? error : undefined;

  function handleChange(nextValue) {
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <FieldLayout label={label} hint={hint} isOptional={isOptional} error={visibleError}>
      <Control
        label={label}
        value={value}
        isInvalid={Boolean(visibleError)}
        onChange={handleChange}
        onBlur={() => setTouched(true)}
        {...controlProps}
      />
    </FieldLayout>
  );
}

function TextControl({ onChange, ...inputProps }) {
  return <InputBox onChangeText={onChange} {...inputProps} />;
}

export function TextField(props) {
  return <BoundField control={TextControl} {...props} />;
}

/** Holds the typed text; `createNumberSchema` casts it. */
export function NumberField({ isInteger, ...props }) {
  const keyboardType = isInteger ? 'number-pad' : 'decimal-pad';
  return <TextField keyboardType={keyboardType} returnKeyType="done" selectTextOnFocus {...props} />;
}

export function ChipField(props) {
  return <BoundField control={ChipSelector} {...props} />;
}

export function SelectField(props) {
  return <BoundField control={Select} {...props} />;
}

export function DateField(props) {
  return <BoundField control={DateInput} {...props} />;
}

export function CheckField({ name, label, hint }) {
  const [{ value }, , { setValue }] = useField(name);
  return <CheckRow title={label} subtitle={hint} isChecked={value} onChange={setValue} />;
}
