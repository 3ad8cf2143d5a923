import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChangeLabel from '../../components/ChangeLabel';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDate } from '../../utils/formatDates';
import { formatUsd } from '../../utils/formatNumbers';

const NO_DATA_TEXT_BY_STATUS = {
  loading: 'Loading…',
  offline: 'Nothing saved yet',
  unavailable: 'Source unavailable',
};

/** One price with its change on the week, from `getChange(source.data)`, or the reason that there is none. */
export default function WeeklyChangeRow({
  title,
  source,
  getChange,
  fractionDigits = 2,
  emptyText = 'No price reported',
  onPress,
}) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const hasData = source.data !== null && source.status !== 'unavailable';
  const weeklyChange = hasData ? getChange(source.data) : null;
  if (!weeklyChange) {
    return (
      <ListRow
        title={title}
        subtitle={hasData ? emptyText : NO_DATA_TEXT_BY_STATUS[source.status]}
        onPress={onPress}
      />
    );
  }

  const { label, price, date, change, changeSince } = weeklyChange;
  const comparisonText = changeSince ? ` vs ${formatDate(changeSince, today)}` : ', no earlier week saved';
  return (
    <Touchable onPress={onPress} style={[styles.row, !isLargeText && styles.horizontal]}>
      <View style={!isLargeText && styles.description}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="caption">{formatDate(date, today) + comparisonText}</AppText>
      </View>
      <Row isSpread>
        <View style={!isLargeText && styles.figures}>
          <AppText variant="title" isTabular>
            {formatUsd(price, fractionDigits)}
          </AppText>
          <ChangeLabel change={change} fractionDigits={fractionDigits} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 10 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
