import {existsSync} from 'node:fs';
import {basename} from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {languages} from '../../domain/language';
import {fontFiles} from '../../platform/fonts';
import {filesUnder, linkedLibraries, read} from '../support/nativeProjects';

const main = 'android/app/src/main';
const parseXml = (path: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${main}/${path}`));
const {manifest} = parseXml('AndroidManifest.xml');
const {application} = manifest;
const sourcesIn = (folder: string) =>
  filesUnder(folder, /\.(java|kt)$/).filter(
    path => !/\/(test|androidTest|oldarch|paper)/i.test(path),
  );

test('every XML file is well formed, and every resource named is there', () => {
  const paths = filesUnder(main, /\.xml$/);
  const all = paths.map(read).join('');
  expect(
    paths.filter(path => XMLValidator.validate(read(path)) !== true),
  ).toEqual([]);

  const missing = [
    ...all.matchAll(/"@(xml|drawable|mipmap|string|style)\/(\w+)/g),
  ].filter(
    ([, kind, name]) =>
      !name.startsWith('abc_') &&
      !all.includes(`<${kind} name="${name}"`) &&
      !paths.some(
        path => path.includes(`/${kind}`) && basename(path) === `${name}.xml`,
      ),
  );
  expect(missing.map(([reference]) => reference)).toEqual([]);
});

test('the manifest has what discovery needs, and all that the app asks the user for', () => {
  const asked = filesUnder('platform/phone', /\.ts$/).flatMap(
    path => read(path).match(/android\.permission\.\w+/g) ?? [],
  );
  const needed = [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'CAMERA',
  ];
  expect(manifest['uses-permission'].map(({name}) => name)).toEqual(
    expect.arrayContaining([
      ...asked,
      ...needed.map(name => `android.permission.${name}`),
    ]),
  );
  expect(application).toMatchObject({
    usesCleartextTraffic: 'true',
    supportsRtl: 'true',
    activity: {windowSoftInputMode: 'adjustResize'},
  });
  expect(
    parseXml('res/xml/locales.xml')['locale-config'].locale.map(
      ({name}) => name,
    ),
  ).toEqual(languages);
});

test('nothing is backed up, moved to a new phone or reported to Google', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = parseXml('res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way].exclude.map(({domain}) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
  expect(application.service).toContainEqual({
    name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    node: 'remove',
  });
});

test('Gradle copies the fonts in, and they exist', () => {
  const copied = read('android/app/build.gradle').match(
    /@[^"]+(\.ttf|LICENSE_FONT)/g,
  );
  expect(copied).toEqual([
    ...Object.values(fontFiles),
    '@expo-google-fonts/ibm-plex-sans/LICENSE_FONT',
    '@ant-design/icons-react-native/fonts/antoutline.ttf',
  ]);
  expect(copied.filter(font => !existsSync(`node_modules/${font}`))).toEqual(
    [],
  );
});

test('each React Native class that the app or a library imports exists', () => {
  const libraries = [...linkedLibraries('android').values()];
  const sources = [
    main,
    ...libraries.map(root => `${root}/android/src`),
  ].flatMap(sourcesIn);
  const declared = new Set(
    [
      ...sourcesIn('node_modules/react-native/ReactAndroid/src/main'),
      ...sources,
    ].flatMap(path => {
      const text = read(path);
      const [, home] = /^package ([\w.]+)/m.exec(text) ?? [];
      const names = text.matchAll(
        /\b(?:class|interface|enum(?! class)|object|typealias) +(\w+)/g,
      );
      return [...names].map(([, name]) => `${home}.${name}`);
    }),
  );
  const generated = /\.viewmanagers\.|\.(R|BuildConfig|PackageList)$/;
  const missing = sources.flatMap(path =>
    [
      ...read(path).matchAll(
        /^import (?:static )?(com\.facebook\.react[a-z0-9_.]*\.[A-Z]\w*)/gm,
      ),
    ]
      .filter(([, name]) => !declared.has(name) && !generated.test(name))
      .map(([, name]) => `${name} in ${path}`),
  );
  expect(sources.length).toBeGreaterThan(500);
  expect(missing).toEqual([]);
});
