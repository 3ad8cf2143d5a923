import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AppState, Dimensions, VirtualizedList } from 'react-native';
import { HOUR_MS } from '../../src/constants/durations';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// A list renders rows past its first batch on a timer, which would fire outside act. No test scrolls.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: HOUR_MS };

// The preset's AppState mock records listeners but cannot emit to them.
const appStateListeners = new Set();
AppState.addEventListener = (_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
AppState.emitChange = (state) => appStateListeners.forEach((listener) => listener(state));
