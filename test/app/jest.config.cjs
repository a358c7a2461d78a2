const path = require('node:path');

const root = path.dirname(require.resolve('../../package.json'));

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: root,
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(root, 'app/babel.config.js'),
        // Screens are tested as they ship, through the React Compiler.
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
});

process.env.TZ = 'Europe/London';
process.env.LC_ALL = 'en_GB.UTF-8';

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
};
