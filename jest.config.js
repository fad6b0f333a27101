const baseConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/setup.ts',
    '<rootDir>/test/seedProperties.ts',
  ],
  // Screens load lazily, and Jest has no import().
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  // These packages ship only modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|uuid|temporal-|standard-navigation))',
  ],
};

/** Resolves `.ios` or `.android` modules as Metro does, which also sets Platform.OS. */
function createProject(platform, testMatch) {
  return {
    ...baseConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch,
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/navigation/routes.test.tsx']),
  ],
  maxWorkers: 2,
  testTimeout: 60_000,
};
