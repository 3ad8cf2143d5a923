import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import StatusCard from './StatusCard';

const TITLE = 'Current location';

/** Returns the `{ icon, message, actionLabel, task }` that explains a missing forecast, or null. */
function describeStatus({ position, forecast, isCurrent }, openSystemSettings) {
  switch (position.status) {
    case 'undetermined':
      return {
        icon: 'navigate-outline',
        message:
          'See the forecast where you are. Only the National Weather Service gets your rough position.',
        actionLabel: 'Use my location',
        task: position.requestPermission,
      };
    case 'denied':
      return {
        icon: 'navigate-outline',
        message: 'Location off — enable in Settings',
        actionLabel: 'Open phone settings',
        task: openSystemSettings,
      };
    case 'noFix':
      return {
        icon: 'locate',
        message: 'No GPS fix. Check that location is on, and step into the open.',
        actionLabel: 'Find me again',
        task: position.refresh,
      };
    default:
      if (!forecast) return { icon: 'locate', message: 'Finding your position…' };
      if (forecast.isOutsideCoverage)
        return {
          icon: 'earth',
          message: 'You are outside the area that the National Weather Service covers.',
        };
      // The last known forecast stays alone during a new fix, so that the page does not jump.
      if (isCurrent || position.status === 'locating') return null;
      return { icon: 'cloud-offline', message: 'No signal to get a forecast for this spot.' };
  }
}

/**
 * Renders the state of the phone's position, and `children(title)` when `current` from `useCurrentWeather` has a
 * forecast. The two appear together while the forecast is that of the last known location.
 */
export default function CurrentLocationState({ current, children }) {
  const { openSystemSettings } = useServices();
  const { runAction, errorMessage } = useAction('The phone did not respond. Try again.');
  const status = describeStatus(current, openSystemSettings);
  const hasForecast = current.forecast !== null && !current.forecast.isOutsideCoverage;
  return (
    <>
      {status ? (
        <StatusCard icon={status.icon} title={TITLE} message={status.message}>
          {status.task ? (
            <Button label={status.actionLabel} variant="outline" onPress={() => runAction(status.task)} />
          ) : null}
        </StatusCard>
      ) : null}
      <ErrorNotice message={errorMessage} />
      {hasForecast ? children(current.isCurrent ? TITLE : 'Last known location') : null}
    </>
  );
}
