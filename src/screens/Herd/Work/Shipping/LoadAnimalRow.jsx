import { getLabelledClearDate } from '../../../../domain/herd/withdrawal';
import { formatDate } from '../../../../utils/formatDates';
import AnimalRow from '../../AnimalRow';

/** An `entry` of `checkLoad`. One in withdrawal shows its last day in place of the description. */
export default function LoadAnimalRow({ entry, today, ...rowProps }) {
  const { animal, withdrawal } = entry;
  const clearDate = withdrawal && getLabelledClearDate(withdrawal);
  const subtitle = clearDate ? `Through ${formatDate(clearDate, today)}` : undefined;
  return (
    <AnimalRow animal={animal} withdrawal={withdrawal} today={today} subtitle={subtitle} {...rowProps} />
  );
}
