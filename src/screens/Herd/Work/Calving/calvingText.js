import { CALF_SEX_LABELS } from '../../../../domain/herd/records';
import { formatDate } from '../../../../utils/formatDates';
import { joinDetails } from '../../../../utils/formatText';

/** "Bull calf 412-27 · Mar 12", with the loss of a calf that was born dead or has a `lossDate`. */
export function describeCalving({ calfSex, calfTag, date, isBornDead, lossDate }, today) {
  return joinDetails([
    `${CALF_SEX_LABELS[calfSex]} calf ${calfTag}`.trim(),
    formatDate(date, today),
    isBornDead ? 'born dead' : lossDate && `died ${formatDate(lossDate, today)}`,
  ]);
}
