import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

const refuse = (regex, message) => ({ regex, message });
const tooling = refuse(
  '^\\.{1,2}/(.*/)?(dev|test|testing|bench)(/|$)',
  'The product never imports its tooling.',
);
const platforms = refuse(
  '^(react|react-native|node:.*)$',
  'Packages run anywhere: no React, React Native or Node.',
);
const theServer = refuse('^@pargar/server|^(\\.\\./)+server/', 'The app reaches the server over HTTP.');
const theApp = refuse('^@pargar/mobile|^(\\.\\./)+mobile/', 'The server never imports the app.');
const nativeAdapters = refuse('(^\\.|/device)/native(/|$)', 'Only index.js builds the native Device.');
const phoneLibraries = refuse(
  '^(@react-native-(community|async-storage|documents|clipboard)/|@dr\\.pogodin/|@bam\\.tech/|@notifee/|' +
    'react-native-(webview|video|image-picker|keychain|permissions|config|voicekit))',
  'A library that needs the phone belongs in device/native/.',
);
const layers = (names) =>
  refuse(`^(\\.\\./)+(${names})(/|$)`, 'Screens → components and hooks → services and store → device.');
const moduleInternals = refuse(
  '^\\.\\./[^./][^/]*/(?!service$)',
  'Reach another module through its service.ts.',
);

// The modules that others build on. Each imports only those before it, so there is no cycle.
const sharedModules = ['media', 'accounts', 'inbox', 'chat', 'categories', 'search', 'submissions'];
const importedFeatures = [
  'materials',
  'videos',
  'magazines',
  'jobs',
  'products',
  'orders',
  'services',
  'people',
];
const importedModules = [...sharedModules, ...importedFeatures];
const modulesBeyond = (names) =>
  refuse(
    `^\\.\\./(?!\\.|(${names.join('|')})/)`,
    'A module imports only those that come before it in eslint.config.js.',
  );
const areas = readdirSync(`${import.meta.dirname}/mobile/src/components`).filter((name) => name !== 'common');
const features = refuse(
  `^(\\.\\./)+(hooks|strings(?!/kit$)|${areas.join('|')})/`,
  'The kit knows no feature.',
);

const importRule = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});
const appImports = [theServer, nativeAdapters, phoneLibraries];

const inStrings = (pattern, message) => [
  { selector: `Literal[value=${pattern}]`, message },
  { selector: `TemplateElement[value.raw=${pattern}]`, message },
];
const colourLiterals = [
  ...inStrings(
    '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i',
    'Take colours from the theme.',
  ),
  ...inStrings('/color: *(white|black|red|green|blue|gr[ae]y)\\b/', 'Take colours from the theme.'),
];
const sideMessage = 'Use start and end: left and right mean different sides on a phone and in the preview.';
const physicalSides = [
  {
    selector: 'TemplateElement[value.raw=/\\b(left|right)(-[a-z]+)? *:|: *(left|right)\\b/]',
    message: sideMessage,
  },
  {
    selector: 'ObjectExpression > Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]',
    message: sideMessage,
  },
  { selector: 'Property[key.name="textAlign"][value.value=/^(left|right)$/]', message: sideMessage },
];
const hermesGaps = [
  {
    selector:
      'Identifier[name=/^(Intl|structuredClone|TextDecoder|localeCompare|toLocale(Date|Time)?String|toSorted)$/]',
    message: 'Hermes lacks this, or it differs from phone to phone.',
  },
];
const syntaxRule = (files, selectors) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-syntax': ['error', ...selectors] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '.data', 'mobile/android', 'mobile/ios', 'test-results']),
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.cjs', 'mobile/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  importRule(
    ['packages/**'],
    [platforms, refuse('^@pargar/(?!persian$)', 'A package imports only persian.')],
  ),
  importRule(['packages/persian/**'], [platforms, refuse('^@pargar/', 'persian imports nothing of ours.')]),
  importRule(['server/**'], [theApp]),
  importRule(['server/src/modules/*/*.ts'], [theApp, moduleInternals, modulesBeyond(importedModules)]),
  importedModules.map((name, index) =>
    importRule(
      [`server/src/modules/${name}/*.ts`],
      [theApp, moduleInternals, modulesBeyond(importedModules.slice(0, index))],
    ),
  ),
  importRule(['mobile/App.tsx', 'mobile/src/**'], appImports),
  importRule(['mobile/src/{components,hooks}/**'], [...appImports, layers('screens')]),
  importRule(
    ['mobile/src/components/common/**'],
    [...appImports, layers('screens|navigation|services|store'), features],
  ),
  importRule(
    ['mobile/src/{services,store}/**'],
    [...appImports, layers('screens|navigation|components|hooks')],
  ),
  importRule(
    ['mobile/src/device/**'],
    [...appImports, layers('screens|navigation|components|hooks|services|store')],
  ),
  importRule(
    ['mobile/src/device/native/**'],
    [theServer, layers('screens|navigation|components|hooks|services|store')],
  ),

  syntaxRule(['packages/**'], hermesGaps),
  syntaxRule(['mobile/App.tsx', 'mobile/src/**'], [...hermesGaps, ...physicalSides, ...colourLiterals]),
  syntaxRule(['mobile/src/theme/**'], hermesGaps),
);
