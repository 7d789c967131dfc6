const forbid = (files, ...patterns) => ({
  files,
  rules: {
    // components/app is not App.tsx.
    'no-restricted-imports': [
      'error',
      {patterns: patterns.map(pattern => ({...pattern, caseSensitive: true}))},
    ],
  },
});
const folders = (message, ...names) => ({
  group: names.flatMap(name => [`**/${name}`, `**/${name}/**`]),
  message,
});

const features = [
  'home',
  'import',
  'load-entry',
  'logs-left',
  'input-results',
  'recap',
  'settings',
];
const noServices = {
  group: ['../**/services', '../**/services/**', '../**/App'],
  message: 'Only App.tsx, scripts and tests import services. Screens get them from context.',
};
// Each of these may import only the ones before it.
const shared = ['ui', 'app', 'entries'];
const noOtherFeature = own => ({
  group: [...(shared.includes(own) ? shared.slice(shared.indexOf(own)) : []), ...features]
    .filter(name => name !== own)
    .map(name => `../${name}`),
  message: 'Features meet only in entries, which builds on app, which builds on ui.',
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios', 'test-results', 'playwright-report', '!.*.js'],
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      },
    },
    // Declarations merge interfaces and overload methods.
    {
      files: ['*.d.ts'],
      rules: {
        '@typescript-eslint/consistent-type-definitions': 'off',
        'no-dupe-class-members': 'off',
      },
    },
    {
      files: ['*.mjs', '*.mts', 'scripts/**', '__tests__/**', 'e2e/**'],
      env: {node: true, es2022: true},
    },
    {
      files: ['__tests__/**'],
      env: {jest: true},
      globals: {sqlite3: 'readonly', setTimeZone: 'readonly'},
    },
    {files: ['components/**'], rules: {'react-native/no-color-literals': 'error'}},

    // Imports run one way: components → models ← services.
    forbid(
      ['models/**'],
      {group: ['/*', '!/zod', '!/.', '!/..'], message: 'models imports only zod.'},
      folders(
        'models imports only zod.',
        'services',
        'components',
        'stylesheets',
        'translation',
        'assets',
        'App',
      ),
    ),
    forbid(
      ['services/**'],
      {
        group: ['/react', '/react-i18next', '/i18next', '/react-native-paper'],
        message: 'services never imports React or translations.',
      },
      folders(
        'A service fails with a typed code that a screen words.',
        'components',
        'stylesheets',
        'translation',
        'App',
      ),
    ),
    forbid(['components/index.tsx'], noServices),
    forbid(
      ['stylesheets/**', 'translation/**', 'assets/**'],
      noServices,
      folders('Only App.tsx imports components.', 'components'),
    ),
    forbid(['web/**', 'index.js'], folders(noServices.message, 'services')),
    ...[...features, ...shared].map(name =>
      forbid([`components/${name}/**`], noServices, noOtherFeature(name)),
    ),
  ],
};
