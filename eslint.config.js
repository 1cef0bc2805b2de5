const { builtinModules } = require('node:module');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** For each workspace, the workspaces that it may import. */
const WORKSPACE_IMPORTS = {
  'apps/mobile': ['core'],
  'apps/functions': ['core', 'routing'],
  'packages/core': [],
  'packages/routing': ['core'],
  'packages/importer': ['routing'],
};

/** For each layer of the app, the layers that it may not import. */
const FORBIDDEN_LAYER_IMPORTS = {
  theme: ['ui', 'components', 'screens', 'navigation', 'queries', 'stores', 'services', 'data'],
  ui: ['components', 'screens', 'navigation', 'queries', 'stores', 'services', 'data'],
  components: ['screens'],
  queries: ['ui', 'components', 'screens', 'navigation'],
  stores: ['ui', 'components', 'screens', 'navigation', 'queries'],
  services: ['components', 'screens', 'navigation', 'queries', 'stores'],
};

function createWorkspaceConfig([directory, allowedNames]) {
  const patterns = [
    {
      group: ['@alight/*', ...allowedNames.map((name) => `!@alight/${name}`)],
      message: `${directory} may import only these workspaces: [${allowedNames.join(', ')}].`,
    },
    {
      regex: '^(\\.\\./)+(dev|test|scripts|bench|apps|packages|\\w+/src)/|^@alight/[^/]+/',
      message: 'Product code imports no tooling, and other workspaces only by package name.',
    },
  ];
  if (directory === 'packages/core' || directory === 'packages/routing') {
    patterns.push({
      regex: `^(node:|firebase|(${builtinModules.join('|')})$)`,
      message: `${directory} is platform-independent.`,
    });
  }
  return {
    files: [`${directory}/src/**`, `${directory}/index.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerZones = Object.entries(FORBIDDEN_LAYER_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `apps/mobile/src/${layer}`,
  from: forbiddenLayers.map((name) => `apps/mobile/src/${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.data/', 'coverage/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      // The compiler checks these; the rules would parse every dependency again.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  ...Object.entries(WORKSPACE_IMPORTS).map(createWorkspaceConfig),
]);
