import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);
const VIEWS = ['screens', 'components', 'navigation', 'styles'];
const STATE = ['hooks', 'store', 'jobs'];

// Imports point one way: screens > hooks > services > domain > utils and data.
const LAYERS = [
  { target: inSrc(VIEWS), from: inSrc(['services', 'jobs']), message: 'Reach it through a hook.' },
  { target: inSrc(['components']), from: inSrc(['screens']) },
  { target: inSrc(STATE), from: inSrc(VIEWS) },
  { target: inSrc(['services']), from: inSrc([...VIEWS, ...STATE]) },
  { target: inSrc(['services/ai']), from: inSrc(['services/guide']) },
  { target: inSrc(['domain']), from: inSrc([...VIEWS, ...STATE, 'services']) },
  { target: inSrc(['utils', 'data']), from: inSrc([...VIEWS, ...STATE, 'services', 'domain']) },
  {
    target: inSrc(['utils']),
    from: inSrc(['data']),
    message: 'Helpers know nothing of the product.',
  },
  { target: './src', from: ['./pipeline', './scripts', './bench', './__tests__'] },
];

// Naming the extension would give the web the phone's file, so these are imported without one.
const TWINNED_FILES = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.web.js'))
  .map((file) => `**/${basename(file, '.web.js')}.js`);

export default defineConfig([
  globalIgnores(['dist', 'coverage', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'error',
      'react/no-unused-prop-types': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYERS }],
      // The resolver does not follow package "exports"; the bundler and Node check those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', 'assets/register/'] }],
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/device/gateway.js', 'src/services/register/openRegister.web.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Every request goes through services/device/gateway.js.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: TWINNED_FILES, message: 'It has a web twin: leave out ".js".' },
            {
              regex: '^(date-fns|es-toolkit(/\\w+)?)$',
              message: 'Import the one function: the bundler would take the whole library.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*\\))$/]',
          message: 'Colours come from src/theme.',
        },
      ],
    },
  },
  {
    files: ['{pipeline,scripts,bench,e2e,plugins,__tests__,__mocks__}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{__tests__,__mocks__}/**'], ...jest.configs['flat/recommended'] },
  {
    // Playwright names its fixture callback "use".
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
