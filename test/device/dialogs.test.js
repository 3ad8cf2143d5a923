import { Alert } from 'react-native';
import { showConfirmDialog } from '../../src/services/device/dialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = showConfirmDialog({ title: 'Sell?', message: 'In withdrawal', confirmLabel: 'Sell anyway' });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Sell anyway', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { result, buttons } = openDialog();
  buttons.find((button) => button.text === label).onPress();
  expect(await result).toBe(expected);
});

test('dismissing the dialog does not confirm', async () => {
  const { result, options } = openDialog();
  options.onDismiss();
  expect(await result).toBe(false);
});
