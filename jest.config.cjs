const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(build|dist|android|ios|content/home)/'];
const esmOnlyPackages = 'unbash|@noble|stemmer';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'plain',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': '<rootDir>/scripts/jest-transform.cjs' },
      transformIgnorePatterns: [`/node_modules/(?!${esmOnlyPackages})`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'component',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['<rootDir>/__tests__/support/native-mocks.ts'],
      transform: { [`node_modules/(${esmOnlyPackages}).*\\.m?js$`]: '<rootDir>/scripts/jest-transform.cjs' },
      transformIgnorePatterns: [
        `/node_modules/(?!${esmOnlyPackages}|(jest-)?react-native|@react-native|@?expo|@react-navigation|@shopify)`,
      ],
      moduleNameMapper: { '\\.css$': '<rootDir>/__tests__/support/empty.ts', ...moduleNameMapper },
      modulePathIgnorePatterns,
    },
  ],
};
