import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { formatAlertTiming, getAlertTone } from '../../domain/weather/alerts';
import { removeEnded } from '../../domain/weather/expiry';
import { useCurrentTime } from '../../hooks/useClock';
import { formatElapsedTime } from '../../utils/formatDates';

/** Says that there are no alerts only after a check that succeeded. */
function AlertCheckStatus({ source, hasAlerts, currentTime }) {
  const { status, fetchedAt, isFetching } = source;
  const checkAge = fetchedAt === null ? null : formatElapsedTime(fetchedAt, currentTime);

  if (status === 'offline' || status === 'unavailable') {
    return (
      <Notice
        icon="help-circle"
        message="Could not check for weather alerts"
        detail={checkAge ? `Last checked ${checkAge}` : 'Pull down to try again'}
      />
    );
  }
  if (hasAlerts) return null;

  const isChecking = status === 'loading' || isFetching;
  return (
    <Row gap={6} style={styles.status}>
      <Icon name={isChecking ? 'sync' : 'shield-checkmark'} size={16} />
      <AppText variant="caption">
        {isChecking ? 'Checking for weather alerts…' : `No weather alerts · checked ${checkAge}`}
      </AppText>
    </Row>
  );
}

/** The ranch's alerts. A stored alert stays until it ends, even when a later check fails. */
export default function AlertNotices({ source }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const alerts = removeEnded(source.data ?? [], currentTime);
  return (
    <>
      {alerts.map((alert) => (
        <Notice
          key={alert.id}
          tone={getAlertTone(alert)}
          icon="warning"
          message={`${alert.event} ${formatAlertTiming(alert, currentTime)}`}
          onPress={() => navigation.navigate('WeatherAlert', { alert })}
        />
      ))}
      <AlertCheckStatus source={source} hasAlerts={alerts.length > 0} currentTime={currentTime} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
});
