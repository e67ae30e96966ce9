// It registers an afterEach hook, which a lazy import inside a test could not do.
require('@testing-library/react-native');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router/testing-library installs Reanimated's mock, which has no useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// React records a stack trace for each element, and Jest raises the depth from 10 frames to 100.
Error.stackTraceLimit = 10;
// React reads the time for each component, and the preset's jest.fn would keep every call in memory.
performance.now = Date.now;
