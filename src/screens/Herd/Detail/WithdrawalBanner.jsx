import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { colors, radii, spacing } from '../../../constants/theme';
import { getLabelledClearDate, getSaleWithdrawal, getWithdrawalLabel } from '../../../domain/herd/withdrawal';
import { countDaysBetween } from '../../../utils/dates';
import { formatDate } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';

/** Warns while `animal` cannot be sold on `date`, which includes the clear date itself. */
export default function WithdrawalBanner({ animal, date, today }) {
  const withdrawal = getSaleWithdrawal(animal, date);
  if (!withdrawal) return null;

  const { meatClearDate, milkClearDate } = withdrawal;
  const clearDate = getLabelledClearDate(withdrawal);
  const dayCount = countDaysBetween(date, clearDate);
  const remainingTime = dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'last day';
  return (
    <Row accessible gap={spacing.md} style={styles.banner}>
      <Icon name="hand-left" size={30} color={colors.inverseText} />
      <View style={styles.text}>
        <AppText variant="title" color={colors.inverseText}>
          {`Do not ${meatClearDate ? 'sell' : 'use milk'} through ${formatDate(clearDate, today)}`}
        </AppText>
        <AppText color={colors.inverseText}>{`${getWithdrawalLabel(withdrawal)} · ${remainingTime}`}</AppText>
        {meatClearDate && milkClearDate ? (
          <AppText color={colors.inverseText}>{`Milk through ${formatDate(milkClearDate, today)}`}</AppText>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.danger },
  text: { flex: 1 },
});
