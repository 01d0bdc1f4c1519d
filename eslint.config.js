const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only from those after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'services',
  'rules',
  '{utils,constants,types,theme}',
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/*.spec.ts'];
const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '!expo-status-bar',
  '@react-native-*/*',
  'react-native-view-shot',
];

function layerRules(layer, index) {
  const patterns = [
    { group: ['../*'], message: 'Import across folders with @/.' },
    { regex: '^@test/', message: 'Test stand-ins never ship.' },
    ...LAYERS.slice(0, index).map((above) => ({
      group: [`@/${above}/*`],
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    })),
  ];
  if (layer !== 'services') {
    patterns.push({ group: DEVICE_LIBRARIES, message: 'Only services/ touches device libraries.' });
  }
  if (layer === 'rules') {
    patterns.push({ group: ['react', 'react-*', '@expo*/*', '@react-*/*'], message: 'Rules are pure.' });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: [...TESTS, 'src/components/camera/Viewfinder.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', 'coverage/', 'demo-output/', 'android/', 'ios/', '.expo/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // exifr and fast-check are used through their default exports.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] } },
  ...LAYERS.map(layerRules),
]);
