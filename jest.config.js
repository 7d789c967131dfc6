// These ship JSX, Flow or ES modules only.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  'color[^/]*',
  'd3-dsv',
  'saxen',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './__tests__/support/sqlite-environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  testTimeout: 120_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
