// These ship JSX, Flow or ES modules only.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  'color[^/]*',
  'd3-dsv',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'htmlparser2',
  'standard-navigation',
  'uuid',
];

const phone = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testEnvironment: './__tests__/support/environment.js',
  testMatch: tests.map(pattern => `<rootDir>/__tests__/${pattern}.test.ts?(x)`),
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
});

module.exports = {
  testTimeout: 180_000,
  // What differs between the platforms runs on both.
  projects: [phone('ios', ['**/*']), phone('android', ['device/*', 'screens/acceptance'])],
};
