module.exports = {
  projects: [
    {
      displayName: 'domain',
      roots: ['<rootDir>/packages/domain'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
