import { useNavigation } from '@react-navigation/native';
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
} from '../../../domain/auctions/auctionLabels';
import { calculateCalfValue } from '../../../domain/auctions/myCalves';
import { getFeederBucketKey } from '../../../domain/auctions/weightBuckets';
import { useToday } from '../../../hooks/useClock';
import { formatCount, formatNumber, formatUsd } from '../../../utils/formatNumbers';
import PriceWarnings from './PriceWarnings';

function CalfValue({ value: { perHeadUsd, totalUsd } }) {
  return (
    <Row gap={spacing.lg} align="baseline" isWrapping>
      <Figure variant="figure" value={formatUsd(perHeadUsd, 0)} unit="a head" color={colors.inverseText} />
      <Figure value={formatUsd(totalUsd, 0)} unit="in all" color={colors.inverseText} />
    </Row>
  );
}

function describePrice(price, today) {
  return `${formatPriceBasis(price.bucket)}\n${price.auctionName} · ${formatSalePeriod(price, today)}`;
}

function describeMissingPrice(auctions, { sex, weightLb }) {
  if (auctions.every((auction) => auction.sales.length === 0))
    return 'Their value shows here once a sale is on this phone.';
  return `No price: no ${formatBucketLabel(getFeederBucketKey(sex, weightLb))} in the latest sales.`;
}

/** What the rancher's calves would bring at the latest sale. Pressing it edits the calves. */
export default function MyCalvesCard({ auctions, myCalves }) {
  const navigation = useNavigation();
  const today = useToday();
  const value = calculateCalfValue(auctions, myCalves);
  const { sex, weightLb, headCount } = myCalves;
  return (
    <Touchable accessibilityHint="Edits my calves" onPress={() => navigation.navigate('MyCalves')}>
      <HeroCard overline={`My calves · ${formatCount(headCount, sex)} · ${formatNumber(weightLb)} lb`}>
        {value ? <CalfValue value={value} /> : null}
        <Row isSpread align="flex-end">
          <AppText variant={value ? 'caption' : 'body'} color={colors.inverseText}>
            {value ? describePrice(value.price, today) : describeMissingPrice(auctions, myCalves)}
          </AppText>
          <Icon name="create-outline" color={colors.accent} />
        </Row>
        {value ? <PriceWarnings price={value.price} color={colors.accent} /> : null}
      </HeroCard>
    </Touchable>
  );
}
