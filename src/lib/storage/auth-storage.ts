import type { Account, SignInResponse } from '@/lib/api';
import type { Services } from '@/services';

import { readJson } from './json-entries';

const ACCOUNT_KEY = 'account';

export type AuthSession = SignInResponse;

type AuthStores = Pick<Services, 'storage' | 'tokenStore'>;

/**
 * An auth session needs both halves. The iOS keychain outlives a reinstall, and Android's keystore
 * throws on a token restored from a backup.
 */
export async function readAuthSession({
  storage,
  tokenStore,
}: AuthStores): Promise<AuthSession | null> {
  const [account, token] = await Promise.all([
    readJson<Account>(storage, ACCOUNT_KEY),
    tokenStore.getToken().catch(() => null),
  ]);
  return account && token ? { account, token } : null;
}

export async function saveAccount({ storage }: AuthStores, account: Account): Promise<void> {
  await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function saveAuthSession(stores: AuthStores, session: AuthSession): Promise<void> {
  // In this order, an interruption never pairs one user's account with another user's token.
  await stores.storage.removeItem(ACCOUNT_KEY);
  await stores.tokenStore.setToken(session.token);
  await saveAccount(stores, session.account);
}

export async function deleteAuthSession({ storage, tokenStore }: AuthStores): Promise<void> {
  await storage.removeItem(ACCOUNT_KEY);
  // A token without its account signs nobody in, so a keychain failure must not stop a sign-out.
  await tokenStore.deleteToken().catch(() => undefined);
}
