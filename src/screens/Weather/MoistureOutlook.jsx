import { max } from 'd3-array';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import CardHeader from '../../components/CardHeader';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { buildPrecipitationOutlook, sumKnownValues } from '../../domain/weather/hourlyForecast';
import { formatAmountWithUnit, formatSnowInches, hasSnow } from '../../domain/weather/precipitation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MoistureDayColumn, MoistureDayRow } from './MoistureDay';

/** The chance and the amount of precipitation for five days, as the content of a card. */
export default function MoistureOutlook({ hours }) {
  const isLargeText = useIsLargeText();
  const days = buildPrecipitationOutlook(hours);
  const isAmountComplete = days.every((day) => day.isAmountComplete);
  const totals = { precipIn: sumKnownValues(days, 'precipIn'), snowIn: sumKnownValues(days, 'snowIn') };
  const maxPrecipIn = max(days, (day) => day.precipIn) ?? 0;

  return (
    <>
      <CardHeader title="Moisture, next 5 days">
        <AppText variant="title" color={colors.water}>
          {formatAmountWithUnit(totals.precipIn, isAmountComplete)}
        </AppText>
      </CardHeader>
      {isLargeText ? (
        <View>
          {days.map((day) => (
            <MoistureDayRow key={day.date} day={day} />
          ))}
        </View>
      ) : (
        <Row gap={0} align="flex-start">
          {days.map((day) => (
            <MoistureDayColumn key={day.date} day={day} maxPrecipIn={maxPrecipIn} />
          ))}
        </Row>
      )}
      {hasSnow(totals) ? (
        <Row gap={spacing.xs}>
          <Icon name="snow" size={16} color={colors.water} />
          <AppText variant="label">{formatSnowInches(totals.snowIn)} of snow expected</AppText>
        </Row>
      ) : null}
      {isAmountComplete ? null : (
        <AppText variant="caption">A dash or a + marks an amount that is not fully forecast yet.</AppText>
      )}
    </>
  );
}
