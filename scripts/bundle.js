// Builds both release bundles into build/bundles, as Gradle and Xcode would.
const {execFileSync} = require('node:child_process');
const {mkdirSync, statSync} = require('node:fs');

const hostFolders = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${hostFolders[process.platform]}/hermesc`;

const run = (program, args) =>
  execFileSync(program, args, {
    stdio: 'inherit',
    env: {...process.env, NODE_ENV: 'production'},
  });

for (const platform of ['android', 'ios']) {
  const folder = `build/bundles/${platform}`;
  const [script, bytecode] = [`${folder}/index.bundle`, `${folder}/index.hbc`];
  mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    ...['node_modules/react-native/cli.js', 'bundle', '--platform', platform],
    ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ...['--assets-dest', folder, '--max-workers', '2'],
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
