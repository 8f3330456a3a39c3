/** hermesc rejects `import.meta`, which pdfkit has in code that we never reach. */
const emptyImportMeta = ({types}) => ({
  name: 'empty-import-meta',
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(types.objectExpression([]));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    emptyImportMeta,
    // react-intl ships `static {}` blocks, which the preset leaves as they are.
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself; Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
