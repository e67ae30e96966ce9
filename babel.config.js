module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports of Paper's barrel, so that unused components stay out of a release.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
