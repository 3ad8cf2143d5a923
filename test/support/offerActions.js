/** Types `numbers` into the offer from the focused field on, with the keyboard's Next key between them. */
export async function typeOffer(page, numbers) {
  for (const number of numbers) {
    // react-native-web selects a focused field's text in a timer, which would erase keys typed before it.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type(number);
    await page.keyboard.press('Enter');
  }
}

/** "$400 at 575, ten-cent slide, two percent shrink", then a scale weight of 600 lb and 100 head. */
export const SPOKEN_OFFER = ['400', '575', '10', '2', '600', '100'];
