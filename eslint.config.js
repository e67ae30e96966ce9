const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** A layer imports only from the layers after it. */
const LAYERS = [
  'src/app',
  'src/modules',
  'src/components',
  'src/lib',
  'src/services',
  'packages/domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const moduleNames = readdirSync(path.join(__dirname, 'src/modules'));

const moduleZones = moduleNames.map((moduleName) => ({
  target: [
    'src/Root.tsx',
    'src/AppProviders.tsx',
    'src/app',
    ...moduleNames.filter((name) => name !== moduleName).map((name) => `src/modules/${name}`),
  ],
  from: `src/modules/${moduleName}`,
  except: ['./index.ts'],
  message: `Import this module through '@/modules/${moduleName}'.`,
}));

const productionZone = {
  target: ['index.tsx', 'src', 'packages'],
  from: ['dev', 'e2e', 'server'],
  message: 'Production code does not import from dev/, e2e/ or server/.',
};

const BARREL_IMPORTS = [
  ['lucide-react-native', 'lucide-react-native/icons/mic'],
  ['lucide-react-native/icons', 'lucide-react-native/icons/mic'],
  ['@expo-google-fonts/inter', '@expo-google-fonts/inter/400Regular'],
  ['date-fns', 'date-fns/format'],
  ['date-fns/locale', 'date-fns/locale/es'],
].map(([name, example]) => ({
  name,
  allowTypeImports: true,
  message: `Metro bundles the whole barrel. Import one file, such as '${example}'.`,
}));

const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/lib/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...moduleZones, productionZone] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/lib/theme/**', 'src/components/illustrations/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            `Literal[value=${COLOR_PATTERN}]`,
            `TemplateElement[value.raw=${COLOR_PATTERN}]`,
            `Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black|gr[ae]y|red|green|blue)$/]`,
          ].join(', '),
          message: 'Take colors from useAppTheme().',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, ...moduleZones] }] },
  },
  {
    // The server's test fixtures, such as useTestServer, are not React hooks.
    files: ['integration/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
