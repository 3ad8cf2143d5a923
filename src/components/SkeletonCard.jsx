import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** Holds the position of a card while its data loads. */
export default function SkeletonCard({ title, isTile, hasChart }) {
  return (
    <Card accessible role="progressbar" aria-label={`Loading ${title}`} gap={spacing.md} isTile={isTile}>
      <AppText variant="label" color={colors.secondaryText}>
        {title}
      </AppText>
      <View style={[styles.bar, styles.figure]} />
      <View style={[styles.bar, styles.line]} />
      {hasChart ? <View style={[styles.bar, styles.chart]} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: spacing.sm, backgroundColor: colors.track },
  figure: { width: '45%', height: 26 },
  line: { width: '80%', height: 14 },
  chart: { height: 180, backgroundColor: colors.divider },
});
