function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL;

  // Expo sets NODE_ENV when it bundles a release. Commands such as `expo install` need no address.
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl(apiBaseUrl)) {
    throw new Error(`API_BASE_URL must be an https:// URL in a release, received: ${apiBaseUrl}`);
  }

  return { ...config, extra: { ...config.extra, apiBaseUrl } };
};
