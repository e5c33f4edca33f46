const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(build|dist|android|ios|content/home)/'];
const esmOnlyPackages = 'unbash|@noble|stemmer|nanotar|@michaelhomer';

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
  ],
};
