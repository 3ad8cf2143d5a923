import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 20_000;
// High accuracy uses GPS, where lower ones need cell towers or Wi-Fi. Android's settings dialog is only for
// network location, and declining it would fail the request.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function toPermissionStatus({ granted, status }) {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** expo-location has no timeout option, and waits indefinitely for a fix under a roof. */
function requestPosition() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Permission statuses are 'granted', 'denied' and 'undetermined'. */
export function createLocationService() {
  return {
    getPermissionStatus: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
    /** Resolves to `{ lat, lon }`, or to null without a fix. */
    async getCoordinates() {
      const position = await requestPosition();
      return position && { lat: position.coords.latitude, lon: position.coords.longitude };
    },
  };
}
