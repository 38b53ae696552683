const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

// Here, so that the dev server, `npm run bundle`, Gradle and Xcode all get it.
requireTypeScript('./scripts/buildReader.mts', path.join(__dirname, 'metro.config.js')).buildReader();

const repository = path.dirname(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repository, 'node_modules'), path.join(repository, 'packages')],
});
