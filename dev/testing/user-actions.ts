import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTimers } from './render-app';

/** Presses the last match, which is the dialog's control when the screen has one of the same name. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'tab' = 'button',
): Promise<void> {
  const [control] = screen.getAllByRole(role, { name }).reverse();
  if (control) fireEvent.press(control);
  await advanceTimers();
}

/** Unlike `pressControl`, it requires one match, and by default waits until the sync has run. */
export async function pressButton(name: string | RegExp, delayMs = 5000): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(delayMs);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Call it before the render, and `jest.restoreAllMocks` after the test. */
export function mockAndroidBackButton() {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });

  return {
    async press(): Promise<void> {
      // As on Android, the newest handler runs first, and one that returns true ends the chain.
      const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
      act(() => void [...handlers].reverse().some((handler) => handler(event)));
      await advanceTimers();
    },
  };
}
