import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Divider from '../../../components/Divider';
import Figure from '../../../components/Figure';
import ValueRow from '../../../components/ValueRow';
import { BUCKET_WIDTH_LB, THIN_BUCKET_HEAD } from '../../../constants/auctions';
import { colors } from '../../../constants/theme';
import { calculateValueOfGain } from '../../../domain/auctions/priceHistory';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import WarningText from './WarningText';

function WeightValueRow({ value: { weightLb, pricePerCwt, perHeadUsd } }) {
  return (
    <ValueRow
      label={`${formatNumber(weightLb)} lb at ${formatUsd(pricePerCwt)}`}
      value={formatUsd(perHeadUsd)}
    />
  );
}

function GainFigures({ gain }) {
  return (
    <>
      <Figure
        variant="figure"
        value={`${gain.perHeadUsd > 0 ? '+' : ''}${formatUsd(gain.perHeadUsd)}`}
        unit={`a head · ${formatUsd(gain.perLbUsd)} a pound`}
      />
      <View>
        <Divider />
        <WeightValueRow value={gain.lighter} />
        <Divider />
        <WeightValueRow value={gain.heavier} />
      </View>
      {gain.isThin ? (
        <WarningText>One of these weights is thin: under {THIN_BUCKET_HEAD} head.</WarningText>
      ) : null}
      <AppText variant="caption">
        At this sale’s prices, gain pays only if a pound costs you less than that.
      </AppText>
    </>
  );
}

export default function ValueOfGainCard({ sale, bucketKey }) {
  const gain = calculateValueOfGain(sale, bucketKey);
  return (
    <Card>
      <CardHeader title={`Value of the next ${BUCKET_WIDTH_LB} lb`} />
      {gain ? (
        <GainFigures gain={gain} />
      ) : (
        <AppText color={colors.secondaryText}>This report has no price for the next weight up.</AppText>
      )}
    </Card>
  );
}
