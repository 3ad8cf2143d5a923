import { formatDateAs } from '../../../utils/formatDates';

/** "Oct 21, 2026, 9:30 AM" for an ISO `timestamp`. */
export function formatTimestamp(timestamp) {
  return formatDateAs(Date.parse(timestamp), 'MMM d, yyyy, h:mm a');
}
