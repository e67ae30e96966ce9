import type { TokenStore } from '@/services';

const TOKEN_KEY = 'fake-keychain.auth-token';

/** Keeps the token in localStorage, so that the browser preview stays signed in after a reload. */
export class FakeBrowserTokenStore implements TokenStore {
  async getToken() {
    return localStorage.getItem(TOKEN_KEY);
  }

  async setToken(token: string) {
    localStorage.setItem(TOKEN_KEY, token);
  }

  async deleteToken() {
    localStorage.removeItem(TOKEN_KEY);
  }
}
