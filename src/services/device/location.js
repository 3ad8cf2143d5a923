import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 20_000;

function toPermissionStatus({ granted, status }) {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** expo-location has no timeout option, and waits indefinitely for a fix under a roof. */
function requestPosition() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    // High accuracy uses GPS. Lower accuracies need cell towers or Wi-Fi, which rangeland often lacks.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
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
