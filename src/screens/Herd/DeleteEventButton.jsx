import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { useCommit } from '../../hooks/herd/useCommit';
import { useServices } from '../../hooks/useServices';

/** Confirms with `message`, commits `createChange` with `input`, and closes the `form`. */
export default function DeleteEventButton({ form, noun, message, createChange, input }) {
  const { dialogs } = useServices();
  const { runCommit, errorMessage } = useCommit();

  async function confirmAndDelete() {
    const dialog = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true };
    if (await dialogs.showConfirmDialog(dialog)) runCommit(createChange, input, () => form.closeForm());
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={`Delete ${noun}`}
        icon="trash-outline"
        variant="dangerOutline"
        onPress={confirmAndDelete}
      />
    </>
  );
}
