const { generate } = require('./scripts/generate');

generate();

// Behind UTC, where a day that slips between the device's zone and the app's shows.
process.env.TZ = 'America/Los_Angeles';

/** Packages that ship ES modules, JSX or Flow. */
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@fortawesome/react-native',
  '@gorhom',
  '@shopify',
  '@?nanostores',
  'expo-checkbox',
  'react-freeze',
  'd3-',
  'internmap',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.native.test.*'],
  resolver: '<rootDir>/dev/testing/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/phone/setup.js'],
  // Jest's sandbox is slow to look a global up, and the sample prices do so millions of times.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

// The first test of a cold run also waits for Babel to compile React Native.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
