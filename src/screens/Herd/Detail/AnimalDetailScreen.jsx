import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Screen from '../../../components/Screen';
import { isActive, isFemale } from '../../../domain/herd/records';
import { useToday } from '../../../hooks/useClock';
import HeaderOptions from '../HeaderOptions';
import withAnimalGate from '../withAnimalGate';
import AnimalSummaryCard from './AnimalSummaryCard';
import FamilyCard from './FamilyCard';
import ReturnToHerdButton from './ReturnToHerdButton';
import TimelineCard from './TimelineCard';
import WithdrawalBanner from './WithdrawalBanner';

/** Route params: `animalId`. */
function AnimalDetailScreen({ herd, animal }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const animalId = animal.id;
  return (
    <Screen>
      <HeaderOptions title={animal.tag} editableAnimalId={animalId} />
      <AnimalSummaryCard animal={animal} today={today} />
      {isActive(animal) ? (
        <>
          <WithdrawalBanner animal={animal} date={today} today={today} />
          <Columns>
            {isFemale(animal) ? (
              <Button
                label="Add calving"
                icon="add"
                variant="outline"
                onPress={() => navigate('CalvingForm', { damId: animalId })}
              />
            ) : null}
            <Button
              label="Add treatment"
              icon="medkit"
              onPress={() => navigate('TreatmentForm', { animalId })}
            />
          </Columns>
        </>
      ) : (
        <ReturnToHerdButton animal={animal} />
      )}
      <TimelineCard animal={animal} today={today} />
      <FamilyCard herd={herd} animal={animal} today={today} />
      {isActive(animal) ? (
        <Columns>
          <Button
            label="Mark sold"
            variant="outline"
            onPress={() => navigate('StatusForm', { animalId, status: 'sold' })}
          />
          <Button
            label="Mark dead"
            variant="outline"
            onPress={() => navigate('StatusForm', { animalId, status: 'dead' })}
          />
        </Columns>
      ) : null}
    </Screen>
  );
}

export default withAnimalGate(AnimalDetailScreen);
