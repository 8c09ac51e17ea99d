module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 has `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro handles import(); Jest needs it turned into require().
  env: {test: {plugins: ['dynamic-import-node']}},
};
