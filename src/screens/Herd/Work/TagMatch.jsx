import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import { describeAnimal } from '../../../domain/herd/animalText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import AnimalRow from '../AnimalRow';

/** The `entry` that a typed tag resolved to. A `warning` replaces its description. */
export default function TagMatch({ entry, today, warning }) {
  const subtitle = warning ?? describeAnimal(entry.animal, today);
  useAnnouncement(`${entry.animal.tag}, ${subtitle}`);
  return (
    <View aria-live="polite" style={[styles.card, warning && styles.warning]}>
      <AnimalRow
        animal={entry.animal}
        withdrawal={warning ? null : entry.withdrawal}
        today={today}
        subtitle={subtitle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
  warning: { borderColor: colors.warningOutline, backgroundColor: colors.warningTint },
});
