const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** What each part of the project may import besides itself. */
const MAY_IMPORT = {
  'index.ts': ['src'],
  'app.config.ts': ['src', 'domain'],
  app: ['src'],
  src: ['domain'],
  domain: [],
  functions: ['domain'],
  widget: ['domain'],
  scripts: ['src', 'domain', 'functions'],
  dev: ['app.config.ts', 'src', 'domain', 'functions', 'widget', 'scripts'],
  test: ['app.config.ts', 'app', 'src', 'domain', 'functions', 'widget', 'scripts', 'dev'],
  bench: ['src', 'domain', 'functions', 'widget', 'scripts', 'dev', 'test'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: Object.keys(MAY_IMPORT).filter((part) => part !== target && !allowed.includes(part)),
  message: `${target} may import ${allowed.join(', ') || 'nothing else'}.`,
}));

const FIREBASE = {
  regex: '^@?firebase',
  message: 'Screens, the widget and the domain never touch Firebase.',
};
const PLATFORM = {
  regex: '^(@?react|preact|@?expo|node:)',
  message: 'The domain is plain TypeScript that runs on every side.',
};

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig(
  globalIgnores(['.work', '**/.expo', '**/dist', 'functions/lib', 'ios', 'android']),
  expo,
  {
    settings: { 'import/cache': { lifetime: Infinity }, 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // The compiler checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'bench/**', 'playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Preact takes HTML attribute names.
    files: ['widget/**', 'dev/playground/pages/**'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  {
    // Playwright requires an object pattern as a fixture's first parameter.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['app/**', 'src/**/*.tsx', 'widget/**/*.{ts,tsx}'], rules: forbid(FIREBASE) },
  { files: ['domain/**'], ignores: ['**/*.test.ts'], rules: forbid(FIREBASE, PLATFORM) },
);
