import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { SKY_LABEL_COLOR } from '../../constants/skyStyles';
import { colors } from '../../constants/theme';
import { formatConditions } from '../../domain/weather/feelsLike';
import { getSkyStyle, isSunUp } from '../../domain/weather/sky';
import { formatTemperatureWithUnit } from '../../domain/weather/temperature';
import { useCurrentTime } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import ForecastAge from './ForecastAge';
import WindFigures from './WindFigures';

/** The current `hour` of `snapshot`, on a card coloured by the sky. */
export default function ConditionsHero({ snapshot, hour, overline }) {
  const units = useSetting('units');
  const sky = getSkyStyle(hour.text, isSunUp(snapshot, useCurrentTime()));
  return (
    <HeroCard overline={overline} backgroundColor={sky.color} overlineColor={SKY_LABEL_COLOR}>
      <Row isSpread>
        <AppText variant="display" color={colors.inverseText}>
          {formatTemperatureWithUnit(hour.tempF, units)}
        </AppText>
        <Icon name={sky.icon} size={64} color={SKY_LABEL_COLOR} />
      </Row>
      <AppText variant="bodyStrong" color={colors.inverseText}>
        {formatConditions(hour, units)}
      </AppText>
      <WindFigures hour={hour} labelColor={SKY_LABEL_COLOR} valueColor={colors.inverseText} />
      <ForecastAge snapshot={snapshot} color={SKY_LABEL_COLOR} />
    </HeroCard>
  );
}
