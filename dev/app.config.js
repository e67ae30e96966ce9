const { expo } = require('../app.json');

// Icons, locales and plugins configure a native build, which this root never makes.
const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { ...extra, apiBaseUrl: process.env.API_BASE_URL, serverPort: process.env.PORT ?? '3000' },
};
