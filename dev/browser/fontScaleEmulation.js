import { Dimensions } from 'react-native';
import { getMaxFontScale } from '../../src/constants/theme';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';
// The native header and the tab bar keep their size on a phone.
const UNSCALED_SELECTOR = 'h1[aria-level="1"], a[role="tab"] *, [aria-hidden="true"][dir="auto"]';

function scaleElement(element, fontScale) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(parseFloat(fontSize)));
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Imitates the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (scaledElements.has(element) || element.matches(UNSCALED_SELECTOR)) continue;
      scaledElements.add(element);
      scaleElement(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
