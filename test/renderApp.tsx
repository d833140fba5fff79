import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { FakePhone } from '../dev/fakePhone';
import { App } from '../src/components/App';
import { resolvePhone } from './simulation';

/** Long enough for a transition or the test field's debounce, and shorter than the poll. */
const FLUSH_DURATION_MS = 400;

/** Runs `action`, then lets timers, promises and effects finish. */
export async function runAndFlush(action?: () => unknown, durationMs = FLUSH_DURATION_MS) {
  await act(async () => void (await action?.()));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(setup?: Parameters<typeof resolvePhone>[0]) {
  const phone = await resolvePhone(setup);
  render(<App services={phone} />);
  await runAndFlush();
  await runAndFlush();
  return phone;
}

export async function restartApp(phone: FakePhone) {
  screen.unmount();
  await renderApp(phone);
}

/** Presses each button in turn. Of several with one name, it takes the topmost. */
export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    const [button] = screen.getAllByRole('button', { name }).slice(-1);
    await runAndFlush(() => fireEvent.press(button));
  }
}

export async function openScreen(name: string) {
  await press('Open menu');
  // The drawer becomes accessible through an animated prop, which Jest does not update.
  const item = screen.getByLabelText(name, { includeHiddenElements: true });
  await runAndFlush(() => fireEvent.press(item));
}

export function fillField(label: string, text: string) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setSwitch(label: string, value: boolean) {
  return runAndFlush(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export function getSwitchValue(label: string): boolean {
  const { props } = screen.getByLabelText(label);
  // The native switch calls this prop `on` on Android and `value` on iOS.
  return props.on ?? props.value;
}

export function shareText(phone: FakePhone, text: string) {
  return runAndFlush(() => phone.openWithIntent({ type: 'share', text }));
}

export function copyInOtherApp(phone: FakePhone, text: string) {
  return runAndFlush(() => phone.copyInOtherApp(text));
}

/** Records back handlers from now on. The returned function presses Android's back button. */
export function simulateBackButton() {
  const handlers: (() => unknown)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => runAndFlush(() => handlers.some((handler) => handler()));
}
