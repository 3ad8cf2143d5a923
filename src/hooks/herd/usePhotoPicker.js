import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

const PICK_FAILURE_MESSAGE = 'Could not get that photo. Try again, or save without one.';

/** A draft or a temporary file is a convenience, so failing to write or remove one must not block the form. */
const ignoreFailure = () => {};

/**
 * Sets `pickedPhoto` in the animal form's `formik`, and removes its temporary files once it is replaced or the
 * form closes. Android may close the app while the camera is open, so the form's values are stored as
 * `metadata.animalDraft` for that time. With a `draft` from there, it restores them and the new photo.
 */
export function usePhotoPicker({ formik, animalId, draft }) {
  const { photos, herdStore } = useServices();
  const { runAction, isPending, errorMessage } = useAction(PICK_FAILURE_MESSAGE);
  const [deniedSource, setDeniedSource] = useState(null);
  const isInDraftRef = useRef(false);
  const { pickedPhoto } = formik.values;

  useEffect(
    () => () => {
      if (pickedPhoto && !isInDraftRef.current) photos.discardPickedPhoto(pickedPhoto).catch(ignoreFailure);
    },
    [photos, pickedPhoto],
  );

  function storeDraft(animalDraft) {
    isInDraftRef.current = animalDraft !== null;
    return herdStore.updateMetadata({ animalDraft }).catch(ignoreFailure);
  }

  async function receivePhoto(getPhoto) {
    const photo = await getPhoto().finally(() => storeDraft(null));
    if (photo) formik.setFieldValue('pickedPhoto', photo);
  }

  function pickPhoto(source) {
    return runAction(async () => {
      await storeDraft({ animalId, values: formik.values });
      await receivePhoto(async () => {
        const result = await photos.pickPhoto(source);
        setDeniedSource(result.isDenied ? source : null);
        return result.pickedPhoto;
      });
    });
  }

  const restoreDraft = useEffectEvent(() => {
    formik.setValues(draft.values);
    runAction(() => receivePhoto(photos.recoverPickedPhoto));
  });
  useEffect(() => {
    if (draft) restoreDraft();
  }, [draft]);

  return { pickPhoto, isPicking: isPending, deniedSource, errorMessage };
}
