module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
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
    'node_modules/(?!(@?react-native|@react-navigation|@noble|canonicalize|uuid|temporal-|standard-navigation))',
  ],
  // Its package offers nothing to require().
  moduleNameMapper: { '^canonicalize$': '<rootDir>/node_modules/canonicalize' },
  testTimeout: 60_000,
};
