const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

// Here, so that the dev server, `npm run bundle`, Gradle and Xcode all get it.
requireTypeScript('./scripts/buildReader.mts', path.join(__dirname, 'metro.config.js')).buildReader();

const repository = path.dirname(__dirname);
const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

module.exports = mergeConfig(defaults, {
  // Escaped, a Persian letter takes six bytes in place of two.
  transformer: {
    minifierConfig: { ...minifierConfig, output: { ...minifierConfig.output, ascii_only: false } },
  },
  watchFolders: [path.join(repository, 'node_modules'), path.join(repository, 'packages')],
});
