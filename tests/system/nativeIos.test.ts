import {existsSync} from 'node:fs';
import {basename} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {languages} from '../../domain/language';
import {fontFiles} from '../../platform/fonts';
import {filesUnder, read} from '../support/nativeProjects';

const app = 'ios/CameraSurvey';
const info = plist.parse(read(`${app}/Info.plist`));
const {objects} = xcode.project(`${app}.xcodeproj/project.pbxproj`).parseSync()
  .hash.project;

const allOf = (kind: string) =>
  Object.values(objects[kind]).filter(value => typeof value === 'object');
const unquoted = (text: string) => text.replaceAll('"', '');
const builtIn = (phase: string) =>
  allOf(phase)[0].files.map(({value}) => {
    const {fileRef} = objects.PBXBuildFile[value];
    const {name, path} =
      objects.PBXFileReference[fileRef] ?? objects.PBXVariantGroup[fileRef];
    return unquoted(name ?? path);
  });

test('the project names only files that exist, and every source file', () => {
  const paths = allOf('PBXFileReference')
    .filter(
      ({sourceTree, path}) =>
        sourceTree === '"<group>"' && !path.includes('Pods'),
    )
    .map(({path}) => `ios/${unquoted(path)}`);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
  expect(paths).toEqual(expect.arrayContaining(filesUnder(app, /\.strings$/)));
  expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(
    filesUnder(app, /\.(swift|mm?)$/)
      .map(path => basename(path))
      .sort(),
  );
  expect(builtIn('PBXFrameworksBuildPhase')).toContain('Network.framework');
});

test('the fonts, texts and privacy manifest are copied into the app', () => {
  expect(info.UIAppFonts).toEqual(['antoutline.ttf']);
  expect(builtIn('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...Object.keys(fontFiles).map(face => `${face}.ttf`),
      ...info.UIAppFonts,
      'LICENSE_FONT',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
  expect(plist.parse(read(`${app}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the launch screen is well formed, and each image is there', () => {
  expect(XMLValidator.validate(read(`${app}/LaunchScreen.storyboard`))).toBe(
    true,
  );
  const images = filesUnder(app, /set\/Contents\.json$/).flatMap(path =>
    JSON.parse(read(path)).images.map(({filename}) =>
      path.replace('Contents.json', filename),
    ),
  );
  expect(images.sort()).toEqual(filesUnder(app, /\.png$/).sort());
});

test('the app may use multicast, and plain HTTP to a device', () => {
  expect(plist.parse(read(`${app}/CameraSurvey.entitlements`))).toEqual({
    'com.apple.developer.networking.multicast': true,
  });
  expect(
    allOf('XCBuildConfiguration')
      .filter(({buildSettings}) => buildSettings.INFOPLIST_FILE)
      .map(({buildSettings}) => buildSettings.CODE_SIGN_ENTITLEMENTS),
  ).toEqual(Array(2).fill('CameraSurvey/CameraSurvey.entitlements'));
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsLocalNetworking: true,
    NSAllowsArbitraryLoadsInWebContent: true,
  });
});

test.each(languages)('every permission has its text in %s', language => {
  const texts = [
    ...read(`${app}/${language}.lproj/InfoPlist.strings`).matchAll(
      /^"(\w+)" = "([^"]+)";$/gm,
    ),
  ];
  const uses = [
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ];
  expect(texts.map(([, key]) => key)).toEqual(
    uses.map(use => `NS${use}UsageDescription`),
  );
  for (const [, key, text] of texts) {
    expect(info[key]).toBeTruthy();
    expect(text === info[key]).toBe(language === 'en');
  }
  expect(info.CFBundleLocalizations).toContain(language);
});
