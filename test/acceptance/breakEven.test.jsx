import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fakePlatform';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

test('check 7: the break-even matches the formula, with no market data', async () => {
  const platform = createFakePlatform();
  platform.network.setOnline(false);
  await renderApp({ platform });
  await pressButton('Break-even');

  await enterText('Placement weight', '550');
  await enterText('Finish weight', '1,400');
  await enterText('Fed price', '$190');
  await enterText('Corn price', '4.50');
  await enterText('Feed conversion', '6');
  await enterText('Non-feed cost', '150');
  await enterText('Interest rate', '0');
  await enterText('Death loss', '0');

  expect(screen.getByText('$381.85')).toBeOnTheScreen();
  expect(screen.getByText('$2,100.18 a head at 550 lb')).toBeOnTheScreen();
});
