const expo = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');
const globals = require('globals');

const VIEW = ['components', 'hooks', 'navigation', 'theme', 'store'];
const PLAIN = ['model', 'schemas', 'translations', 'config', 'assets'];

/** What each folder under src/ may import besides itself. Only app/ wires the parts together. */
const MAY_IMPORT = {
  model: [],
  schemas: ['model', 'translations'],
  store: ['model'],
  persistence: ['model'],
  services: PLAIN,
  components: [...VIEW, ...PLAIN],
  hooks: [...VIEW, ...PLAIN],
  screens: [...VIEW, ...PLAIN],
  navigation: ['screens', ...VIEW, ...PLAIN],
  app: ['screens', 'persistence', 'services', ...VIEW, ...PLAIN],
};

const TESTS = ['**/*.test.*', '__tests__/**', 'jest/**'];

const importDirection = ([folder, allowed]) => ({
  files: [`src/${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {regex: '^\\..*(?<!\\.json)$', message: 'Import through @/.'},
          {
            regex: `^@/(?!(${[folder, ...allowed].join('|')})(/|$))`,
            message: `${folder}/ may import only: ${[folder, ...allowed].join(', ')}.`,
          },
          ...(PLAIN.includes(folder)
            ? [{regex: '^@?(react|expo)', message: 'Keep it plain TypeScript.'}]
            : []),
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  {ignores: ['android/', 'build/', '**/dist/', '.expo/']},
  expo,
  {
    // TypeScript already checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {files: TESTS, languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['src/{model,persistence,services}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map(name => ({
          name,
          message: 'JS timers stop with the screen. Use Clock.delay or tick.',
        })),
      ],
    },
  },
  ...Object.entries(MAY_IMPORT).map(importDirection),
]);
