const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The reports register the one font format and shaper that they need.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === 'fontkit' ? 'fontkit/core' : name,
        platform,
      ),
  },
});
