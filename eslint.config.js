const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Returns a zone that forbids `src/<layer>` from importing any of `forbiddenLayers`. */
function createLayerZone(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const UI_LAYERS = ['features', 'navigation', 'components', 'hooks'];

const RAW_PRIMITIVE_IMPORT = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Image', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the primitive in src/components/ui.',
  allowTypeImports: true,
};

const ICON_BARREL_IMPORT = {
  name: '@expo/vector-icons',
  message: 'Import @expo/vector-icons/Ionicons; the package root bundles every icon font.',
};

const HERMES_MISSING_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'crypto', property: 'randomUUID' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['dist/', 'dev/dist-web/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // `tsc` performs these checks, and each one parses the imported packages again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked.at(-1)],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An async function without `await` turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
      'no-restricted-imports': ['error', { paths: [RAW_PRIMITIVE_IMPORT, ICON_BARREL_IMPORT] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            createLayerZone('services', [...UI_LAYERS, 'stores', 'backup', 'database']),
            createLayerZone('database', [...UI_LAYERS, 'stores', 'backup']),
            createLayerZone('backup', [...UI_LAYERS, 'stores']),
            createLayerZone('stores', UI_LAYERS),
            createLayerZone('components', ['features', 'database']),
            createLayerZone('hooks', ['features', 'database']),
            createLayerZone('features', ['database/repositories', 'database/tables.ts']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL_IMPORT] }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
