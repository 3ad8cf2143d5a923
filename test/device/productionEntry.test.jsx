import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openTab, waitForTabTransition } from '../support/userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config')({}) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

// Every request fails before it leaves the process, as on a first launch with no signal.
const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

async function renderProductionEntry() {
  require('../../index');
  const RootComponent = registerRootComponent.mock.lastCall[0];
  render(<RootComponent />);
  await screen.findAllByText('Nothing saved yet');
  await waitForTabTransition();
}

test('requests only usda.gov addresses for Markets, with the app’s User-Agent', async () => {
  await renderProductionEntry();
  const requests = fetchMock.mock.calls.map(([request]) => request);
  expect(new Set(requests.map(({ url }) => new URL(url).host.split('.').slice(-2).join('.')))).toEqual(
    new Set(['usda.gov']),
  );
  expect(requests[0].headers.get('User-Agent')).toMatch(/^Rimrock\/\d+\.\d+\.\d+/);
});

test('starts with an empty herd', async () => {
  await renderProductionEntry();
  await openTab('Herd');
  expect(await screen.findByText(/No animals yet/)).toBeOnTheScreen();
});
