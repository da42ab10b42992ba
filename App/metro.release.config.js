// Metro keeps every file that is imported, so Sentry and zod would come whole.
// For releases esbuild joins Metro's modules, and leaves out what nothing calls.
const { mergeConfig } = require('@react-native/metro-config');
const {
  esbuildTransformerConfig,
  MetroSerializer,
} = require('@rnx-kit/metro-serializer-esbuild');

module.exports = mergeConfig(require('./metro.config'), {
  serializer: {
    // Hermes makes smaller bytecode from code that is not minified.
    customSerializer: MetroSerializer([], {
      minify: false,
      sourceMapPaths: 'absolute',
    }),
  },
  transformer: esbuildTransformerConfig,
});
