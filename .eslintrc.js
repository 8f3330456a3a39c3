const folders = (...names) => names.map(name => `**/${name}/**`);
const offPhone = folders('stand-ins', 'desktop', 'tests', 'bench');
const hostCode = ['**/platform/phone/**', '**/phone/**', 'node:*'];
const ui = [
  ...folders('views', 'components', 'helpers'),
  'react',
  'react-*',
  '@react-native*/**',
];
const tests = ['**/*.test.*', 'tests/**'];

/** Imports run one way: views → store → services, reports, devices → domain. */
const border = (files, barred, excludedFiles = []) => ({
  files,
  excludedFiles: [...tests, ...excludedFiles],
  rules: {'no-restricted-imports': ['error', {patterns: barred}]},
});
const plain = [...offPhone, ...hostCode, ...ui];

/** Node, browsers and the type checker have these; a phone lacks them, or has a part. */
const message = 'Hermes and React Native do not provide this in full.';
const missingGlobals = [
  ...['structuredClone', 'Buffer', 'URL', 'WebAssembly', 'document'],
  ...['ReadableStream', 'CompressionStream', 'DecompressionStream'],
];
const missingMembers = {
  AbortSignal: ['abort', 'any', 'timeout'],
  signal: ['reason'],
  Intl: ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers'],
  crypto: ['randomUUID', 'subtle'],
};
const missingMethods = [
  ...['toSorted', 'throwIfAborted', 'formatToParts', 'formatNumberToParts'],
  ...['formatDisplayName', 'formatList', 'formatRelativeTime'],
];
const onPhone = {
  files: [
    'index.js',
    '{views,components,helpers,store,services,reports,devices,domain,platform}/**',
  ],
  excludedFiles: tests,
  rules: {
    'no-restricted-globals': [
      'error',
      ...missingGlobals.map(name => ({name, message})),
    ],
    'no-restricted-properties': [
      'error',
      ...missingMethods.map(property => ({property, message})),
      ...Object.entries(missingMembers).flatMap(([object, properties]) =>
        properties.map(property => ({object, property, message})),
      ),
    ],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'dist', 'ios', 'android', 'coverage'],
  env: {es2022: true},
  rules: {
    // Wire formats and addresses are made of bits.
    'no-bitwise': 'off',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: tests,
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: tests, env: {jest: true, node: true}},
    {files: ['scripts/**', 'desktop/**', 'bench/**'], env: {node: true}},
    onPhone,
    border(['index.js', 'platform/phone/**'], [...offPhone, 'node:*']),
    border(
      ['views/**', 'components/**', 'helpers/**'],
      [...offPhone, ...hostCode],
    ),
    border(['store/**'], [...plain, '!react-redux']),
    border(
      ['services/**', 'reports/**', 'devices/**'],
      [...plain, ...folders('store')],
    ),
    border(
      ['domain/**', 'platform/**'],
      [...plain, ...folders('store', 'services', 'reports', 'devices')],
      ['platform/phone/**', 'platform/*View*.ts'],
    ),
  ],
};
