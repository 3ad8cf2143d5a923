import Notice from '../../../components/Notice';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import SummaryHero from './SummaryHero';

const MAX_LISTED_LINK_COUNT = 6;

function describeLinks(damLinks) {
  const links = damLinks
    .slice(0, MAX_LISTED_LINK_COUNT)
    .map(({ animal, dam }) => `${animal.tag} to dam ${dam.tag}`);
  const overflowCount = damLinks.length - links.length;
  return links.join(', ') + (overflowCount > 0 ? ` and ${formatNumber(overflowCount)} more` : '');
}

function describeTotal({ animals, damLinks }) {
  if (animals.length > 0) return formatCount(animals.length, 'animal');
  return damLinks.length > 0 ? `${formatNumber(damLinks.length)} to link` : 'Nothing to add';
}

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
  return (
    <>
      <SummaryHero overline={fileName} value={describeTotal(plan)} detail={describeRows(plan)} />
      {children}
      {plan.damLinks.length > 0 ? (
        <Notice
          tone="water"
          icon="link"
          message={`Dam found for ${formatCount(plan.damLinks.length, 'animal')} already in your herd`}
          detail={describeLinks(plan.damLinks)}
        />
      ) : null}
      {plan.animals.length > 0 ? (
        <Notice
          tone="warning"
          message="Treatments and withdrawal dates are not imported."
          detail="These animals show no withdrawal until you add their treatments."
        />
      ) : null}
      {plan.unlinkedDamCount > 0 ? (
        <Notice
          message={`No dam matches for ${formatCount(plan.unlinkedDamCount, 'animal')}`}
          detail="The dam’s tag goes in the notes. To link them, import your cows, then this file again."
        />
      ) : null}
      {plan.partialBirthDateCount > 0 ? (
        <Notice
          message={`No day of birth for ${formatCount(plan.partialBirthDateCount, 'animal')}`}
          detail="The month, season or year goes in the notes, and the date of birth stays unknown."
        />
      ) : null}
    </>
  );
}
