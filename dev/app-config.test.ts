import { execFileSync } from 'node:child_process';

function introspectConfig(variables) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

describe('a release', () => {
  it.each(['', 'http://api.caplamp.test'])('fails when API_BASE_URL is %j', (apiBaseUrl) => {
    expect(() => introspectConfig({ NODE_ENV: 'production', API_BASE_URL: apiBaseUrl })).toThrow(
      'API_BASE_URL must be an https:// URL',
    );
  });

  it('records API_BASE_URL for expo-constants', () => {
    const apiBaseUrl = 'https://api.caplamp.test';
    const config = introspectConfig({ NODE_ENV: 'production', API_BASE_URL: apiBaseUrl });
    expect(config.extra.apiBaseUrl).toBe(apiBaseUrl);
  });
});

describe('native projects', () => {
  let nativeConfig;

  beforeAll(() => {
    nativeConfig = introspectConfig({ API_BASE_URL: 'https://api.caplamp.test' })._internal
      .modResults;
  });

  it('keeps the Android activity through a font size change', () => {
    const [activity] = nativeConfig.android.manifest.manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toContain('fontScale');
  });

  it('raises the Android storage limit to 50 MB', () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '50',
    });
  });

  it('needs no iOS entitlement', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });
});
