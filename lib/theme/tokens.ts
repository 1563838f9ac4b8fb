// The only colour values in the app. LOOK.md says what each is for.

const light = {
  page: '#f8f6f2',
  card: '#ffffff',
  inset: '#f5f0e8',
  border: '#e8dfd0',
  outline: '#8c7b68',
  text: '#1a1410',
  quiet: '#5c4a3a',
  brand: '#0b565a',
  'brand-fill': '#e4eeee',
  'on-brand': '#ffffff',
  saffron: '#d97706',
  'on-saffron': '#1a1410',
  active: '#9a4a06',
  'active-fill': '#faefe1',
  shubh: '#1b5e20',
  'shubh-fill': '#e3f1e4',
  ashubh: '#a61b1b',
  'ashubh-fill': '#fbe7e5',
  neutral: '#5c4a3a',
  'neutral-fill': '#efe8dc',
  'on-hero': '#ffffff',
  'on-hero-quiet': '#e4e9e6',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#082628',
  card: '#0b3d40',
  inset: '#0a3538',
  border: '#1a5558',
  outline: '#6f9a9c',
  text: '#ffffff',
  quiet: '#c6c3be',
  brand: '#d4a017',
  'brand-fill': '#0a3538',
  'on-brand': '#082628',
  saffron: '#e67e22',
  'on-saffron': '#082628',
  active: '#ffb066',
  'active-fill': '#25453c',
  shubh: '#8fe0a0',
  'shubh-fill': '#14503c',
  ashubh: '#ffb4ab',
  'ashubh-fill': '#5a2a2c',
  neutral: '#e2ddd3',
  'neutral-fill': '#274f52',
  'on-hero': '#ffffff',
  'on-hero-quiet': '#e4e9e6',
};

export const PALETTES = { light, dark };

/** Translucent, and the same in light and dark. */
export const VEILS = { scrim: 'rgba(0, 0, 0, 0.45)', 'hero-veil': 'rgba(255, 255, 255, 0.16)' };

/** The lit Moon on the hero. */
export const MOON = '#f6ecd0';

export const SHADOWS = { card: '0 1px 2px rgba(0, 0, 0, 0.05)', floating: '0 6px 16px rgba(0, 0, 0, 0.12)' };

export const HERO_GRADIENTS = {
  plain: ['#0b565a', '#072f31'],
  shubh: ['#14633c', '#082f26'],
  ashubh: ['#8a2424', '#3d1214'],
  neutral: ['#655240', '#2e251d'],
} as const;

export const FONTS = { regular: 'NotoSansDevanagari_400Regular', strong: 'NotoSansDevanagari_600SemiBold' };
