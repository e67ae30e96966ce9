import type { KeyValueStore } from './key-value-store';
import type { TokenStore } from './token-store';

/** The app's outside dependencies. An entry point or a test passes them in. */
export interface Services {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  fetch: typeof fetch;
  /** Returns a random UUID. */
  generateId: () => string;
  storage: KeyValueStore;
  tokenStore: TokenStore;
}
