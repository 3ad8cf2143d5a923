import { line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COUNTIES } from '../../../constants/counties';
import { colors } from '../../../constants/theme';
import { getCountyOutline } from '../../../domain/range/counties';

const NORTHWEST_CORNER = { lat: 49.05, lon: -116.1 };
// A degree of longitude is 0.68 of a degree of latitude in Montana.
const UNITS_PER_DEGREE = { lat: 36, lon: 24.6 };
const VIEW_BOX = { width: 300, height: 172 };

const buildOutlinePath = line(
  ([lon]) => (lon - NORTHWEST_CORNER.lon) * UNITS_PER_DEGREE.lon,
  ([, lat]) => (NORTHWEST_CORNER.lat - lat) * UNITS_PER_DEGREE.lat,
);

/** A decorative map of Montana's counties. */
export default function CountyMap({ highlightedFips }) {
  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {COUNTIES.map(({ fips }) => (
          <Path
            key={fips}
            d={buildOutlinePath(getCountyOutline(fips))}
            fill={fips === highlightedFips ? colors.hero : colors.accent}
            stroke={colors.page}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', maxWidth: VIEW_BOX.width, aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
