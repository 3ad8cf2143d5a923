import Notice from '../../../components/Notice';
import { joinDetails } from '../../../domain/herd/animalText';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import SummaryHero from './SummaryHero';

function describeRows({ animals, existingCount, rejectedRows }) {
  return joinDetails([
    animals.length > 0 && 'Ready to add',
    existingCount > 0 && `${formatNumber(existingCount)} already in your herd`,
    rejectedRows.length > 0 && `${formatCount(rejectedRows.length, 'row')} left out`,
  ]);
}

/** The result of the `preview` in figures, then `children`, then what the import cannot carry over. */
export default function ImportSummary({ preview, children }) {
  const { fileName, plan } = preview;
  const animalCount = plan.animals.length;
  return (
    <>
      <SummaryHero
        overline={fileName}
        value={animalCount > 0 ? formatCount(animalCount, 'animal') : 'Nothing to add'}
        detail={describeRows(plan)}
      />
      {children}
      {animalCount > 0 ? (
        <Notice
          tone="warning"
          message="Treatments and withdrawal dates are not imported."
          detail="These animals show no withdrawal until you add their treatments."
        />
      ) : null}
      {plan.unlinkedDamCount > 0 ? (
        <Notice
          message={`No dam matches for ${formatCount(plan.unlinkedDamCount, 'animal')}`}
          detail="The dam’s tag goes in the notes. To link them, import your cows first."
        />
      ) : null}
      {plan.birthYearCount > 0 ? (
        <Notice
          message={`Only a birth year for ${formatCount(plan.birthYearCount, 'animal')}`}
          detail="The year goes in the notes, and the date of birth stays unknown."
        />
      ) : null}
    </>
  );
}
