const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** What each folder of lib may import from lib. Imports run one way, down this list. */
const LAYERS = {
  store: ['widget', 'saved', 'device', 'i18n', 'places', 'rules', 'engine'],
  widget: ['saved', 'device', 'i18n', 'places', 'theme', 'rules', 'engine'],
  saved: ['device', 'i18n', 'places', 'rules', 'engine'],
  device: ['rules', 'engine'],
  i18n: ['places', 'rules', 'engine'],
  places: ['rules', 'engine'],
  theme: [],
  rules: ['engine'],
  engine: [],
};

/** The same for components. Features, which are not listed, may import these and never each other. */
const SHARED_COMPONENTS = { observances: ['reminders', 'ui'], reminders: ['ui'], day: ['ui'], ui: [] };
const FEATURES = ['shell', 'welcome', 'today', 'panchang', 'muhurat', 'festivals', 'settings'];

const zonesOf = (root, allowed) =>
  Object.entries(allowed).map(([folder, others]) => ({
    target: `./${root}/${folder}`,
    from: `./${root}`,
    except: [folder, ...others].map((name) => `./${name}`),
  }));

const zones = [
  ...zonesOf('lib', LAYERS),
  ...zonesOf('components', SHARED_COMPONENTS),
  ...zonesOf('components', Object.fromEntries(FEATURES.map((name) => [name, Object.keys(SHARED_COMPONENTS)]))),
  { target: './lib', from: ['./components', './app'] },
  { target: './components', from: './app' },
  { target: ['./lib', './components', './app'], from: ['./tests', './bench'] },
];

// Node has these, so no test would notice that a phone does not.
const NOT_ON_HERMES = [
  { selector: 'MemberExpression[property.name=/^(toSorted|at)$/]', message: 'Not on every Hermes.' },
  {
    selector: "Identifier[name='Intl'], MemberExpression[property.name=/^(toLocale|localeCompare)/]",
    message: 'It varies by phone.',
  },
];
const LOCAL_TIME = {
  selector: 'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds)$/]',
  message: 'All times are IST, whatever the phone’s zone.',
};
const CLOCK = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length!=1]",
  message: 'Take the time as an argument.',
};
const HOOK = {
  selector: 'CallExpression[callee.name=/^use[A-Z]/]',
  message: 'The widget runs without React’s renderer.',
};
// Neither a browser nor the test renderer minds this, and a phone does.
const BARE_TEXT = {
  selector:
    ':matches(JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal):not(JSXElement[openingElement.name.name=/Text$/] *)',
  message: 'Put it in a Text.',
};

const source = (...folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
const restrict = (...syntax) => ({ 'no-restricted-syntax': ['error', ...NOT_ON_HERMES, LOCAL_TIME, ...syntax] });

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', '.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: source('app', 'components', 'lib'),
    rules: { ...restrict(), 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: source('components'),
    ignores: ['components/ui/elements.tsx'],
    rules: {
      ...restrict(BARE_TEXT),
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['View', 'Text', 'Pressable'], message: 'Take it from components/ui.' },
      ],
    },
  },
  { files: source('lib/widget'), rules: restrict(HOOK) },
  {
    files: source('lib/engine', 'lib/rules', 'lib/i18n'),
    rules: {
      ...restrict(CLOCK),
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/lib/)', message: 'This layer imports no package.' }] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'tests/**', 'e2e/**', 'scripts/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
