const appCode = [
  './*.js',
  'components/**',
  'data/**',
  'logic/**',
  'pages/**',
  'styles/**',
];
const folders = ['components', 'data', 'logic', 'pages', 'server', 'styles'];

/** Forbids `target` to import from any source folder but the allowed ones. */
const mayImport = (target, allowed) => ({
  target,
  from: folders
    .filter((folder) => !allowed.includes(folder))
    .map((folder) => `./${folder}`),
  message: `${target} may import only from ${allowed.join(', ')}.`,
});

const hermesLacks = 'Hermes lacks this, so it would fail on a phone.';
const deviceModules = {
  group: [
    '@op-engineering/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    '@sayem314/*',
    'react-native-background-fetch',
    'react-native-device-info',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Native modules belong in data/device/ or components/device/.',
};
const nodeModules = {group: ['node:*'], message: 'A phone has no Node.'};
const reactModules = {
  group: ['react', 'react-native', 'react-redux', '@react-navigation/*'],
  message: 'logic/ has no React.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 'latest'},
  ignorePatterns: ['android/', 'ios/', 'web/dist/', 'coverage/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          mayImport('./logic', ['logic']),
          mayImport('./styles', ['styles']),
          mayImport('./data', ['data', 'logic']),
          mayImport('./components', ['components', 'styles', 'logic']),
          mayImport('./pages/*/[A-Z]*.js', [
            'pages',
            'components',
            'styles',
            'logic',
          ]),
          mayImport('./pages/*/[a-z]*.js', ['pages', 'data', 'logic']),
          {
            target: './{data/database,server}/migrations/**',
            from: './**',
            except: ['**/migrations/**', '**/node_modules/**'],
            message: 'A migration is frozen, so it uses no live code.',
          },
          {
            target: './{bench,data,server}/**/!(migrations|00?)/*.js',
            from: './{data/database,server}/migrations/00*{,/**}',
            message:
              'A migration is frozen, so live code takes nothing from it.',
          },
          mayImport('./server', ['server', 'logic', 'styles']),
        ],
      },
    ],
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: appCode,
      excludedFiles: ['*.config.js', '*.web.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(
            (name) => ({name, message: hermesLacks}),
          ),
          ...['window', 'document', 'localStorage'].map((name) => ({
            name,
            message: 'Browser code belongs in a .web.js sibling.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: hermesLacks},
          {object: 'Object', property: 'groupBy', message: hermesLacks},
          {object: 'Map', property: 'groupBy', message: hermesLacks},
          {object: 'Array', property: 'fromAsync', message: hermesLacks},
          {object: 'Intl', property: 'Segmenter', message: hermesLacks},
          {object: 'AbortSignal', property: 'timeout', message: hermesLacks},
          {object: 'AbortSignal', property: 'any', message: hermesLacks},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'ImportDeclaration[source.value="react-native"] > [imported.name="Modal"]',
            message:
              'Use Popup: iOS cannot show a picker, viewer or share sheet over a Modal that is closing.',
          },
          {selector: 'Literal[regex.flags=/v/]', message: hermesLacks},
          {
            selector:
              'ExportDefaultDeclaration[declaration.id.name=/^use[A-Z]/]',
            message: 'A hook is exported by name.',
          },
          {
            selector:
              'NewExpression[callee.name="RegExp"] > .arguments:nth-child(2)[value=/v/]',
            message: hermesLacks,
          },
        ],
        'no-restricted-imports': [
          'error',
          {patterns: [deviceModules, nodeModules]},
        ],
      },
    },
    {
      files: ['logic/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [deviceModules, nodeModules, reactModules]},
        ],
      },
    },
    {
      files: ['data/device/**', 'components/device/**'],
      rules: {'no-restricted-imports': ['error', {patterns: [nodeModules]}]},
    },
    {files: ['*.web.js', 'web/**', 'e2e/**', 'bench/**'], env: {browser: true}},
    {
      files: [
        '*.cjs',
        '*.config.js',
        '{server,scripts,bench,e2e,jest,__tests__,__mocks__}/**',
      ],
      env: {node: true},
    },
    {
      files: ['{e2e,jest,__tests__,__mocks__}/**'],
      env: {jest: true},
      rules: {'jest/no-disabled-tests': 'error'},
    },
  ],
};
