import { createObservable } from '../../src/services/observable';

/** Publishes the open dialog as `activeDialog`, which FakeDialogHost renders. */
export function createFakeDialogs() {
  const activeDialog = createObservable(null);

  function showDialog(dialog) {
    return new Promise((resolve) => {
      function closeDialog(isConfirmed) {
        activeDialog.setValue(null);
        resolve(isConfirmed);
      }
      activeDialog.setValue({ ...dialog, closeDialog });
    });
  }

  return {
    activeDialog,
    showConfirmDialog: (dialog) => showDialog({ cancelLabel: 'Cancel', ...dialog }),
    showMessageDialog: (dialog) => showDialog({ cancelLabel: 'OK', ...dialog }),
  };
}
