import { colors } from '../constants/theme';
import { formatNumber } from '../utils/formatNumbers';
import { roundTo } from '../utils/numbers';
import AppText from './AppText';

/** A rise or fall with its arrow, followed by `suffix` ("on the week"). Renders nothing for a null `change`. */
export default function ChangeLabel({ change, fractionDigits = 2, suffix, align }) {
  if (change === null || change === undefined) return null;
  const direction = Math.sign(roundTo(change, fractionDigits));
  const amount = formatNumber(Math.abs(change), fractionDigits);
  const { text, spokenText, color } = {
    1: { text: `▲ ${amount}`, spokenText: `Up ${amount}`, color: colors.action },
    0: { text: 'Steady', spokenText: 'Steady', color: colors.secondaryText },
    [-1]: { text: `▼ ${amount}`, spokenText: `Down ${amount}`, color: colors.danger },
  }[direction];
  const ending = suffix ? ` ${suffix}` : '';
  return (
    <AppText variant="captionStrong" color={color} align={align} aria-label={spokenText + ending}>
      {text + ending}
    </AppText>
  );
}
