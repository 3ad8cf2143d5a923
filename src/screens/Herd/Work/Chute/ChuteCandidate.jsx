import ChipSelector from '../../../../components/forms/ChipSelector';
import FieldLayout from '../../../../components/forms/FieldLayout';
import Notice from '../../../../components/Notice';
import { SEX_OPTIONS } from '../../../../domain/herd/records';
import TagMatch from '../TagMatch';
import TagSuggestions from '../TagSuggestions';

const CALF_OPTIONS = SEX_OPTIONS.filter(({ value }) => value !== 'cow');
const CASTRATION_OPTIONS = [
  { value: true, label: 'Becomes a steer' },
  { value: false, label: 'Stays a bull' },
];

function describeMismatch(newAnimal) {
  if (!newAnimal) return 'Which one is it?';
  const { tag, dam } = newAnimal;
  return dam ? `No calf has the number ${dam.tag}` : `Tag ${tag} is not in the herd`;
}

function NewSexField({ newAnimal: { tag, dam }, ...selectorProps }) {
  const label = dam ? `Add her calf ${tag} as` : 'Add to the herd as';
  return (
    <FieldLayout label={label}>
      <ChipSelector label={label} options={dam ? CALF_OPTIONS : SEX_OPTIONS} isLarge {...selectorProps} />
    </FieldLayout>
  );
}

/** What the typed tag of an `entry` from `useChuteEntry` resolves to: one animal, several, or none. */
export default function ChuteCandidate({ entry, today }) {
  const { match, newAnimal, setOptions } = entry;
  const suggestions = <TagSuggestions suggestions={entry.suggestions} onChoose={entry.chooseTag} />;
  return (
    <>
      {match ? <TagMatch entry={match} today={today} warning={entry.repeatWarning} /> : null}
      {match ? null : <Notice message={describeMismatch(newAnimal)} />}
      {match ? null : suggestions}
      {newAnimal ? (
        <NewSexField
          newAnimal={newAnimal}
          value={entry.newSex}
          onChange={(newSex) => setOptions({ newSex })}
        />
      ) : null}
      {entry.canCastrate ? (
        <ChipSelector
          label="Steer or bull"
          options={CASTRATION_OPTIONS}
          value={entry.shouldCastrate}
          isLarge
          onChange={(shouldCastrate) => setOptions({ shouldCastrate })}
        />
      ) : null}
      {match ? suggestions : null}
    </>
  );
}
