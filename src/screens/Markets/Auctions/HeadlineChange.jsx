import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ChangeLabel from '../../../components/ChangeLabel';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';

/** The change of a `headline` from `getHeadline`, with the date of the sale that it is measured against. */
export default function HeadlineChange({ headline: { change, previous } }) {
  const today = useToday();
  if (!previous) return null;
  return (
    <View style={styles.container}>
      <ChangeLabel change={change} />
      <AppText variant="caption">
        vs {previous.isThin ? 'thin ' : ''}
        {formatDate(previous.saleDate, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginLeft: 'auto', alignItems: 'flex-end' },
});
