const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** These import no package and read no clock. */
const PURE = ['reminders', 'calendar', 'feed', 'places', 'text', 'rules', 'engine'];
const WORDED = ['i18n', ...PURE];

/** What each folder of lib may import from lib. Imports run one way, down this list. */
const LAYERS = {
  store: ['widget', 'files', 'saved', 'device', ...WORDED],
  search: WORDED,
  files: ['saved', ...WORDED],
  widget: ['saved', 'device', 'theme', ...WORDED],
  saved: ['device', ...WORDED],
  device: PURE,
  i18n: PURE,
  reminders: ['calendar', 'feed', 'rules', 'engine'],
  calendar: ['feed', 'text', 'rules', 'engine'],
  feed: ['text', 'rules', 'engine'],
  places: ['text', 'rules', 'engine'],
  text: ['engine'],
  theme: [],
  rules: ['engine'],
  engine: [],
};

/** The same for components. Features, which are not listed, may import these and never each other. */
const SHARED_COMPONENTS = {
  observances: ['reminders', 'day', 'frame', 'ui'],
  reminders: ['frame', 'ui'],
  day: ['frame', 'ui'],
  frame: ['ui'],
  ui: [],
};
const FEATURES = ['shell', 'today', 'panchang', 'muhurat', 'festivals', 'festival-detail', 'family', 'settings'];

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
  { target: './components/ui', from: './lib', except: ['./theme', './store/words.ts'] },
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
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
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
    ignores: ['components/ui/{Text,Icon}.tsx'],
    rules: {
      ...restrict(BARE_TEXT),
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Take it from components/ui.' },
      ],
    },
  },
  { files: source('lib/widget'), rules: restrict(HOOK) },
  {
    files: source(...WORDED.map((folder) => `lib/${folder}`)),
    rules: {
      ...restrict(CLOCK),
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/(lib|assets)/)', message: 'This layer imports no package.' }] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'tests/**', 'e2e/**', 'scripts/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
