const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
}

export default {
  testTimeout: 60_000,
  // Each backend suite opens its own connection pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    { ...nodeProject, displayName: 'packages', roots: ['<rootDir>/packages'], testRegex: '\\.test\\.ts$' },
    {
      ...nodeProject,
      displayName: 'backend',
      roots: ['<rootDir>/backend', '<rootDir>/dev'],
      testRegex: '\\.test\\.ts$',
      globalSetup: '<rootDir>/backend/__tests__/support/globalSetup.js',
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/backend/src/$1' },
    },
  ],
}
