module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro handles import(); Jest needs it turned into require().
  env: {test: {plugins: ['dynamic-import-node']}},
};
