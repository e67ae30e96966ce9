import type { KeyValueStore } from '@/services';

/** Stored, because the system may kill the app while the learner reads the e-mail. */
const PASSWORD_RESET_KEY = 'password-reset-requested';

export async function savePasswordResetFlag(store: KeyValueStore, isSet: boolean): Promise<void> {
  await (isSet ? store.setItem(PASSWORD_RESET_KEY, 'true') : store.removeItem(PASSWORD_RESET_KEY));
}

/** Returns the flag and clears it. */
export async function consumePasswordResetFlag(store: KeyValueStore): Promise<boolean> {
  const isSet = (await store.getItem(PASSWORD_RESET_KEY)) !== null;
  if (isSet) await store.removeItem(PASSWORD_RESET_KEY);
  return isSet;
}
