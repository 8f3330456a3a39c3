module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships `static {}` blocks, which the preset leaves as they are.
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
