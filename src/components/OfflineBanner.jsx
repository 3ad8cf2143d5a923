import { StyleSheet } from 'react-native';
import { useToday } from '../hooks/useClock';
import { toDateString } from '../utils/dates';
import { formatDate } from '../utils/formatDates';
import Notice from './Notice';

/** Names the date of the oldest stored data among the `sources` that cannot be reached. */
export default function OfflineBanner({ sources }) {
  const today = useToday();
  const fetchTimes = sources
    .filter((source) => source.status === 'offline' && source.fetchedAt !== null)
    .map((source) => source.fetchedAt);
  if (fetchTimes.length === 0) return null;

  const oldestDate = toDateString(Math.min(...fetchTimes));
  const hasCurrentSource = sources.some((source) => source.status === 'ready' && !source.isFetching);
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={`Offline — showing data from ${formatDate(oldestDate, today)}`}
      detail={hasCurrentSource ? 'Only some sources are out of reach. The others are current.' : null}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingVertical: 9 },
});
