const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from those after it.
const layers = [
  'app',
  ...['components', 'hooks', 'store', 'services', 'db', 'training', 'lib', 'data', 'types'].map(
    (name) => `src/${name}`,
  ),
];
const tests = ['**/*.test.*', 'test/**'];

const iteratorHelpers = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])',
  message: 'Hermes lacks iterator helpers. Spread it into an array first.',
};

module.exports = defineConfig([
  { ignores: ['**/dist*/', '**/.expo/', 'android/', 'ios/', 'watch/wear/android/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((layer, index) => ({
            target: layer,
            from: layers.slice(0, index + 1),
            message: `Imports run down the layers: ${layers.join(', ')}.`,
          })),
        },
      ],
    },
  },
  {
    files: ['src/{components,hooks}/**'],
    ignores: [...tests, 'src/components/ui/Touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Pressable',
            'Button',
            'TouchableOpacity',
            'TouchableHighlight',
            'TouchableWithoutFeedback',
          ],
          message: 'Use Touchable from the kit, which ignores stray taps.',
        },
      ],
    },
  },
  {
    // Node and browsers have these, so no test would miss them. Hermes, which runs the phone apps, does not.
    files: ['{app,src,watch,modules}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-syntax': ['error', iteratorHelpers],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          ...[
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map((property) => ({ object: 'Intl', property })),
        ].map((feature) => ({ ...feature, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['src/{training,lib}/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        iteratorHelpers,
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pure code takes the time as an argument.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: globals.jest } },
  { files: ['tailwind.config.ts', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['e2e/**'],
    ignores: ['e2e/support/app.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="click"][arguments.length=0]',
          message: 'Use `tap` or `press`, which let a change of screen finish first.',
        },
      ],
    },
  },
]);
