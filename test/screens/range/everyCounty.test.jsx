import { act, screen } from '@testing-library/react-native';
import { COUNTIES } from '../../../src/constants/counties';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { renderApp } from '../../support/renderApp';

const SOURCE_LINES = [/^Drought Monitor · /, /^NRCS/, /^NOAA · /, /^USDA · /, /^USGS/];
const TIMEOUT_MS = 300_000;

test(
  'every county renders its five conditions',
  async () => {
    const platform = createFakePlatform({ now: '2027-01-15T09:30:00-07:00' });
    const { services } = await renderApp({ platform, tab: 'Range' });

    for (const { fips, name } of COUNTIES) {
      await act(() => services.settingsStore.updateSettings({ county: fips }));
      expect(screen.getByText(`${name} County, Montana`)).toBeOnTheScreen();
      for (const sourceLine of SOURCE_LINES) expect(await screen.findByText(sourceLine)).toBeOnTheScreen();
    }
  },
  TIMEOUT_MS,
);
