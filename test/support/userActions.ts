import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { flushPromises } from './flushPromises';

type Name = string | RegExp;

/** Runs `action`, then lets the promises and renders that it starts settle. No timer advances. */
export async function performAction(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of that render can start more work, such as a query or a redirect.
  await act(flushPromises);
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

function pressByRole(role: string, name: Name) {
  const element = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(element));
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const selectRadio = (name: Name) => pressByRole('radio', name);
export const toggleSwitch = (name: Name) => pressByRole('switch', name);
export const openTab = (name: Name) => pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Presses twice before React renders. */
export function doubleTapButton(name: Name) {
  const element = getButton(name);
  return performAction(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

/** Drags the slider labelled `label` to `value` and releases it. */
export function dragSlider(label: string, value: number) {
  const slider = screen.getByRole('adjustable', { name: label }).findByProps({ tapToSeek: true });
  return performAction(() => {
    fireEvent(slider, 'valueChange', value);
    fireEvent(slider, 'slidingComplete', value);
  });
}

/** The system Back action, as it reaches the navigator. */
export function pressSystemBack() {
  return performAction(() => router.back());
}

export function advanceTimers(durationMs: number) {
  return performAction(() => jest.advanceTimersByTime(durationMs));
}
