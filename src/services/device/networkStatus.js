import NetInfo from '@react-native-community/netinfo';
import { createObservable } from '../observable';

/** The snapshot is false while the phone has no network connection. An unknown state counts as online. */
export function createNetworkStatus() {
  const { getSnapshot, subscribe, setValue } = createObservable(true);
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => setValue(state.isConnected !== false));
  return { getSnapshot, subscribe };
}
