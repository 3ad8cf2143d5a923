import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { isForecastOutdated } from '../../domain/weather/hourlyForecast';
import { useCurrentTime } from '../../hooks/useClock';
import { formatElapsedTime } from '../../utils/formatDates';

/** The time since NWS issued `snapshot`, which can be long before the phone downloaded it. */
export default function ForecastAge({ snapshot, color }) {
  const currentTime = useCurrentTime();
  const message = `NWS forecast issued ${formatElapsedTime(Date.parse(snapshot.updatedAt), currentTime)}`;
  if (isForecastOutdated(snapshot, currentTime)) {
    return (
      <Notice
        tone="warning"
        icon="time"
        message={message}
        detail="The weather may have changed."
        style={styles.age}
      />
    );
  }
  return (
    <AppText variant="caption" color={color} style={styles.age}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  age: { marginTop: spacing.sm },
});
