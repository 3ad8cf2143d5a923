import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { spacing } from '../../constants/theme';

const MAX_SUGGESTION_COUNT = 12;

/** One-tap completions of the typed `text`. `onSelect` receives the index of the chosen one in `labels`. */
export default function SuggestionChips({ label, labels, text, icon, onSelect }) {
  const searchText = text.trim().toLowerCase();
  const indexes = [...labels.keys()].filter((index) => labels[index].toLowerCase().includes(searchText));
  if (indexes.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <ChipRow isScrolling aria-label={label}>
        {indexes.slice(0, MAX_SUGGESTION_COUNT).map((index) => (
          <Chip key={index} label={labels[index]} icon={icon} onPress={() => onSelect(index)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: -spacing.sm },
});
