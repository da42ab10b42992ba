const { version: runtimeVersion } = require('@babel/runtime/package.json');

// The serializer in metro.release.config.js sets this.
const isForEsbuild = Boolean(process.env.RNX_METRO_SERIALIZER_ESBUILD);

function reactNativePreset({ keepImports }) {
  return [
    'module:@react-native/babel-preset',
    {
      // Given the version, Babel imports its helpers instead of copying them into every file.
      enableBabelRuntime: runtimeVersion,
      disableImportExportTransform: keepImports,
    },
  ];
}

module.exports = {
  // esbuild needs `import` and `export` to see what is unused.
  presets: [reactNativePreset({ keepImports: isForEsbuild })],
  // zod is published with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // With imports kept, React Native's Flow enums lose their exports.
      test: /node_modules[/\\]react-native[/\\]/,
      presets: [reactNativePreset({ keepImports: false })],
    },
  ],
  env: {
    // Leaves out the Paper components that the app does not import.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
