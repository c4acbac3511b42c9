const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'hub',
  rootDir: '../..',
  roots: ['<rootDir>/test/hubContract'],
  testPathIgnorePatterns: process.env.RECORDINGS_DIRECTORY ? [] : ['recordedSnap'],
  globalSetup: '<rootDir>/test/hubContract/requireDemoHub.ts',
  // The test files change the state of one shared hub.
  maxWorkers: 1,
  testTimeout,
};
