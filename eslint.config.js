const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'interop/**'];

/** The directories of `src/`, each of which may import only those listed after it. */
const LAYERS = ['screens', 'components', 'actions', 'stores', 'xlsx', 'workbook', 'helpers'];
const UI_PACKAGES = ['react', 'react-native*', 'expo*', '@expo/*', 'zustand*', '@/services/*'];
const EXTRA_RESTRICTIONS = {
  screens: ['@/xlsx/*'],
  components: ['@/xlsx/*'],
  actions: ['react', 'react-native*', 'expo*'],
  stores: ['@/xlsx/*'],
  xlsx: UI_PACKAGES,
  workbook: [...UI_PACKAGES, 'jszip*', 'pako', 'fast-xml-*'],
};

const restrictImports = (files, group) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: [...group, '**/dev/*', '@test/*'], message: 'See docs/architecture.md.' },
        ],
      },
    ],
  },
});

const restrictLayerImports = (layer, layerIndex) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...LAYERS.slice(0, layerIndex).map((higherLayer) => `@/${higherLayer}/*`),
      ...(EXTRA_RESTRICTIONS[layer] ?? []),
      '**/*.service',
    ],
  );

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      // TypeScript already resolves imports, and these rules parse every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A service method is async so that a synchronous native error becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  restrictImports(['app/**', 'src/*'], ['**/*.service']),
  restrictImports(['index.ts', 'src/services/**'], ['@/screens/*', '@/actions/*', '@/stores/*']),
  LAYERS.map(restrictLayerImports),
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
);
