import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { BREAK_EVEN_INPUTS } from '../../fixtures/calculatorInputs';
import { renderApp, restartApp } from '../../support/renderApp';
import { enterText, pressButton, pressDialogButton } from '../../support/userActions';

const { daysOnFeed, ...breakEvenInputs } = BREAK_EVEN_INPUTS;
const FED_PRICE_SOURCE = 'USDA expected price, Mar 2027, as of Oct 21';

async function openBreakEven({ isOnline = false, settings = { breakEvenInputs, daysOnFeed } } = {}) {
  const platform = createFakePlatform();
  platform.network.setOnline(isOnline);
  const app = await renderApp({ platform, settings });
  await pressButton('Break-even');
  return app;
}

describe('prefills', () => {
  test('both prices are prefilled and name their source', async () => {
    await openBreakEven({ isOnline: true, settings: {} });
    expect(await screen.findByText(FED_PRICE_SOURCE)).toBeOnTheScreen();
    expect(await screen.findByText('CBOT futures, Dec 2026, as of Oct 21')).toBeOnTheScreen();
    expect(screen.getByText('A feedlot can pay up to')).toBeOnTheScreen();
  });

  test('the fed price follows the days on feed', async () => {
    await openBreakEven({ isOnline: true, settings: {} });
    await enterText('Days on feed', '240');
    expect(await screen.findByText(/^USDA expected price, Jun 2027/)).toBeOnTheScreen();
  });

  test('a quote that arrives leaves a typed price alone, until the user takes it', async () => {
    const { platform } = await openBreakEven({ settings: {} });
    await enterText('Fed price', '190');
    await act(async () => platform.network.setOnline(true));
    const restoreName = new RegExp(`^Use [\\d.]+, ${FED_PRICE_SOURCE}`);
    await screen.findByRole('button', { name: restoreName });
    expect(screen.getByLabelText('Fed price')).toHaveDisplayValue('190');

    await pressButton(restoreName);
    expect(screen.getByLabelText('Fed price')).toHaveDisplayValue(/^2\d\d\.\d\d$/);
  });

  test('without market data it asks for the fed price', async () => {
    await openBreakEven({ settings: {} });
    expect(screen.getByText('Enter fed price')).toBeOnTheScreen();
  });
});

describe('the answer', () => {
  test('an invalid input removes it at once and is explained beside its field', async () => {
    await openBreakEven();
    await enterText('Finish weight', '500');
    expect(screen.queryByText('$381.85')).not.toBeOnTheScreen();
    expect(
      await screen.findByRole('alert', { name: 'Must be more than the placement weight' }),
    ).toBeOnTheScreen();
  });

  test('costs above revenue give no bid', async () => {
    await openBreakEven();
    await enterText('Fed price', '30');
    expect(screen.getByText('No bid at these costs')).toBeOnTheScreen();
  });

  test('it stays, and so does the input being typed in, when the keyboard opens', async () => {
    await openBreakEven();
    const input = screen.getByLabelText('Death loss');
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 544 } }),
    );
    expect(screen.getByText('$381.85')).toBeOnTheScreen();
    expect(input).toBeOnTheScreen();
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });
});

describe('saving', () => {
  test('one tap sets the shared days on feed for a plausible gain', async () => {
    const { services } = await openBreakEven();
    await pressButton('Use 283 days, For 3.0 lb a day');
    expect(screen.getByText('Gain of 3.0 lb a day')).toBeOnTheScreen();
    expect(services.settingsStore.getSnapshot().daysOnFeed).toBe(283);
  });

  test('typed inputs survive a restart', async () => {
    const { platform } = await openBreakEven();
    await enterText('Corn price', '5.1');
    await restartApp(platform);
    await pressButton('Break-even');
    expect(screen.getByLabelText('Corn price')).toHaveDisplayValue('5.10');
  });

  test('a failed save is shown, and the calculator keeps working', async () => {
    const { platform } = await openBreakEven();
    platform.storage.failWritesAfter(0);
    await enterText('Non-feed cost', '205');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('$371.85')).toBeOnTheScreen();
  });

  test('Reset returns to the defaults once confirmed', async () => {
    await openBreakEven();
    await pressButton('Reset');
    await pressDialogButton('Start over');
    expect(screen.getByLabelText('Placement weight')).toHaveDisplayValue('800');
  });
});
