import { useFormik } from 'formik';
import { useState } from 'react';
import { buildFieldValues, castInputValues } from '../../domain/calculators/inputValues';
import { getErrorMessage } from '../../domain/errors';
import { useServices } from '../useServices';

/**
 * What the user has typed into the `fields` of a calculator, starting from `savedValues`. `typedValues` are
 * cast by `schema`, and each edit stores the settings that `getSettingsChanges(typedValues)` returns.
 */
export function useTypedInputs({ fields, schema, savedValues, getSettingsChanges }) {
  const { settingsStore } = useServices();
  const [saveErrorMessage, setSaveErrorMessage] = useState(null);
  const formik = useFormik({
    initialValues: buildFieldValues(fields, (name) => savedValues[name]),
    // There is no submit, so `useCalculatorForm` validates and decides when an error shows.
    initialTouched: buildFieldValues(fields, () => true),
    validateOnChange: false,
    validateOnBlur: false,
  });

  async function replaceValues(nextValues) {
    formik.setValues(nextValues);
    try {
      await settingsStore.updateSettings(getSettingsChanges(castInputValues(schema, nextValues)));
      setSaveErrorMessage(null);
    } catch (error) {
      setSaveErrorMessage(getErrorMessage(error));
    }
  }

  const typedValues = castInputValues(schema, formik.values);
  return { formik, fields, schema, typedValues, replaceValues, saveErrorMessage };
}
