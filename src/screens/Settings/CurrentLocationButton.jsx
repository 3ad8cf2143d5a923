import { useState } from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import { UserFacingError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const NO_FIX_MESSAGE = 'No GPS fix. Step outside and try again, or type the coordinates.';

/** Asks for the location permission in context, and passes the phone's `{ lat, lon }` to `onLocate`. */
export default function CurrentLocationButton({ onLocate }) {
  const { location, openSystemSettings } = useServices();
  const { runAction, isPending, errorMessage } = useAction(NO_FIX_MESSAGE);
  const [isDenied, setIsDenied] = useState(false);

  async function locatePhone() {
    const isGranted = (await location.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    if (!isGranted) return;
    const coordinates = await location.getCoordinates();
    if (!coordinates) throw new UserFacingError(NO_FIX_MESSAGE);
    onLocate(coordinates);
  }

  return (
    <>
      <Button
        label="Use current location"
        icon="navigate"
        variant="outline"
        isBusy={isPending}
        onPress={() => runAction(locatePhone)}
      />
      {isDenied ? (
        <Notice
          tone="warning"
          message="Location off — enable in Settings"
          detail="Or type the coordinates below."
          onPress={openSystemSettings}
        />
      ) : null}
      <ErrorNotice message={errorMessage} />
    </>
  );
}
