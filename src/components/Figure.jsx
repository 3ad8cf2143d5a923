import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** A large number followed by its `unit` on the same baseline. */
export default function Figure({ value, unit, variant = 'figureSmall', color }) {
  return (
    <Row align="baseline" gap={spacing.xs} isWrapping style={styles.row}>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
      {unit ? (
        <AppText variant="caption" color={color}>
          {unit}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, rowGap: 0 },
});
