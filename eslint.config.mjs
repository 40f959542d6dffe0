import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'];
const CONFIGS = ['*.{js,mjs,ts}', 'tools/*.mjs'];

/** Imports run one way: app → lib → core ← server, tools. */
function mayNotImport(files, folders, packages = []) {
  const group = [
    ...folders.flatMap((folder) => [`@/${folder}/**`, `**/../${folder}/**`]),
    ...packages,
  ];
  return {
    files: [files],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'See docs/architecture.md.' }] },
      ],
    },
  };
}

const message = 'Hermes, which runs the app on phones, lacks this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'DecompressionStream', 'CompressionStream', 'Buffer'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toSpliced'].map((property) => ({ property, message })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
    ...['Segmenter', 'PluralRules', 'ListFormat'].map((property) => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    { selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]', message },
  ],
};

export default tseslint.config(
  { ignores: ['build', 'dist', 'public/{sqlite,pdf}', 'ios', 'android', '.expo', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs['recommended-latest'],
  {
    languageOptions: { parserOptions: { projectService: true } },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/strict-boolean-expressions': ['error', { allowNullableBoolean: true }],
    },
  },
  { files: ['{app,lib,core}/**'], ignores: TESTS, rules: HERMES_RULES },
  mayNotImport('app/**', ['core', 'server', 'tools']),
  mayNotImport('lib/**', ['app', 'server', 'tools'], ['node:*']),
  mayNotImport(
    'core/**',
    ['app', 'lib', 'server', 'tools'],
    ['node:*', 'react', 'react-*', 'expo', 'expo-*'],
  ),
  mayNotImport('server/**', ['app', 'lib', 'tools']),
  mayNotImport('tools/**', ['app', 'lib']),
  {
    files: [...TESTS, ...CONFIGS],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
