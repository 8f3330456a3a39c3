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
