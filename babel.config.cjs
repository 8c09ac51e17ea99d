module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 and the PDF library use syntax that the preset leaves alone.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
  // Metro handles import(); Jest needs it turned into require().
  env: {test: {plugins: ['dynamic-import-node']}},
};
