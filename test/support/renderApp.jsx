import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import FakeDatePicker from '../fakes/FakeDatePicker';
import FakeDialogHost from '../fakes/FakeDialogHost';
import { createFakePlatform } from '../fakes/fakePlatform';
import { openTab, waitForTabTransition } from './userActions';

/**
 * Starts the whole app on a fake `platform`, stores `settings` first, and opens `tab`.
 * `prepare(services)` runs before the first render. Resolves to `{ platform, services }`.
 */
export async function renderApp({ platform = createFakePlatform(), settings, prepare, tab } = {}) {
  const services = createServices({ DatePicker: FakeDatePicker, ...platform });
  if (settings) await services.settingsStore.updateSettings(settings);
  await prepare?.(services);
  render(
    <>
      <App services={services} />
      <FakeDialogHost dialogs={platform.dialogs} />
    </>,
  );
  await screen.findByLabelText('Markets tab');
  await waitForTabTransition();
  if (tab) await openTab(tab);
  return { platform, services };
}

/** Closes the app and starts it again with only what `platform` stored. */
export function restartApp(platform, options) {
  screen.unmount();
  return renderApp({ platform, ...options });
}

/** Sends the app to the background and back to the foreground. */
export async function resumeApp() {
  for (const state of ['background', 'active']) {
    await act(async () => AppState.emitChange(state));
  }
}
