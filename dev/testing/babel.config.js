/** The packages that babel-preset-expo itself never defers, because loading them has side effects. */
const EAGER_PACKAGES = ['expo', 'expo-asset'];

// Jest loads every module again for each test file. Lazy imports load only those that it uses.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: (name) => !EAGER_PACKAGES.includes(name) }]],
  plugins: ['react-native-paper/babel'],
};
