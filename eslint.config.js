const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];
const COLOUR = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})|(rgb|hsl)a?\(.*|white|black|red|green|blue|gr[ae]y|yellow|orange)$/i`;

/** These draw in the system's colours, which safelight cannot change. */
const UNTINTABLE = ['ActivityIndicator', 'Alert', 'Button', 'Modal', 'Switch', 'ToastAndroid'];
const WRAPPED_BY_KIT = [
  'Pressable',
  'ScrollView',
  'Text',
  'TextInput',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const typesOnly = (group, message) => ({ group, message, allowTypeImports: true });
const fromReactNative = (importNames) => ({
  regex: '^react-native$',
  importNames,
  message: 'Use the kit in src/components/ui.',
});
const noServices = typesOnly(
  ['**/services/**'],
  'Services are passed in; import their types only.',
);
const oneIcon = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>, or every icon is bundled.',
};
const noFramework = {
  regex: '^(react|expo|@react-native|@shopify|@expo)',
  message: 'This folder knows nothing of React or the device.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error', 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src/lib', from: ['src/services', 'src/store', 'src/components'] },
            { target: 'src/services', from: ['src/store', 'src/components'] },
            { target: 'src/store', from: 'src/components' },
            { target: 'src/components/ui', from: ['src/store', 'src/components/app'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{lib,store,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from the clock service.' },
      ],
    },
  },
  {
    // Loops over pixels index typed arrays within bounds, and a check per byte would double their time.
    files: ['src/lib/scan/{deflate,pixels,positive,tiff,tone}.ts'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['src/{lib,store}/**'], ignores: TESTS, rules: forbid(noFramework, noServices) },
  {
    files: ['src/components/**'],
    ignores: TESTS,
    rules: forbid(noServices, oneIcon, fromReactNative([...UNTINTABLE, ...WRAPPED_BY_KIT])),
  },
  {
    files: ['src/components/ui/**'],
    ignores: TESTS,
    rules: forbid(noServices, oneIcon, fromReactNative(UNTINTABLE)),
  },
  {
    files: ['src/components/**'],
    ignores: [...TESTS, 'src/components/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:not(Property[key.name="indicatorStyle"]) > Literal[value=${COLOUR}]`,
          message: 'Colours come from the theme.',
        },
        { selector: String.raw`JSXText[value=/\w/]`, message: 'Words come from the locales.' },
      ],
    },
  },
]);
