import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';

export default function CalculatorShortcuts() {
  const navigation = useNavigation();
  return (
    <Row isWrapping style={styles.row}>
      <Button
        label="Check an offer"
        icon="call"
        isLarge
        onPress={() => navigation.navigate('Offer')}
        style={styles.offer}
      />
      <Button
        label="Break-even"
        icon="calculator-outline"
        variant="outline"
        isLarge
        onPress={() => navigation.navigate('BreakEven')}
        style={styles.breakEven}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  offer: { flexGrow: 3 },
  breakEven: { flexGrow: 1 },
});
