import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { DUPLICATE_TAG_MESSAGE } from '../../../domain/herd/tags';
import { returnAnimal } from '../../../domain/herd/work/loads';
import { useCommit } from '../../../hooks/herd/useCommit';
import { useServices } from '../../../hooks/useServices';

export default function ReturnToHerdButton({ animal }) {
  const { dialogs } = useServices();
  const { runCommit, errorMessage } = useCommit();

  async function confirmAndReturn() {
    const dialog = {
      title: `Return ${animal.tag} to the herd?`,
      message: `This removes the date it was marked ${animal.status}.`,
      confirmLabel: 'Return',
    };
    if (await dialogs.showConfirmDialog(dialog)) runCommit(returnAnimal, { animalId: animal.id });
  }

  const hint =
    errorMessage === DUPLICATE_TAG_MESSAGE ? 'Tap Edit and give this animal another tag first.' : null;
  return (
    <>
      <Button label="Return to herd" icon="arrow-undo" variant="outline" onPress={confirmAndReturn} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} detail={hint} /> : null}
    </>
  );
}
