const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/server/**', '**/test/**'],
  message: 'The app must build without dev/, server/ and test/.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/platform/native/**',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-camera',
    'expo-constants',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-location',
    'expo-network',
    'expo-notifications',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'expo-video',
    'react-native-maps',
    'react-native-webview',
  ],
  message: 'Only src/platform/native/ imports a device library. Use usePlatform().',
};

const SERVICE_IMPORTS = {
  group: ['axios', '**/services/*Service', '**/services/apiClient'],
  message: 'A request goes screen → hook → service → axios.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig(
  { ignores: ['server/', '**/dist/', '**/.expo/', 'src/types/api.generated.ts'] },
  expoConfig,
  {
    // tsc checks imports and exports; these rules parse every dependency to do the same.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
    },
  },
  // Stand-ins implement asynchronous interfaces without waiting for anything.
  { files: ['dev/{browser,fakes}/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: ['src/**', 'App.tsx'], rules: restrictImports(DEV_IMPORTS, DEVICE_IMPORTS) },
  {
    files: ['src/{screens,components}/**'],
    rules: restrictImports(DEV_IMPORTS, DEVICE_IMPORTS, SERVICE_IMPORTS),
  },
  { files: ['src/platform/native/**', 'index.ts'], rules: restrictImports(DEV_IMPORTS) },
);
