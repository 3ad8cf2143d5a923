import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ChangeLabel from '../../../components/ChangeLabel';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';

/** The change of a `headline` from `getHeadline`, with the date of the sale that it is measured against. */
export default function HeadlineChange({ headline: { change, previous }, isInline }) {
  const today = useToday();
  if (!previous) return null;
  const comparison = `vs ${previous.isThin ? 'thin ' : ''}${formatDate(previous.saleDate, today)}`;
  if (isInline) return <ChangeLabel change={change} suffix={comparison} />;
  return (
    <View style={styles.container}>
      <ChangeLabel change={change} />
      <AppText variant="caption">{comparison}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
