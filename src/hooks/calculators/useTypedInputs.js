import { useFormik } from 'formik';
import { useState } from 'react';
import { buildFieldValues, castInputValues } from '../../domain/calculators/inputValues';
import { getErrorMessage } from '../../domain/errors';
import { useServices } from '../useServices';

/**
 * What the user has typed into the `fields` of a calculator, starting from `getSavedValues(settings)`. `typedValues` are
 * cast by `schema`, and each edit stores the settings that `getSettingsChanges(typedValues, settings)` returns.
 * It does not subscribe to the settings, so that its own save does not render the form a second time.
 */
export function useTypedInputs({ fields, schema, getSavedValues, getSettingsChanges }) {
  const { settingsStore } = useServices();
  const [saveErrorMessage, setSaveErrorMessage] = useState(null);
  const [savedValues] = useState(() => getSavedValues(settingsStore.getSnapshot()));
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
      const changes = getSettingsChanges(castInputValues(schema, nextValues), settingsStore.getSnapshot());
      await settingsStore.updateSettings(changes);
      setSaveErrorMessage(null);
    } catch (error) {
      setSaveErrorMessage(getErrorMessage(error));
    }
  }

  const typedValues = castInputValues(schema, formik.values);
  return { formik, fields, schema, typedValues, replaceValues, saveErrorMessage };
}
