import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { describeAnimal } from '../../domain/herd/animalText';
import { isActive, STATUS_LABELS } from '../../domain/herd/records';
import { getWithdrawalLabel } from '../../domain/herd/withdrawal';
import AnimalThumbnail from './AnimalThumbnail';

function getBadge(animal, withdrawal) {
  if (withdrawal) return { label: getWithdrawalLabel(withdrawal), tone: 'danger', variant: 'solid' };
  return isActive(animal) ? null : { label: STATUS_LABELS[animal.status], tone: 'neutral' };
}

/**
 * An animal in a list, with a badge for its `withdrawal` or status. `subtitle` replaces its description, and
 * `trailing` follows it. Its accessible name is "A12, Angus heifer · 19 mo, Meat withdrawal".
 */
export default function AnimalRow({
  animal,
  withdrawal,
  today,
  subtitle = describeAnimal(animal, today),
  trailing,
  ...touchableProps
}) {
  const badge = getBadge(animal, withdrawal);
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[animal.tag, subtitle, badge?.label].filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}
    >
      <AnimalThumbnail animal={animal} />
      <View style={styles.text}>
        <Row isSpread isWrapping>
          <AppText variant="heading" style={styles.tag}>
            {animal.tag}
          </AppText>
          {badge ? <Badge {...badge} /> : null}
        </Row>
        <AppText color={colors.secondaryText}>{subtitle}</AppText>
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  tag: { maxWidth: '100%' },
});
