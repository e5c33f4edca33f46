const { projects } = require('../../jest.config.cjs');

module.exports = {
  ...projects.find((project) => project.displayName === 'plain'),
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/native/*.native.ts'],
  // Everything here runs under an emulator.
  testTimeout: 180_000,
};
