import { advanceTimers } from './render-app';
import { pressControl } from './user-actions';

export const DOUBLE_TAP_DELAY_MS = 400;

/** Presses a button inside a `DoubleTapGuard`, after the guard's timeout. */
export async function pressGuardedButton(name: string | RegExp): Promise<void> {
  await advanceTimers(DOUBLE_TAP_DELAY_MS);
  await pressControl(name);
}
