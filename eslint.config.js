import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories that each one may not import. */
const FORBIDDEN_IMPORTS = {
  core: ['app', 'server', 'dev', 'test', 'bench'],
  server: ['app', 'dev', 'test', 'bench'],
  app: ['server', 'dev', 'test', 'bench'],
  dev: ['test', 'bench'],
};

const IO_IMPORTS = {
  regex: '^(node:|react|expo|fastify|pg$|kysely)',
  message: 'core does no I/O.',
};
const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
};

const layerRules = Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbidden]) => {
  const upwardImports = {
    regex: `^(@tracker/|(\\.\\./)+)(${forbidden.join('|')})(/|$)`,
    message: `${directory} must not import ${forbidden.join(', ')}.`,
  };
  const patterns = directory === 'core' ? [upwardImports, IO_IMPORTS] : [upwardImports];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [ICON_ROOT_IMPORT] }] },
  };
});

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  ...['toSorted', 'toWellFormed', 'isWellFormed', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes may lack it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'bench/out', 'test-results']),
  expoConfig,
  typescript.configs.recommended,
  {
    rules: {
      // TypeScript and the bundler check these, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['{core,server,app,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      // Fastify plugins and adapters are async by contract.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  layerRules,
  {
    files: ['{core,app}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
