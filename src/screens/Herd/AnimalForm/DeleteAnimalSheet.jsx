import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { deleteAnimal } from '../../../domain/herd/animalChanges';
import { isActive, listCalves } from '../../../domain/herd/records';
import { useCommit } from '../../../hooks/herd/useCommit';
import { formatCount } from '../../../utils/formatNumbers';

function describeLoss({ treatments, calvings, photoUri }) {
  const events = `${formatCount(treatments.length, 'treatment')} and ${formatCount(calvings.length, 'calving')}`;
  return `This deletes the animal${photoUri ? ', its photo' : ''}, ${events}. It cannot be undone.`;
}

/** The confirm step of deleting `animal`. It counts what is lost, and offers to keep the history instead. */
export default function DeleteAnimalSheet({ herd, animal, form, onClose }) {
  const navigation = useNavigation();
  const { runCommit, isPending, errorMessage } = useCommit();
  const animalId = animal.id;
  const calfCount = listCalves(herd, animalId).length;

  function leaveForm() {
    onClose();
    form.closeForm(navigation.popToTop);
  }

  function openStatusForm(status) {
    onClose();
    navigation.replace('StatusForm', { animalId, status });
  }

  return (
    <Sheet title={`Delete ${animal.tag}?`} onClose={onClose}>
      <Notice
        tone="danger"
        message={describeLoss(animal)}
        detail={calfCount > 0 ? `${formatCount(calfCount, 'calf', 'calves')} will stay, with no dam.` : null}
      />
      {isActive(animal) ? (
        <>
          <AppText>If {animal.tag} left the herd, keep the history instead:</AppText>
          <Columns>
            <Button label="Mark sold" variant="outline" onPress={() => openStatusForm('sold')} />
            <Button label="Mark dead" variant="outline" onPress={() => openStatusForm('dead')} />
          </Columns>
        </>
      ) : null}
      <ErrorNotice message={errorMessage} />
      <Button
        label="Delete for good"
        variant="danger"
        isBusy={isPending}
        onPress={() => runCommit(deleteAnimal, { animalId }, leaveForm)}
      />
    </Sheet>
  );
}
