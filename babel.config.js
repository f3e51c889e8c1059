const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies each helper newer than 7.0 into every module that uses it.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    './config/inlineApiUrl.js',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
