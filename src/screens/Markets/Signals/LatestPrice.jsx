import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ChangeLabel from '../../../components/ChangeLabel';
import Figure from '../../../components/Figure';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';
import { formatChangeSince } from './signalText';

/** A price from `getLatestPrice`, with its change and its date. */
export default function LatestPrice({ label, latest, datePrefix, variant }) {
  const today = useToday();
  return (
    <View>
      <AppText variant="caption">{label}</AppText>
      {latest ? (
        <>
          <Figure value={formatUsd(latest.price)} unit="/cwt" variant={variant} />
          <ChangeLabel change={latest.change} suffix={formatChangeSince(latest, today)} />
          <AppText variant="caption">{`${datePrefix} ${formatDate(latest.date, today)}`}</AppText>
        </>
      ) : (
        <AppText variant="bodyStrong">No trade reported</AppText>
      )}
    </View>
  );
}
