const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its newer helpers instead of copying them into every file.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: version }]],
  // zod needs the first plugin, and the worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: { production: { plugins: [['transform-remove-console', { exclude: ['error', 'warn'] }]] } },
};
