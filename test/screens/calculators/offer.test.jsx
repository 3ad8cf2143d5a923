import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { OFFER_INPUTS } from '../../fixtures/calculatorInputs';
import { renderApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl } from '../../support/userActions';

async function openOffer({ isOnline = false, settings } = {}) {
  const platform = createFakePlatform();
  platform.network.setOnline(isOnline);
  const app = await renderApp({ platform, settings: { offerInputs: OFFER_INPUTS, ...settings } });
  await pressButton('Check an offer');
  return app;
}

test('with my calves set, the buyer’s four numbers give the check', async () => {
  await openOffer({
    settings: { offerInputs: {}, myCalves: { sex: 'heifer', weightLb: 600, headCount: 100 } },
  });
  await enterText('Base price', '400');
  await enterText('Base weight', '575');
  await enterText('Slide', '10');
  await enterText('Shrink', '2');

  expect(screen.getByText('$234,435.60')).toBeOnTheScreen();
  expect(
    screen.getByText('This phone has no recent sale of 550–599 lb heifers to compare with.'),
  ).toBeOnTheScreen();
});

test('a slide typed in dollars a pound gives an explanation and no check', async () => {
  await openOffer();
  await enterText('Slide', '.10');
  expect(await screen.findByText('Enter cents: a ten-cent slide is 10, not .10')).toBeOnTheScreen();
  expect(screen.queryByText(/^The check for/)).not.toBeOnTheScreen();
});

test('a two-way slide raises the price of light calves', async () => {
  await openOffer({ settings: { offerInputs: { ...OFFER_INPUTS, scaleWeightLb: 525, shrinkPct: 0 } } });
  await pressControl('radio', 'Two-way');
  expect(screen.getByText('$405.00/cwt')).toBeOnTheScreen();
});

test('a slide that takes the whole price shows no payment', async () => {
  await openOffer({ settings: { offerInputs: { ...OFFER_INPUTS, slidePerCwt: 100, scaleWeightLb: 1500 } } });
  expect(screen.getByText('No payment')).toBeOnTheScreen();
});

test('the barn price is that of the pay weight, not the scale weight', async () => {
  await openOffer({ isOnline: true });
  expect(await screen.findByText(/^\$[\d,]+ under the Oct 21 sale$/)).toBeOnTheScreen();
  expect(screen.getByText('/cwt · 550–599 lb steers')).toBeOnTheScreen();
});

describe('opening the break-even', () => {
  const settings = { breakEvenInputs: { placementWeightLb: 750 }, daysOnFeed: 180 };

  test('it takes the pay weight and the days to finish it', async () => {
    await openOffer({ settings });
    await pressButton('What can a feedlot pay?');
    expect(screen.getByLabelText('Placement weight')).toHaveDisplayValue('588');
    expect(screen.getByLabelText('Days on feed')).toHaveDisplayValue('254');
  });

  test('edits there keep the saved weight and days', async () => {
    const { services } = await openOffer({ settings });
    await pressButton('What can a feedlot pay?');
    await enterText('Days on feed', '260');
    expect(services.settingsStore.getSnapshot()).toMatchObject(settings);
  });
});

test.each([
  [588, 'This is the heavy end of 550–599 lb, which brings less a pound, so the barn figure runs high.'],
  [555, 'This is the light end of 550–599 lb, which brings more a pound, so the barn figure runs low.'],
])('a pay weight of %i lb says which way its bucket tilts the comparison', async (weightLb, expectedText) => {
  const offerInputs = { ...OFFER_INPUTS, scaleWeightLb: String(weightLb), shrinkPct: '0' };
  await openOffer({ isOnline: true, settings: { offerInputs } });
  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});
