import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { getSkyStyle } from '../../domain/weather/sky';
import { convertForecastText, formatTemperature } from '../../domain/weather/temperature';
import { useSetting } from '../../hooks/useSettings';

/** A day or a night, which expands to its full text. */
export default function NamedPeriodRow({ period }) {
  const units = useSetting('units');
  const [isExpanded, setIsExpanded] = useState(false);
  const temperature = formatTemperature(period.tempF, units);
  const sky = getSkyStyle(period.summary, period.isDaytime);
  return (
    <>
      <ListRow
        leading={<Icon name={sky.icon} size={24} color={sky.iconColor} />}
        title={period.name}
        subtitle={period.summary}
        trailing={
          <Row>
            <AppText variant="title" color={period.isDaytime ? colors.text : colors.secondaryText} isTabular>
              {temperature}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </Row>
        }
        aria-label={`${period.name}: ${period.summary}, ${period.isDaytime ? 'high' : 'low'} ${temperature}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <AppText style={styles.text}>{convertForecastText(period.text, period.textUnits, units)}</AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.md },
});
