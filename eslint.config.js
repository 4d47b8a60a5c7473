const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const NATIVE_ONLY_MODULES = [
  '@react-native-community/*',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-maps',
]
const devImports = { group: ['**/dev/**'], message: 'Product code must not import from dev/.' }
const nativeImports = {
  group: [...NATIVE_ONLY_MODULES, '@/src/services/*'],
  message: 'Only src/services imports native modules. Call useServices() instead.',
}

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: { 'no-nested-ternary': 'error', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['index.js', 'app/**', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, nativeImports] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  },
  {
    files: ['index.js', 'src/services/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['app/**', 'src/**/*.js'],
    ignores: ['src/config/theme.js', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colour literals belong in src/config/theme.js.',
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'dev/testing/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: [
      '**/*.config.js',
      '**/*.mjs',
      '**/*.test.js',
      'e2e/**/*.js',
      'dev/{benchmark,screenshots}/*.js',
    ],
    languageOptions: { globals: globals.node },
  },
])
