import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { calculateHeatIndex } from '../../domain/weather/feelsLike';
import { formatTemperature } from '../../domain/weather/temperature';
import { formatSpeed, formatWind } from '../../domain/weather/wind';
import { calculateWindChill, isGustUsed } from '../../domain/windChill';
import { useSetting } from '../../hooks/useSettings';

function getExposureFigure(hour, units) {
  const windChillF = calculateWindChill(hour);
  if (windChillF !== null) {
    return {
      label: isGustUsed(hour) ? 'Wind chill in gusts' : 'Wind chill',
      value: formatTemperature(windChillF, units),
    };
  }
  const heatIndexF = calculateHeatIndex(hour);
  if (heatIndexF !== null) return { label: 'Heat index', value: formatTemperature(heatIndexF, units) };
  return { label: 'Wind chill', value: hour.tempF === null || hour.windMph === null ? '–' : 'None' };
}

/** The wind, the gusts, and the wind chill or heat index of one `hour`. */
export default function WindFigures({ hour, labelColor, valueColor }) {
  const units = useSetting('units');
  const figures = [
    { label: 'Wind', value: formatWind(hour) },
    { label: 'Gusts', value: formatSpeed(hour.gustMph) },
    getExposureFigure(hour, units),
  ];
  return (
    <Row isSpread isWrapping align="flex-start" gap={spacing.lg} style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`}>
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
          <AppText variant="title" color={valueColor}>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
});
