import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import HerdGate from './HerdGate';

function MissingAnimal({ navigation }) {
  return (
    <Screen>
      <EmptyState icon="trash" tone="neutral" title="This animal is no longer in your records">
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

/**
 * Wraps a screen whose route param `paramName` may hold an animal id, and passes it `herd` and `animal`. The
 * screen is replaced once that animal is gone, as after a restore from another tab.
 */
export default function withAnimalGate(AnimalScreen, paramName = 'animalId') {
  return function AnimalGate({ navigation, route }) {
    const animalId = route.params?.[paramName];
    return (
      <HerdGate>
        {(herd) =>
          animalId && !herd.has(animalId) ? (
            <MissingAnimal navigation={navigation} />
          ) : (
            <AnimalScreen route={route} herd={herd} animal={herd.get(animalId)} />
          )
        }
      </HerdGate>
    );
  };
}
