module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod is published with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves out the Paper components that the app does not import.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
