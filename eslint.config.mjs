import javascript from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-fast-tflite',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
  '**/device/native/*',
];

/** The directories of src/ that each directory must not import. */
const FORBIDDEN_LAYERS = {
  navigation: [],
  screens: ['navigation'],
  hooks: ['navigation', 'screens'],
  components: ['navigation', 'screens', 'redux'],
  redux: ['navigation', 'screens', 'components', 'hooks'],
  services: ['navigation', 'screens', 'components', 'hooks', 'redux(?!/api/generatedApi)'],
};

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    { group: NATIVE_LIBRARIES, message: 'Use the Device interface.' },
    ...forbiddenLayers.map(name => ({
      regex: `^(\\.\\./)+${name}/`,
      message: `src/${layer} must not import a higher layer.`,
    })),
  ];
  if (layer === 'services') {
    patterns.push({
      regex: '^react$|^react-native$|/generatedApi$',
      allowTypeImports: true,
      message: 'Services run without React.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'vendor', 'src/redux/api/generatedApi.ts']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test', './tools'] },
            {
              target: './src/device',
              from: ['./src/navigation', './src/screens', './src/hooks', './src/redux'],
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ExportAllDeclaration', message: 'Barrel files cause import cycles.' },
      ],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
);
