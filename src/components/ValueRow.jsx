import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** A label and its value, as one line of a ListCard. `isTotal` emphasizes the line that sums the others. */
export default function ValueRow({ label, value, valueColor, isTotal }) {
  return (
    <Row accessible isSpread isWrapping style={styles.row}>
      <AppText variant={isTotal ? 'title' : 'body'} color={isTotal ? colors.text : colors.secondaryText}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'title' : 'bodyStrong'} color={valueColor} isTabular>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});
