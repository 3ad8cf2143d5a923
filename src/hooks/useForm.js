import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { UserFacingError } from '../domain/errors';
import { useAction } from './useAction';
import { useServices } from './useServices';

const INVALID_FORM_MESSAGE = 'Not saved. Check the fields in red.';
const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * The state of a FormScreen: Formik validation, a single save per submission, and a prompt before edits are
 * discarded. `onSave(values)` receives the values cast by the Yup `schema`. It may throw a UserFacingError
 * with a `field`, which is then shown beside that field.
 */
export function useForm({ initialValues, schema, onSave }) {
  const navigation = useNavigation();
  const { dialogs, haptics } = useServices();
  const { runAction, isPending, errorMessage } = useAction();
  const formik = useFormik({ initialValues, validationSchema: schema });
  const isClosingRef = useRef(false);

  usePreventRemove(formik.dirty, async ({ data }) => {
    if (isClosingRef.current || (await dialogs.showConfirmDialog(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  /** Leaves the screen through `navigate` without the discard prompt. */
  function closeForm(navigate = navigation.goBack) {
    isClosingRef.current = true;
    navigate();
  }

  async function validateAndSave() {
    const errors = await formik.validateForm();
    const invalidFields = Object.keys(errors);
    if (invalidFields.length > 0) {
      formik.setTouched(Object.fromEntries(invalidFields.map((name) => [name, true])), false);
      throw new UserFacingError(INVALID_FORM_MESSAGE);
    }
    try {
      return await onSave(schema.cast(formik.values));
    } catch (error) {
      if (!error.field) throw error;
      formik.setFieldTouched(error.field, true, false);
      formik.setFieldError(error.field, error.message);
      throw new UserFacingError(INVALID_FORM_MESSAGE, { cause: error });
    }
  }

  /** Saves, then calls `onSaved` with the result of `onSave`. The default closes the form. */
  async function saveForm(onSaved = () => closeForm()) {
    if (isClosingRef.current) return;
    await runAction(async () => {
      const result = await validateAndSave();
      haptics.playSuccess();
      onSaved(result);
    });
  }

  const isValidationResolved = errorMessage === INVALID_FORM_MESSAGE && formik.isValid;
  return {
    formik,
    saveForm,
    closeForm,
    isSaving: isPending,
    errorMessage: isValidationResolved ? null : errorMessage,
  };
}
