import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Sparkline from '../../../components/charts/Sparkline';
import { formatMonth } from '../../../utils/formatDates';
import ShareHeadline from './ShareHeadline';

export default function ShareTile({ months, onPress }) {
  const latest = months.at(-1);
  return (
    <Card onPress={onPress}>
      <ShareHeadline
        caption={`Your share of the beef dollar · ${formatMonth(latest.month)}`}
        shareMonth={latest}
        variant="figure"
      >
        <Sparkline values={months.map((month) => month.sharePct)} style={styles.sparkline} />
      </ShareHeadline>
    </Card>
  );
}

const styles = StyleSheet.create({
  sparkline: { flexGrow: 1, flexBasis: 56, maxWidth: 110, marginLeft: 'auto' },
});
