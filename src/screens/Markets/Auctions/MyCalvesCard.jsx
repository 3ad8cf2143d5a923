import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Figure from '../../../components/Figure';
import HeroCard from '../../../components/HeroCard';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import {
  formatBucketLabel,
  formatPriceBasis,
  formatSalePeriod,
  formatThinWarning,
} from '../../../domain/auctions/auctionLabels';
import { calculateCalfValue } from '../../../domain/auctions/myCalves';
import { getFeederBucketKey } from '../../../domain/auctions/weightBuckets';
import { useToday } from '../../../hooks/useClock';
import { formatCount, formatNumber, formatUsd } from '../../../utils/formatNumbers';
import WarningText from './WarningText';

function CalfValue({ value: { price, perHeadUsd, totalUsd } }) {
  const today = useToday();
  return (
    <>
      <Row gap={spacing.lg} isWrapping>
        <Figure variant="figure" value={formatUsd(perHeadUsd, 0)} unit="a head" color={colors.inverseText} />
        <Figure variant="figure" value={formatUsd(totalUsd, 0)} unit="in all" color={colors.inverseText} />
      </Row>
      <AppText variant="caption" color={colors.inverseText}>
        {formatPriceBasis(price.bucket)}
        {'\n'}
        {price.auctionName} · {formatSalePeriod(price, today)}
      </AppText>
      {price.isThin ? (
        <WarningText color={colors.accent}>{formatThinWarning(price.bucket)}</WarningText>
      ) : null}
    </>
  );
}

function describeMissingPrice(auctions, { sex, weightLb }) {
  if (auctions.every((auction) => auction.sales.length === 0))
    return 'Their value shows here once a sale is on this phone.';
  return `No price: no ${formatBucketLabel(getFeederBucketKey(sex, weightLb))} in the latest sales.`;
}

/** What the rancher's calves would bring at the latest sale. Pressing it edits the calves. */
export default function MyCalvesCard({ auctions, myCalves }) {
  const navigation = useNavigation();
  const value = calculateCalfValue(auctions, myCalves);
  const { sex, weightLb, headCount } = myCalves;
  return (
    <Touchable accessibilityHint="Edits my calves" onPress={() => navigation.navigate('MyCalves')}>
      <HeroCard overline={`My calves · ${formatCount(headCount, sex)} · ${formatNumber(weightLb)} lb`}>
        {value ? (
          <CalfValue value={value} />
        ) : (
          <AppText color={colors.inverseText}>{describeMissingPrice(auctions, myCalves)}</AppText>
        )}
        <View style={styles.editIcon}>
          <Icon name="create-outline" color={colors.accent} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  editIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
});
