import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import { describeAnimal } from '../../../../domain/herd/animalText';
import { joinDetails } from '../../../../utils/formatText';

function ReceiptRow({ receipt, animal, today, onUndo }) {
  const tag = animal?.tag ?? 'Deleted animal';
  const subtitle = joinDetails([
    animal && describeAnimal(animal, today),
    receipt.isCastrated && 'was a bull',
    receipt.isNewAnimal && 'added',
  ]);
  return (
    <Row gap={0}>
      <View style={styles.animal}>
        <ListRow icon="checkmark" title={`${tag} saved`} subtitle={subtitle} />
      </View>
      <Button label="Undo" aria-label={`Undo ${tag}`} variant="text" isLarge onPress={onUndo} />
    </Row>
  );
}

/** The newest confirmations of the chute `session`, each with its undo. */
export default function ChuteHistory({ herd, session, today, onUndo }) {
  if (session.receipts.length === 0) {
    return <Notice icon="keypad" message="Type a tag, then confirm" detail="Each animal is saved at once." />;
  }
  return (
    <ListCard>
      {session.receipts.map((receipt) => (
        <ReceiptRow
          key={receipt.treatmentIds[0]}
          receipt={receipt}
          animal={herd.get(receipt.animalId)}
          today={today}
          onUndo={() => onUndo(receipt.animalId)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  animal: { flex: 1 },
});
