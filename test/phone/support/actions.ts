import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function findByRole(role, name) {
  return screen.findByRole(role, { name });
}

export async function pressButton(name) {
  fireEvent.press(await findByRole('button', name));
}

export async function selectRadio(name) {
  fireEvent.press(await findByRole('radio', name));
}

export async function openTab(name) {
  fireEvent.press(await findByRole(TAB_ROLE, name));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sends an event as a native module does. */
export function emitNativeEvent(eventName, payload) {
  return act(async () => DeviceEventEmitter.emit(eventName, payload));
}

/** The preset's AppState is a mock, so this calls the listeners that are still subscribed to it. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => activeCalls.forEach(([, listener]) => listener('active')));
}
