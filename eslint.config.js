const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const UI = ['navigation', 'screens', 'components'];
const STATE = ['services', 'redux', 'settings'];
const APP = [...UI, ...STATE, 'hooks', 'constants', 'utils', 'App.js', 'index.js'];
const TOOLING = ['dev', 'test-utils', '__tests__', 'e2e', 'bench'];

const forbidImports = (target, from, message) => ({ target, from, message });

const IMPORT_ZONES = [
  forbidImports(['rules'], [...APP, 'server'], 'rules/ imports only itself and pure libraries.'),
  forbidImports(['screens'], ['navigation'], 'Imports run navigation > screens > components.'),
  forbidImports(
    ['components'],
    ['navigation', 'screens'],
    'Imports run navigation > screens > components.',
  ),
  forbidImports(['hooks'], UI, 'Hooks do not import UI.'),
  forbidImports(UI, STATE, 'Only hooks and App.js import services, Redux and settings.'),
  forbidImports(
    ['services'],
    [...UI, 'hooks', 'redux'],
    'Services do not import UI, hooks or the store.',
  ),
  forbidImports(
    ['utils', 'constants'],
    [...UI, ...STATE, 'hooks'],
    'Display helpers are stateless.',
  ),
  forbidImports(['server'], APP, 'The server shares only rules/ with the app.'),
  forbidImports(APP, ['server'], 'The app shares only rules/ with the server.'),
  forbidImports(
    ['server/features/*/!(routes).js'],
    ['server/features/*/routes.js'],
    'Imports run routes > service > queries.',
  ),
  forbidImports(
    ['server/features/*/queries.js'],
    ['server/features/*/service.js'],
    'Imports run routes > service > queries.',
  ),
  forbidImports(
    [...APP, 'rules', 'server', 'scripts'],
    TOOLING,
    'Shipped code does not import dev or test code.',
  ),
];

const NON_TEXT_ELEMENT =
  ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/]))';

const forbidPackages = (files, regex) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex }] }] },
});

module.exports = [
  {
    ignores: [
      'dist',
      'dist-phones',
      '**/.expo',
      'dev/public',
      'public/vendor',
      'test-results',
      'playwright-report',
    ],
  },
  ...expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NON_TEXT_ELEMENT} > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
          message: 'A string outside StyledText renders on the web but crashes on phones.',
        },
      ],
    },
  },
  forbidPackages(['rules/**'], '^(react|expo|node:|@react|axios|knex|pg$)'),
  forbidPackages(['services/**'], '^(react|react-redux)$'),
  forbidPackages(
    UI.map((directory) => `${directory}/**`),
    '^(react-redux|axios)$',
  ),
  {
    files: [
      '*.config.js',
      ...['server', 'scripts', ...TOOLING].map((directory) => `${directory}/**`),
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**', 'test-utils/**'], languageOptions: { globals: globals.jest } },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];
