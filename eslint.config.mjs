import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const MOBILE = './apps/mobile';
const SOURCE = ['{apps,packages}/*/{app,src}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];
const extensions = ['.ts', '.tsx', '.js', '.mjs'];

// Imports run one way: a layer may use only those after it.
const LAYERS = [
  `${MOBILE}/app`,
  `${MOBILE}/src/components`,
  `${MOBILE}/src/features`,
  `${MOBILE}/src/store`,
  `${MOBILE}/src/storage`,
  `${MOBILE}/src/lib`,
  './packages/reader/src',
  './packages/scanner/src',
  './packages/shared/src',
];
const zones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message:
    'Imports run one way: routes → components → features → store → storage → lib → packages.',
}));

export default ts.config(
  {
    ignores: [
      '**/{dist,.expo,.cache,test-results,bench-results}/',
      'apps/mobile/{android,generated,ios,public}/',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      // The store's types are filled in by declaration merging.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowWithName: '^(State|ThunkExtra)$' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Jest's mock factories and Expo's config files can only use require.
    files: ['**/*.{js,cjs}', 'apps/mobile/test/**', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': extensions,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import icons one by one; the package root adds 2.5 MB.',
          allowTypeImports: true,
        },
      ],
    },
  },
);
