const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces keep Data and every library above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    // The `paths` of tsconfig.json: `@app/x` is app/x and `@dev/x` is dev/x.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^@(app|dev)\//, `${__dirname}/$1/`),
        platform,
      ),
  },
});
