const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {join, sep} = require('node:path');

const folder = (name) =>
  new RegExp(`^${(join(__dirname, name) + sep).replace(/\W/g, '\\$&')}`);
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  resolver: {
    // No phone bundle uses these, and bench/ has a large node_modules of its own.
    blockList: [
      defaults.resolver.blockList,
      folder('bench'),
      folder('web'),
    ].flat(),
  },
});
