import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import FakeDialogHost from '../test/fakes/FakeDialogHost';
import { applyUrlScenario } from './browser/urlScenario';
import DevMenu from './DevMenu';
import { createDevPlatform } from './devPlatform';
import { clearDevStorage, startDevServices } from './devServices';

const isBrowser = Platform.OS === 'web';
const platform = createDevPlatform();
const initialSeed = isBrowser ? applyUrlScenario(platform) : 'ranch';

/** The app on sample data, with a menu that puts the fakes in each failure state. */
export default function DevApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    startDevServices(platform, initialSeed).then(setServices);
  }, []);

  async function restartApp(seed) {
    setServices(null);
    if (seed) await clearDevStorage(platform);
    setServices(await startDevServices(platform, seed));
  }

  return (
    <SafeAreaProvider>
      {services ? <App services={services} /> : null}
      {services ? <DevMenu platform={platform} onRestart={restartApp} /> : null}
      {isBrowser ? <FakeDialogHost dialogs={platform.dialogs} /> : null}
    </SafeAreaProvider>
  );
}
