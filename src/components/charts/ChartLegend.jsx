import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Row from '../Row';

export const DASH_PATTERN = '5 4';

export default function ChartLegend({ series }) {
  return (
    <Row gap={spacing.md} isWrapping>
      {series.map(({ label, color, isDashed }) => (
        <Row key={label} gap={6} style={styles.item}>
          <Svg width={16} height={4}>
            <Line
              x2={16}
              y1={2}
              y2={2}
              stroke={color}
              strokeWidth={3}
              strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            />
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%' },
});
