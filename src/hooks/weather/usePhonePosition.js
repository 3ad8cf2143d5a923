import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../constants/durations';
import { useServices } from '../useServices';

const PERMISSION_QUERY_KEY = ['locationPermission'];
// Saves the battery when the user moves between the weather screens.
const POSITION_MAX_AGE_MS = MINUTE_MS;

function getPositionStatus(permissionQuery, positionQuery) {
  if (permissionQuery.isPending) return 'checking';
  if (permissionQuery.data !== 'granted') return permissionQuery.data ?? 'undetermined';
  if (positionQuery.isPending || positionQuery.isFetching) return 'locating';
  return positionQuery.data?.coordinates ? 'located' : 'noFix';
}

/**
 * Returns `{ status, isGranted, coordinates, requestPermission, refresh }`. `status` is 'checking', 'undetermined',
 * 'denied', 'locating', 'noFix' or 'located'. The permission and the position are read again when the screen
 * regains focus or the app returns to the foreground, and never while another screen is open.
 */
export function usePhonePosition() {
  const { location, cache, clock } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  const permissionQuery = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermissionStatus(),
    enabled: isFocused,
  });
  const isGranted = permissionQuery.data === 'granted';

  const positionQuery = useQuery({
    queryKey: ['phonePosition'],
    queryFn: async () => ({ coordinates: await location.getCoordinates(), fetchedAt: clock.now() }),
    enabled: isFocused && isGranted,
    staleTime: ({ state }) => (cache.isEntryFresh(state.data, POSITION_MAX_AGE_MS) ? Infinity : 0),
  });

  async function requestPermission() {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await location.requestPermission());
  }

  async function refresh() {
    const { data: permission } = await permissionQuery.refetch();
    if (permission === 'granted') await positionQuery.refetch({ cancelRefetch: false });
  }

  return {
    status: getPositionStatus(permissionQuery, positionQuery),
    isGranted,
    coordinates: positionQuery.data?.coordinates ?? null,
    requestPermission,
    refresh,
  };
}
