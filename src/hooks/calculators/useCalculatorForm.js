import { useEffect, useState } from 'react';
import { buildFieldValues, validateInputValues } from '../../domain/calculators/inputValues';

// "5" and "55" are out of range on the way to "550", so the edited field shows its error after a pause.
const ERROR_DELAY_MS = 700;

/**
 * Lays the result of `useTypedInputs` over `prefills`, so that a prefill follows its source and never replaces
 * a typed value. `inputs` are the valid numbers, or null. Validation runs during render, because Formik's is
 * asynchronous and would leave the answer one edit behind.
 */
export function useCalculatorForm({ formik, fields, schema, replaceValues, saveErrorMessage }, prefills) {
  const [editedName, setEditedName] = useState(null);
  const values = { ...buildFieldValues(fields, (name) => prefills[name]?.value), ...formik.values };
  const { errors, validValues, inputs } = validateInputValues(schema, values);

  // An input that was never filled in is not marked as wrong. Formik ignores errors equal to its current ones.
  useEffect(() => {
    const visibleErrors = Object.entries(errors).filter(([name]) => name in values && name !== editedName);
    formik.setErrors(Object.fromEntries(visibleErrors));
  });

  const hasDelayedError = editedName in errors;
  useEffect(() => {
    if (!hasDelayedError) return undefined;
    const timer = setTimeout(() => setEditedName(null), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasDelayedError, formik.values]);

  function setValue(name, value) {
    setEditedName(name);
    replaceValues({ ...formik.values, [name]: value });
  }

  function restorePrefill(name) {
    const { [name]: typedText, ...otherValues } = formik.values;
    replaceValues(otherValues);
  }

  return {
    formik,
    fields,
    values,
    prefills,
    errors,
    validValues,
    inputs,
    saveErrorMessage,
    isTyped: (name) => name in formik.values,
    setValue,
    restorePrefill,
    resetValues: () => replaceValues({}),
  };
}
