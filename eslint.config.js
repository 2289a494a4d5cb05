const reactNative = require('@react-native/eslint-config/flat');

const PHONE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'expo',
  'expo-*',
  '!expo-image',
  'onnxruntime-*',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-modal-datetime-picker',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-watch-connectivity',
  'react-native-zip-archive',
];

const NOT_ON_PHONES = [
  'Buffer',
  'crypto',
  'document',
  'DOMParser',
  'localStorage',
  'location',
  'navigator',
  'process',
  'window',
  'Worker',
];

const ABOVE_SERVICES = ['navigation', 'screens', 'components', 'hooks'];
const ABOVE_RULES = [...ABOVE_SERVICES, 'services', 'store', 'db'];

/** For each folder of src, the folders that it may not import. */
const FORBIDDEN = {
  navigation: ['db'],
  screens: ['navigation', 'services', 'db'],
  components: ['navigation', 'screens', 'hooks', 'services', 'store', 'db'],
  hooks: ['navigation', 'screens', 'components'],
  services: ABOVE_SERVICES,
  store: [...ABOVE_SERVICES, 'services', 'db'],
  db: [...ABOVE_SERVICES, 'services', 'store'],
  rules: ABOVE_RULES,
  utils: [...ABOVE_RULES, 'rules', 'theme'],
  theme: ABOVE_RULES,
  constants: [...ABOVE_RULES, 'rules', 'theme'],
  types: [...ABOVE_RULES, 'rules', 'theme'],
};
const WITHOUT_REACT = ['services', 'store', 'db', 'rules', 'utils'];

const STAY_IN_SRC = {
  regex: '(^|/)(dev|scripts|bench|e2e|__tests__)/',
  message: 'The app works with its tooling deleted.',
};

function importRules(folder) {
  const layers = [...FORBIDDEN[folder], 'native'].join('|');
  const patterns = [
    STAY_IN_SRC,
    {
      regex: `^(@/|(\\.\\./){2,})(${layers})(/|$)`,
      allowTypeImports: true,
      message: 'Imports run navigation > screens > hooks > services > db.',
    },
    { group: PHONE_ONLY, message: 'Only src/native imports phone libraries.' },
  ];
  if (WITHOUT_REACT.includes(folder)) {
    patterns.push({
      regex: '^react(-native)?$',
      message: 'This layer also runs in plain Node.',
    });
  }
  return {
    files: [
      `src/${folder}/**`,
      ...(folder === 'navigation' ? ['App.tsx'] : []),
    ],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const missingInHermes = (object, names) =>
  names.map(property => ({
    ...(object && { object }),
    property,
    message: 'Hermes does not have this.',
  }));

module.exports = [
  {
    ignores: [
      'dist/',
      '.cache/',
      'ios/',
      'android/',
      'coverage/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...reactNative,
  {
    rules: {
      'no-bitwise': 'off',
      // These props are functions that their component calls, not components.
      'react/no-unstable-nested-components': [
        'warn',
        { propNamePattern: '{render*,hero,control,row}' },
      ],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    plugins: {
      '@typescript-eslint': require('@typescript-eslint/eslint-plugin'),
    },
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off' },
  },
  {
    files: ['src/**', 'App.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name=/^(use(Core|Journal|Paged)Query|of(Core|Journal))$/] > :function:first-child',
          message: 'A query is known by its function, so give a named one.',
        },
      ],
      'no-restricted-globals': ['error', ...NOT_ON_PHONES],
      'no-restricted-imports': ['error', { patterns: [STAY_IN_SRC] }],
      'no-restricted-properties': [
        'error',
        ...missingInHermes('Intl', [
          'Segmenter',
          'DisplayNames',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
        ]),
        ...missingInHermes(null, ['formatToParts', 'toSorted']),
        ...['geocodeAsync', 'reverseGeocodeAsync', 'addressForCoordinate'].map(
          property => ({ property, message: 'This sends a position out.' }),
        ),
        { object: 'Alert', property: 'alert', message: 'Ask with a sheet.' },
      ],
    },
  },
  ...Object.keys(FORBIDDEN).map(importRules),
];
