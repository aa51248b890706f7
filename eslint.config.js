const reactNativeConfig = require('@react-native/eslint-config/flat');

// Highest layer first. A directory may import its own layer and every later one.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['sync'],
  ['services', 'triage'],
  ['rules', 'markdown'],
  ['types'],
];

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import date-fns/NAME; the barrel adds 0.3 MB.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME; the barrel adds 2.7 MB.',
  },
];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.{1,2}/)+(dev|test|bench)/',
  message: 'The app must build without dev/, test/ and bench/.',
};

const DEVICE_IMPORTS = {
  regex: '^\\..*/device/',
  message: 'Only index.js imports device adapters; use the injected Services.',
};

function restrictImports(files, higherDirectories) {
  const layerImports = higherDirectories.map(directory => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: `src/${directory} is a higher layer.`,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, ...layerImports] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', '.expo/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['App.tsx', 'src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], []),
  ...LAYERS.map((directories, layerIndex) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, layerIndex).flat(),
    ),
  ),
];
