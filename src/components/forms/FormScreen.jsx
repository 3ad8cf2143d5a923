import { FormikProvider } from 'formik';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../Button';
import Columns from '../Columns';
import ErrorNotice from '../ErrorNotice';
import Screen from '../Screen';

/** A screen of fields for a `form` from `useForm`. Save, a `secondaryButton` and any error stay in view. */
export default function FormScreen({
  form,
  saveLabel = 'Save',
  onSaved,
  secondaryButton,
  isLarge,
  scrollResetKey,
  children,
}) {
  const footer = (
    <>
      <ErrorNotice message={form.errorMessage} />
      <Columns gap={spacing.sm}>
        {secondaryButton}
        <Button
          label={saveLabel}
          isLarge={isLarge}
          isBusy={form.isSaving}
          onPress={() => form.saveForm(onSaved)}
          style={styles.saveButton}
        />
      </Columns>
    </>
  );
  return (
    <FormikProvider value={form.formik}>
      <Screen gap={spacing.lg} footer={footer} scrollResetKey={scrollResetKey}>
        {children}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1 },
});
