import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors } from '../../../constants/theme';
import { isThinBucket } from '../../../domain/auctions/weightBuckets';
import { formatNumber } from '../../../utils/formatNumbers';

/** A bucket's head count as a table cell, marked when it is too small to trust. */
export default function HeadCell({ bucket }) {
  return (
    <View>
      <AppText align="right" isTabular>
        {formatNumber(bucket.head)}
      </AppText>
      {isThinBucket(bucket) ? (
        <AppText variant="caption" color={colors.warning} align="right">
          thin
        </AppText>
      ) : null}
    </View>
  );
}
