import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import { isIndexFlagged } from '../../../domain/signals/rancherShare';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';
import ShareLevelBadge from './ShareLevelBadge';
import { formatAverageDistance } from './signalText';

/**
 * A month's share with its level, followed by `children`. The share can stay NORMAL for years, so its distance
 * from the 5-year average is as prominent as the level.
 */
export default function ShareHeadline({ caption, shareMonth, variant, children }) {
  const { sharePct, level, index } = shareMonth;
  const isFlagged = isIndexFlagged(index);
  const color = isFlagged ? colors.warning : colors.text;
  return (
    <View>
      <AppText variant="caption">{caption}</AppText>
      <Row isWrapping>
        <AppText variant={variant}>{formatPercent(sharePct, 1)}</AppText>
        <ShareLevelBadge level={level} />
        {children}
      </Row>
      <Row gap={spacing.xs} style={styles.distance}>
        {isFlagged ? <Icon name="flag" size={16} color={color} /> : null}
        <AppText variant="label" color={color}>
          {index === null ? '' : `Index ${formatNumber(index, 1)} · `}
          {formatAverageDistance(shareMonth)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { marginTop: spacing.xs },
});
