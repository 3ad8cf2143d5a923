import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { waitForDelay } from '../../src/utils/scheduling';

// Each exceeds one timer of a tab change: the mocked native animation (16 ms), then the navigator's (32 ms).
const TAB_TRANSITION_DELAYS_MS = [20, 40];

/** Does not await the handler, which may itself be waiting for a dialog. */
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the control with `role` and the accessible `name`, once it appears. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name) {
  await pressElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function waitForTabTransition() {
  await act(async () => {
    for (const delayMs of TAB_TRANSITION_DELAYS_MS) await waitForDelay(delayMs);
  });
}

export async function openTab(name) {
  await pressElement(screen.getByLabelText(`${name} tab`));
  await waitForTabTransition();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', optionName);
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('Date picker', date);
  if (Platform.OS === 'ios') await pressButton('Use this date');
}

/** Pulls down the most recently opened screen that can refresh. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => refreshControl.props.onRefresh());
}

/** Pops the most recently opened screen, as the native back button does. */
export async function goBack() {
  const nativeScreen = screen.UNSAFE_root.findAll(
    (node) => node.type === 'RNSScreen' && node.props.onHeaderBackButtonClicked,
  ).at(-1);
  await act(async () => nativeScreen.props.onHeaderBackButtonClicked());
}

/** Presses Refresh data without an async act, which a query's notification would end while the refresh runs. */
export async function startDataRefresh() {
  fireEvent.press(await screen.findByRole('button', { name: /Refresh data/ }));
}
