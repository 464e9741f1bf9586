import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.ts', 'test/**', 'bench/**'];
const PROJECTS = ['src', 'functions', 'dashboard', 'widget', 'dev'];

const devCode = { regex: '(^|/)(dev|test|bench)/', message: 'Nothing that ships may import this.' };
const firebase = { regex: '^firebase(/|$)', message: 'Only src/api-client imports Firebase.' };
const react = { regex: '^(react|react-native|expo)($|[-/])', message: 'Keep this free of React.' };
const upward = (...layers) => ({
  regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
  message: 'Imports run one way: screens, components and hooks, services, api-client, schemas.',
});
const views = ['screens', 'navigation', 'components', 'hooks'];

/** Shipped files that may import neither dev code nor what the patterns name. */
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [devCode, ...patterns] }] },
});

export default defineConfig(
  globalIgnores([
    '**/.state/',
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'ios/',
    'functions/lib/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['index.ts', `{${PROJECTS},schemas,modules}/**/*.{ts,tsx}`],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: PROJECTS.map((name) => `${name}/tsconfig.json`) },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  { files: ['**/*.js', 'dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  forbid(['index.ts', '{functions,dashboard,widget,modules}/**']),
  forbid(['src/**'], firebase, upward('platform/phone')),
  forbid(['src/{components,hooks}/**'], firebase, upward('screens', 'platform/phone')),
  forbid(['src/services/**'], firebase, react, upward(...views, 'platform/phone')),
  forbid(['src/api-client/**'], react, upward(...views, 'services', 'platform/phone')),
  forbid(['src/platform/*'], firebase, upward(...views, 'services')),
  forbid(['schemas/**'], firebase, react, {
    regex: '^@/|(^|/)src/',
    message: 'Schemas depend on nothing else in the project.',
  }),
);
