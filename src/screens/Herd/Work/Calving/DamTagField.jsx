import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import FieldLayout from '../../../../components/forms/FieldLayout';
import Notice from '../../../../components/Notice';
import { formatDate } from '../../../../utils/formatDates';
import TagInput from '../TagInput';
import TagMatch from '../TagMatch';
import TagSuggestions from '../TagSuggestions';

function getDamWarning({ nearbyCalving, isTwin, today }) {
  if (!nearbyCalving) return null;
  if (!isTwin) return `Already calved on ${formatDate(nearbyCalving.date, today)}`;
  return `Twin of ${nearbyCalving.calfTag || `her ${nearbyCalving.calfSex} calf`}`;
}

function DamResult({ calving, onChoose }) {
  const { navigate } = useNavigation();
  const { match, suggestions, isUnknown } = calving.lookup;
  if (match) return <TagMatch entry={match} today={calving.today} warning={getDamWarning(calving)} />;
  return (
    <>
      <TagSuggestions suggestions={suggestions.filter(({ isCalf }) => !isCalf)} onChoose={onChoose} />
      {isUnknown ? (
        <Notice
          message="Not in your herd"
          detail="Check the tag, or add her first."
          onPress={() => navigate('AnimalForm')}
        />
      ) : null}
    </>
  );
}

/** The `damTag` field of a `calving` from `useFastCalving`, and the cow that it resolves to. */
export default function DamTagField({ calving, inputRef }) {
  const [{ value }, { touched, error }, { setValue }] = useField('damTag');
  const visibleError = touched ? error : undefined;
  return (
    <>
      <FieldLayout label="Dam’s tag" error={visibleError}>
        <TagInput
          ref={inputRef}
          label="Dam’s tag"
          value={value}
          isInvalid={Boolean(visibleError)}
          onChangeText={setValue}
        />
      </FieldLayout>
      <DamResult calving={calving} onChoose={setValue} />
    </>
  );
}
