const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Given the version, Babel imports its helpers instead of copying them into every file.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  // zod is published with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves out the Paper components that the app does not import.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
