const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const FEATURES = ['alerts', 'map', 'more', 'bus', 'rail'];
const BASE_FEATURES = ['bus', 'rail'];
const TOP_DOWN = ['app', 'wiring', 'features', 'transit', 'core'];
const TESTS = ['**/*.test.*', 'test/**', 'bench/**'];

const zones = [
  { target: 'src', from: ['dev', 'test', 'scripts'] },
  ...TOP_DOWN.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: TOP_DOWN.slice(0, index + 1).map((above) => `src/${above}`),
    message: `Imports run one way: ${TOP_DOWN.join(' > ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: BASE_FEATURES.includes(feature)
      ? [feature]
      : [feature, ...BASE_FEATURES.map((base) => `${base}/index.ts`)],
    message: 'Features draw only on bus and rail, through index.ts.',
  })),
  ...['transit', ...FEATURES.map((name) => `features/${name}`)].flatMap(
    (module) => [
      {
        target: `src/${module}/domain`,
        from: [`src/${module}/data`, `src/${module}/presentation`],
      },
      { target: `src/${module}/data`, from: `src/${module}/presentation` },
    ]
  ),
];

module.exports = defineConfig([
  globalIgnores(['dist', '.build', '.expo', 'public', 'ios', 'android']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // TypeScript checks these, many times faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|zustand|@/core/(http|components))',
              message: 'The domain knows no React, Expo or HTTP.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'dev/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // These are not type-checked, so nothing else would notice a missing import.
  { files: TESTS, rules: { 'no-undef': 'error' } },
]);
