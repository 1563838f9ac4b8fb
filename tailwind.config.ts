import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, type Palette, PALETTES, VEILS } from './lib/theme/tokens';

const variablesOf = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]));

// Spacing is in px and type in rem, so that a browser's larger text behaves as a phone's does.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 11, 12, 14, 16];
const spacing = Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`]));

/** Devanagari needs 1.45 of its size, or vowel marks are cut. */
const type = (px: number): [string, string] => [`${px / 16}rem`, `${Math.ceil(px * 1.45) / 16}rem`];

/** We use none of these, and their rules for `*` slow every style change in a browser. */
const STYLE_EVERY_ELEMENT = [
  'preflight',
  'transform',
  'touchAction',
  'scrollSnapType',
  'gradientColorStops',
  'fontVariantNumeric',
  'ringWidth',
  'boxShadow',
  'filter',
  'backdropFilter',
  'borderSpacing',
  'contain',
];

const config: Config = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its type file is not a module
  presets: [require('nativewind/preset')],
  // Dark follows the system through the variables below. Under 'media', NativeWind's web development build throws.
  darkMode: (process.env.NATIVEWIND_OS ?? 'web') === 'web' ? 'class' : 'media',
  corePlugins: Object.fromEntries(STYLE_EVERY_ELEMENT.map((name) => [name, false])),
  theme: {
    colors: { ...colors, ...VEILS, transparent: 'transparent' },
    spacing: { ...spacing, px: '1px' },
    screens: { md: '768px' },
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong], icons: ['ionicons'] },
    fontSize: { xs: type(12), sm: type(14), base: type(16), xl: type(20), '3xl': type(28) },
    borderRadius: { none: '0px', DEFAULT: '4px', lg: '8px', xl: '12px', '2xl': '16px', '3xl': '24px', full: '9999px' },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
    ),
  ],
};

export default config;
