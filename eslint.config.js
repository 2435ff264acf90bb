// Enforces the import rules of docs/architecture.md on top of Expo's defaults.
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_CODE = ['index.ts', '{app,components,src}/**/*.{ts,tsx}'];
const TEST_CODE = ['__tests__/**', 'e2e/**'];
const NON_DOMAIN_DIRECTORIES = ['context', 'hooks', 'services', 'storage', 'ui'];

const devImports = { group: ['@/dev/*'], message: 'Only tests and benchmarks import dev/.' };
const deviceImports = {
  group: ['@/src/services/device/*'],
  message: 'Device adapters arrive through the services prop.',
};
const parentImports = { group: ['../*'], message: 'Import other directories through "@/".' };
const frameworkImports = {
  regex: '^(react|expo|@expo|@react)',
  message: 'A domain directory imports no React, React Native or Expo module.',
};

function restrictLayer({ files, ignores = [], higherLayers, extraPatterns = [] }) {
  const higherLayerImports = higherLayers.map((layer) => ({
    group: [`@/${layer}/*`],
    allowTypeImports: layer === 'src/services',
    message:
      'Imports point one way: app, components, hooks and context, storage and services, domain.',
  }));
  const patterns = [
    devImports,
    deviceImports,
    parentImports,
    ...higherLayerImports,
    ...extraPatterns,
  ];
  return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    // TypeScript checks these, and the plugin would parse every dependency to repeat that.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // An inline require keeps a screen or a large data file from being evaluated at launch.
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: APP_CODE,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Stand-ins belong in dev/.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes may lack toSorted; copy the array and sort.' },
        { object: 'Alert', property: 'alert', message: 'Alert covers the call bar; use Sheet.' },
      ],
    },
  },
  {
    files: APP_CODE,
    ignores: ['src/ui/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'App code has no browser branch.' },
        {
          selector: "JSXIdentifier[name='Modal']",
          message: 'Modal covers the call bar; use Sheet.',
        },
        {
          selector: 'Literal[value=/^#[0-9a-f]{6}$/i]',
          message: 'Colours belong in src/ui/tokens.ts.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'scripts/**', 'sheet-generator/**'],
    ignores: ['scripts/bench/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  restrictLayer({ files: ['app/**'], higherLayers: [] }),
  restrictLayer({ files: ['components/**'], higherLayers: ['app'] }),
  restrictLayer({ files: ['src/{context,hooks}/**'], higherLayers: ['app', 'components'] }),
  restrictLayer({
    files: ['src/{services,storage}/**'],
    higherLayers: ['app', 'components', 'src/context', 'src/hooks'],
  }),
  restrictLayer({
    files: ['src/**'],
    ignores: NON_DOMAIN_DIRECTORIES.map((directory) => `src/${directory}/**`),
    higherLayers: ['app', 'components', 'src/context', 'src/hooks', 'src/storage', 'src/services'],
    extraPatterns: [frameworkImports],
  }),
]);
