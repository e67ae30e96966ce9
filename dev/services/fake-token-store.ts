import type { TokenStore } from '@/services';

export class FakeTokenStore implements TokenStore {
  constructor(private token: string | null = null) {}

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
