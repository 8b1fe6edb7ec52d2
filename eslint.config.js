const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// These classes mirror in the browser preview, but do nothing or the opposite on a phone.
const NON_MIRRORING_CLASS = String.raw`/(^|\s)(rtl:|ltr:|text-(start|end)\b|space-x-|border-[se]-[a-z]|-?([mp][lr]|left|right)-|(border|rounded)-[tb]?[lr]\b)/`;
const NON_MIRRORING_MESSAGE =
  'This class breaks RTL on a phone. Use ms-, me-, ps-, pe-, start-, end-, gap- or text-left.';
const TEXT_PROPS = [
  'aria-label',
  'accessibilityHint',
  'hint',
  'message',
  'placeholder',
  '.*[lL]abel',
  '.*[tT]itle',
];

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', 'mobile/src/api/generated.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.test-support.*'],
    plugins: { i18next },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'i18next/no-literal-string': [
        'error',
        // The excluded words are identifiers, such as a field or color name.
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          words: { exclude: ['[a-z0-9_-]+', '[ -@]+'] },
        },
      ],
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${NON_MIRRORING_CLASS}]`, message: NON_MIRRORING_MESSAGE },
        {
          selector: `TemplateElement[value.raw=${NON_MIRRORING_CLASS}]`,
          message: NON_MIRRORING_MESSAGE,
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'mobile', from: 'dev' },
            { target: 'mobile/src/!(navigation|screens)/**', from: 'mobile/src/screens' },
            { target: 'mobile/src/!(navigation|screens|features)/**', from: 'mobile/src/features' },
          ],
        },
      ],
    },
  },
]);
