import { useFormikContext } from 'formik';
import { Image, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import ErrorNotice from '../../../components/ErrorNotice';
import FieldLayout from '../../../components/forms/FieldLayout';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import { colors, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';

const DENIED_MESSAGES = {
  camera: 'Rimrock is not allowed to use the camera',
  library: 'Rimrock is not allowed to open your photos',
};

/** Takes, picks, replaces or removes the photo. The stored photo changes only when the form is saved. */
export default function PhotoField({ photoPicker }) {
  const { photos, openSystemSettings } = useServices();
  const { values, setValues } = useFormikContext();
  const { pickPhoto, isPicking, deniedSource, errorMessage } = photoPicker;
  const uri = values.pickedPhoto?.uri ?? (values.photoUri && photos.getFileUri(values.photoUri));

  return (
    <FieldLayout label="Photo" isOptional>
      {uri ? (
        <View>
          <Image aria-label="Animal photo" source={{ uri }} style={styles.photo} />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              color={colors.danger}
              onPress={() => setValues({ ...values, photoUri: null, pickedPhoto: null })}
            />
          </View>
        </View>
      ) : null}
      <Columns gap={spacing.sm}>
        <Button
          label="Camera"
          icon="camera"
          variant="outline"
          disabled={isPicking}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          label="Library"
          icon="images"
          variant="outline"
          disabled={isPicking}
          onPress={() => pickPhoto('library')}
        />
      </Columns>
      {deniedSource ? (
        <>
          <Notice
            tone="warning"
            message={DENIED_MESSAGES[deniedSource]}
            detail="Allow it in your phone’s settings, or save without a photo."
          />
          <Button label="Open phone settings" variant="text" onPress={openSystemSettings} />
        </>
      ) : null}
      <ErrorNotice message={errorMessage} />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card, backgroundColor: colors.track },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
