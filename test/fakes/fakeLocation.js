export const LOCATION_MODES = ['undetermined', 'granted', 'denied', 'noFix'];

/** In the 'undetermined' mode, a permission request is granted. */
export function createFakeLocation(initialCoordinates) {
  let mode = 'undetermined';
  let coordinates = initialCoordinates;
  const getPermissionStatus = async () => (mode === 'noFix' ? 'granted' : mode);

  return {
    getPermissionStatus,
    requestPermission() {
      if (mode === 'undetermined') mode = 'granted';
      return getPermissionStatus();
    },
    getCoordinates: async () => (mode === 'granted' ? coordinates : null),
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setCoordinates(nextCoordinates) {
      coordinates = nextCoordinates;
    },
  };
}
