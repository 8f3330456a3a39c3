const {mergeConfig} = require('@react-native/metro-config');

/** The phone's bundler settings, less React Native's start-up code. */
module.exports = mergeConfig(require('../../metro.config'), {
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
});
