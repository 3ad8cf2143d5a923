import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';

/** The `suggestions` of `lookUpTag`, as chips such as "412-27 heifer". `onChoose` receives the tag. */
export default function TagSuggestions({ suggestions, onChoose }) {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow isScrolling aria-label="Similar tags">
      {suggestions.map(({ animal }) => (
        <Chip
          key={animal.id}
          label={`${animal.tag} ${animal.sex}`}
          isLarge
          onPress={() => onChoose(animal.tag)}
        />
      ))}
    </ChipRow>
  );
}
