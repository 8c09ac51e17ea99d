// Jest loads CommonJS, so packages that ship only modules or JSX go through Babel too.
const compiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@exodus',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'gifted-charts-core',
  'marked',
  'uuid',
  'yaml',
  'entities',
  'htmlparser2',
  'dom[a-z-]+',
  'saxen',
  '@libpdf',
  '@noble',
  '@scure',
  'cookie',
  'content-disposition',
];
const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${compiledPackages.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/web/dist/'],
};
const plainNode = {
  ...shared,
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
};

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...plainNode,
      displayName: 'core',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/__tests__/(pages|components|data/device)/'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      transform: {'\\.mjs$': plainNode.transform['\\.m?js$']},
      testMatch: [
        '<rootDir>/__tests__/{pages,components,data/device}/**/*.test.js',
      ],
      // Paper asks for the icons with their font file, which Jest cannot load.
      moduleNameMapper: {
        '^@react-native-vector-icons/material-design-icons$': '$0/static',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
    },
    {
      ...plainNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/e2e/*.e2e.js'],
    },
  ],
};
