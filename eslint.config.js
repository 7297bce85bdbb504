const reactNativeConfig = require('@react-native/eslint-config/flat');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const ROOT_IMPORTS = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath: Metro bundles every module that the root exports.',
}));

/** Forbids the given import patterns in `files`, in addition to the rules for all app code. */
function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**'], message: 'App code must not import dev/ or test/.' },
    { group: ['**/services/device/**'], message: 'Only index.js imports the device services.' },
    {
      group: forbiddenPatterns,
      message: 'Import direction: navigation → screens → components, hooks → state → domain.',
    },
  ].filter(pattern => pattern.group.length > 0);
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: ROOT_IMPORTS, patterns }] },
  };
}

const SCREEN_LAYERS = ['**/screens/**', '**/navigation/*Navigator'];
const UI_LAYERS = [
  ...SCREEN_LAYERS,
  '**/navigation/**',
  '**/components/**',
  '**/hooks/**',
  '**/theme/**',
  '**/i18n/**',
];
const STATE_LAYERS = ['**/state/**', '@reduxjs/*', 'react-redux'];
const REACT_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-navigation/*'];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      // Theme colors are applied inline; everything else is in a static StyleSheet.
      'react-native/no-color-literals': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'react-native/no-raw-text': ['error', { skip: ['SvgText', 'Dialog.Title'] }],
      'react-native/no-unused-styles': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        { name: 'TextDecoder', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Pass development behavior in through Services.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/screens/**'], ['**/navigation/*Navigator']),
  restrictImports(['src/components/**', 'src/hooks/**'], SCREEN_LAYERS),
  restrictImports(['src/state/**'], [...UI_LAYERS, ...REACT_PACKAGES]),
  restrictImports(['src/services/**'], [...UI_LAYERS, ...STATE_LAYERS]),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, ...STATE_LAYERS, ...REACT_PACKAGES, '**/services/**'],
  ),
];
