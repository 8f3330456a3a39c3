import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {dependencies} from '../../package.json';
import {filesUnder, linkedLibraries, read} from '../support/nativeProjects';

const native = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);
const unlinked = (os: 'android' | 'ios') => {
  const linked = linkedLibraries(os);
  return native.filter(name => !linked.has(name));
};

test('every native library is linked, but for those left out on purpose', () => {
  expect(native.length).toBeGreaterThan(20);
  expect(unlinked('android')).toEqual(['uilib-native']);
  expect(unlinked('ios')).toEqual([
    'react-native-vision-camera-barcode-scanner',
    'uilib-native',
  ]);
});

test('each patch is for the version that is pinned', () => {
  for (const patch of readdirSync('patches')) {
    const parts = basename(patch, '.patch').split('+');
    const version = parts.pop();
    expect(dependencies[parts.join('/')]).toBe(version);
  }
});

test('codegen passes, and our modules have each method that it declares', () => {
  const output = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    execFileSync(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', 'all', '--outputPath', output],
    ]);
    const generated = (name: RegExp) =>
      filesUnder(output, name).map(read).join('');

    for (const [spec, module] of [
      [/NativeWifiLinkSpec\.java$/, 'WifiLinkModule'],
      [/NativeDocumentSaverAndroidSpec\.java$/, 'DocumentSaverModule'],
    ] as const) {
      const methods = [
        ...generated(spec).matchAll(/abstract void (\w+)\((.*)\)/g),
      ];
      expect(methods).not.toHaveLength(0);
      for (const [, name, parameters] of methods) {
        const inKotlin = parameters.replace(
          /(\w)(\w*) (\w+)/g,
          (_, first, rest, id) => `${id}: ${first.toUpperCase()}${rest}`,
        );
        expect(
          read(`android/app/src/main/java/app/camerasurvey/${module}.kt`),
        ).toContain(`override fun ${name}(${inKotlin})`);
      }
    }

    const [protocol] = /@protocol NativeWifiLinkSpec.*?@end/s.exec(
      generated(/ReactCodegen.*CameraSurveySpecs\.h$/),
    );
    for (const method of protocol.match(/- \([^;]+/g)) {
      expect(read('ios/CameraSurvey/WifiLink.mm')).toContain(
        method.replace(/\s+/g, ' '),
      );
    }
    expect(generated(/RCTModuleProviders\.mm$/)).toContain(
      '@"NativeWifiLink": @"WifiLink"',
    );
  } finally {
    rmSync(output, {recursive: true});
  }
});
