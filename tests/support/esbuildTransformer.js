const {transformSync} = require('esbuild');

/** Plain TypeScript needs none of React Native's Babel preset, which is far slower. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      supported: {'dynamic-import': false},
    }),
};
