const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

/**
 * A font size change would otherwise recreate the activity. expo-speech shuts its engine down with
 * the activity and never restarts it, so the app would stay silent until its process ends.
 */
function withFontScaleChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges'].split('|')).add('fontScale');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
}

/** expo-notifications adds the entitlement for remote push. Reminders are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** AsyncStorage's default on Android, 6 MB, fits the catalogue and only some unfinished role-plays. */
function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradleConfig.modResults, 'AsyncStorage_db_size_in_MB', '50');
    return gradleConfig;
  });
}

module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL;

  // Expo sets NODE_ENV when it bundles a release. Commands such as `expo install` need no address.
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl(apiBaseUrl)) {
    throw new Error(`API_BASE_URL must be an https:// URL in a release, received: ${apiBaseUrl}`);
  }

  return withPlugins({ ...config, extra: { ...config.extra, apiBaseUrl } }, [
    withFontScaleChanges,
    withLargerStorage,
    withoutPushEntitlement,
  ]);
};
