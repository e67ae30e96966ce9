import Constants from 'expo-constants';

/** Reads the API_BASE_URL that the app config recorded at build time. */
export function getConfiguredApiBaseUrl(): string | undefined {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  return typeof apiBaseUrl === 'string' ? apiBaseUrl.replace(/\/+$/, '') : undefined;
}
