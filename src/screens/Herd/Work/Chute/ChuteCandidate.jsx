import ChipSelector from '../../../../components/forms/ChipSelector';
import FieldLayout from '../../../../components/forms/FieldLayout';
import Notice from '../../../../components/Notice';
import { SEX_LABELS, toOptions } from '../../../../domain/herd/records';
import TagMatch from '../TagMatch';
import TagSuggestions from '../TagSuggestions';

const SEX_OPTIONS = toOptions(SEX_LABELS);
const CASTRATION_OPTIONS = [
  { value: true, label: 'Becomes a steer' },
  { value: false, label: 'Stays a bull' },
];

/** What the typed tag of an `entry` from `useChuteEntry` resolves to: one animal, several, or none. */
export default function ChuteCandidate({ entry, today }) {
  const { match, isUnknown, text, setOptions } = entry;
  return (
    <>
      {match ? <TagMatch entry={match} today={today} warning={entry.repeatWarning} /> : null}
      {entry.canCastrate ? (
        <ChipSelector
          label="Steer or bull"
          options={CASTRATION_OPTIONS}
          value={entry.shouldCastrate}
          isLarge
          onChange={(shouldCastrate) => setOptions({ shouldCastrate })}
        />
      ) : null}
      {match ? null : (
        <Notice message={isUnknown ? `Tag ${text.trim()} is not in the herd` : 'Which one is it?'} />
      )}
      <TagSuggestions suggestions={entry.suggestions} onChoose={entry.chooseTag} />
      {isUnknown ? (
        <FieldLayout label="Add to the herd as">
          <ChipSelector
            label="Add to the herd as"
            options={SEX_OPTIONS}
            value={entry.newSex}
            isLarge
            onChange={(newSex) => setOptions({ newSex })}
          />
        </FieldLayout>
      ) : null}
    </>
  );
}
