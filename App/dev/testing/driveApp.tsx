import { StrictMode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  act as reactAct,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import type { SimulatedTag } from '@dev/standIns/tags';
import App from '@app/App';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Longer than a tremor or a wobble, so that each gesture counts as meant. */
const BETWEEN_GESTURES_MS = 1100;

// Every test file that imports this one runs on a fake clock.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 10, 0) });
});

/** Lets time pass, and the app finish what it can. */
export async function wait(ms = 0) {
  await reactAct(() => jest.advanceTimersByTimeAsync(ms));
  // Screens that appeared meanwhile start work of their own.
  await reactAct(() => jest.advanceTimersByTimeAsync(1));
  await reactAct(() => jest.advanceTimersByTimeAsync(1));
}

/** For anything that happens to the phone, such as a switch or a sound ending. */
export async function act(event: () => unknown) {
  await reactAct(async () => void event());
  await wait();
}

/** Reads tags as the platform under test does. */
export function newPhone(options: TestPhoneOptions = {}) {
  return createTestPhone({
    reading: Platform.OS === 'ios' ? 'systemSheet' : 'always',
    ...options,
  });
}

export async function launch(phone: TestPhone) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={phone.services} />
    </SafeAreaProvider>,
    { wrapper: StrictMode },
  );
  await wait();
}

export function kill(phone: TestPhone) {
  phone.close();
  screen.unmount();
}

export async function restart(phone: TestPhone) {
  kill(phone);
  await launch(phone);
}

export async function press(name: string | RegExp, role = 'button') {
  await wait(BETWEEN_GESTURES_MS);
  await act(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function openTab(name: string) {
  await press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function type(label: string, text: string) {
  await act(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function hold(phone: TestPhone, tag: SimulatedTag) {
  await wait(BETWEEN_GESTURES_MS);
  await act(() => phone.hold(tag));
}

export function button(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function heading(name: string) {
  return screen.queryByRole('heading', { name });
}

/** On iOS a choice is a button that can be selected. */
const CHOICE =
  Platform.OS === 'ios'
    ? { role: 'button', state: 'selected' }
    : { role: 'radio', state: 'checked' };

export async function choose(name: string | RegExp) {
  await press(name, CHOICE.role);
}

export function choices() {
  return screen
    .getAllByRole(CHOICE.role)
    .filter(
      choice => choice.props.accessibilityState[CHOICE.state] !== undefined,
    );
}

export function selectedChoice() {
  return screen.getByRole(CHOICE.role, { [CHOICE.state]: true });
}
