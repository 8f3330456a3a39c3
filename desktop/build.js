/** Builds `dist`: the command line, and the browser demo that it serves. */
const fs = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');
const dist = path.join(root, 'dist');
const stamps = path.join(root, 'node_modules/.cache/camera-survey');

const modified = file =>
  fs.statSync(path.resolve(root, file), {throwIfNoEntry: false})?.mtimeMs ??
  Infinity;

/** Runs `build` unless `output` is newer than every input of its last run. */
const whenStale = async (name, output, build) => {
  const stamp = path.join(stamps, `${name}.inputs`);
  if (fs.existsSync(stamp) && fs.existsSync(output)) {
    const built = modified(output);
    const inputs = fs.readFileSync(stamp, 'utf8').split('\n');
    if (inputs.every(input => modified(input) < built)) {
      return;
    }
  }
  const {metafile} = await build();
  const inputs = Object.keys(metafile.inputs).filter(
    input => !/node_modules|^\(|:/.test(input),
  );
  fs.mkdirSync(stamps, {recursive: true});
  fs.writeFileSync(stamp, [...inputs, 'package-lock.json'].join('\n'));
};

/** Bundles a TypeScript entry for Node, libraries included. */
const buildForNode = (entry, outfile, options) =>
  require('esbuild').build({
    absWorkingDir: root,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The browser builds, which the phone runs too: Node's read their data from files.
    alias: {
      pdfkit: './node_modules/pdfkit/js/pdfkit.browser.mjs',
      fontkit: './node_modules/fontkit/dist/browser/core.js',
      'fontkit/formats': './node_modules/fontkit/dist/browser/formats',
      'fontkit/shapers': './node_modules/fontkit/dist/browser/shapers',
      '#binary-trie': './node_modules/unicode-properties/binaryTrie.browser.js',
    },
    metafile: true,
    logLevel: 'silent',
    ...options,
  });

const buildFor = async command => {
  const cli = path.join(dist, 'cli.js');
  await whenStale('cli', cli, () => buildForNode('desktop/cli.ts', cli));
  if (command === 'demo') {
    const demo = path.join(dist, 'demo');
    await whenStale('demo', path.join(demo, 'main.js'), () =>
      require('./demo/buildDemo').buildDemo(root, demo),
    );
  }
};

module.exports = {buildFor, buildForNode};

if (require.main === module) {
  buildFor('demo');
}
