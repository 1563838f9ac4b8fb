import { HERO_GRADIENTS, PALETTES, VEILS } from './tokens';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** WCAG 2's relative luminance and contrast ratio. */
function contrast(...colors) {
  const linear = (value) => (value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  const [a, b] = colors.map(
    ([red, green, blue]) => 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue),
  );
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

const GROUNDS = ['page', 'card', 'inset'];
const TEXT_ON = {
  text: [...GROUNDS, 'active-fill'],
  quiet: [...GROUNDS, 'active-fill'],
  brand: [...GROUNDS, 'brand-fill'],
  active: [...GROUNDS, 'active-fill'],
  shubh: [...GROUNDS, 'shubh-fill'],
  ashubh: [...GROUNDS, 'ashubh-fill', 'active-fill'],
  neutral: [...GROUNDS, 'neutral-fill'],
  page: ['text'],
  'on-brand': ['brand'],
  'on-saffron': ['saffron'],
};

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  test.each(Object.entries(TEXT_ON).flatMap(([text, grounds]) => grounds.map((ground) => [text, ground])))(
    '%s on %s has 4.5:1',
    (text, ground) => {
      expect(contrast(channels(palette[text]), channels(palette[ground]))).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.values(HERO_GRADIENTS).flat())('hero text on %s has 4.5:1, on a chip too', (hex) => {
    const alpha = Number(VEILS['hero-veil'].match(/([\d.]+)\)/)[1]);
    const veiled = channels(hex).map((value) => value + (255 - value) * alpha);
    expect(contrast(channels(palette['on-hero-quiet']), channels(hex))).toBeGreaterThanOrEqual(4.5);
    expect(contrast(channels(palette['on-hero']), veiled)).toBeGreaterThanOrEqual(4.5);
  });

  test('outlines have 3:1', () => {
    expect(contrast(channels(palette.outline), channels(palette.card))).toBeGreaterThanOrEqual(3);
  });
});
