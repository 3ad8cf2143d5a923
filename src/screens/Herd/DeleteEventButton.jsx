import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** Confirms with `message`, commits `createChange` and closes the `form`. `noun` is 'treatment' or 'calving'. */
export default function DeleteEventButton({ form, noun, message, createChange }) {
  const { dialogs, herdStore } = useServices();
  const { runAction, errorMessage } = useAction();

  async function confirmAndDelete() {
    const dialog = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true };
    if (!(await dialogs.showConfirmDialog(dialog))) return;
    await herdStore.commitChange(createChange);
    form.closeForm();
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={`Delete ${noun}`}
        icon="trash-outline"
        variant="dangerOutline"
        onPress={() => runAction(confirmAndDelete)}
      />
    </>
  );
}
