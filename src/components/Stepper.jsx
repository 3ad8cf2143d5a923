import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Icon from './Icon';

const MARKER_SIZE = 24;

function StepMarker({ index, currentIndex }) {
  const isReached = index <= currentIndex;
  return (
    <View style={[styles.marker, isReached && styles.reached]}>
      {index < currentIndex ? (
        <Icon name="checkmark" size={16} color={colors.inverseText} />
      ) : (
        <AppText variant="captionStrong" color={isReached ? colors.inverseText : colors.text}>
          {index + 1}
        </AppText>
      )}
    </View>
  );
}

/** The position in a flow of steps named by `labels`. With large text only the current step is named. */
export default function Stepper({ labels, currentIndex }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
      style={styles.bar}
    >
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 ? <View style={[styles.connector, index <= currentIndex && styles.reached]} /> : null}
          <StepMarker index={index} currentIndex={currentIndex} />
          {index === currentIndex || !isLargeText ? (
            <AppText variant={index === currentIndex ? 'captionStrong' : 'caption'}>{label}</AppText>
          ) : null}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
    backgroundColor: colors.card,
  },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  connector: { flex: 1, height: 2, marginHorizontal: 2, backgroundColor: colors.track },
  reached: { backgroundColor: colors.action },
});
