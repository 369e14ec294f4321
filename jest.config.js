const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
}

// These packages publish ES modules or untransformed React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'uniwind',
]

const createAppProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  fakeTimers: { enableGlobally: true },
  testMatch: ['<rootDir>/__tests__/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
})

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
    createAppProject('ios'),
    createAppProject('android'),
  ],
}
