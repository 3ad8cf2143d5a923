import { screen } from '@testing-library/react-native';
import { SAMPLE_SETTINGS } from '../../dev/sampleData/sampleSettings';
import { createFakePlatform } from '../fakes/fakePlatform';
import { renderApp } from '../support/renderApp';

test('check 9: with location denied, the ranch card loads and the current card shows the enable message', async () => {
  const platform = createFakePlatform();
  platform.location.setMode('denied');
  await renderApp({ platform, settings: SAMPLE_SETTINGS, tab: 'Weather' });

  expect(await screen.findByText('Sample Ranch · Park County')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+°F$/)).toBeOnTheScreen();
  expect(await screen.findByText('Location off — enable in Settings')).toBeOnTheScreen();
});
