import { hasEnded } from './expiry';
import { formatWeekdayTime } from './timestamps';

/** "until Fri 6 AM", or "from Thu 6 PM until Fri 6 AM" for an alert that has not begun at `time`. */
export function formatAlertTiming(alert, time) {
  if (hasEnded(alert, time)) return `ended ${formatWeekdayTime(alert.end)}`;
  const ending = `until ${alert.end === null ? 'further notice' : formatWeekdayTime(alert.end)}`;
  const isPending = alert.start !== null && Date.parse(alert.start) > time;
  return isPending ? `from ${formatWeekdayTime(alert.start)} ${ending}` : ending;
}

export function getAlertTone(alert) {
  return alert.severity === 'Extreme' || alert.severity === 'Severe' ? 'danger' : 'warning';
}
