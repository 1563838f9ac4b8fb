import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classNames } from '@/lib/theme/class-names';

// `compact` and `headline` grow less with the user's text size: a word must still fit a tab, or a small phone.
const SIZES = {
  compact: 'text-xs web:text-[length:min(0.75rem,15px)] web:leading-[1.5]',
  caption: 'text-xs',
  secondary: 'text-sm',
  body: 'text-base',
  title: 'text-xl',
  headline: 'text-3xl web:text-[length:min(1.75rem,35px)] web:leading-[1.45]',
};
const MOST_GROWTH = 1.25;

export const TONES = {
  text: 'text-text',
  quiet: 'text-quiet',
  brand: 'text-brand',
  active: 'text-active',
  shubh: 'text-shubh',
  ashubh: 'text-ashubh',
  neutral: 'text-neutral',
  page: 'text-page',
  saffron: 'text-saffron',
  'on-brand': 'text-on-brand',
  'on-saffron': 'text-on-saffron',
  'on-hero': 'text-on-hero',
  'on-hero-quiet': 'text-on-hero-quiet',
};

export type Tone = keyof typeof TONES;

type Props = TextProps & { size?: keyof typeof SIZES; tone?: Tone; strong?: boolean; heading?: 1 | 2 | 3 };

/** All text goes through here, which gives Devanagari its line height and each weight its own font file. */
export function Text({ size = 'body', tone = 'text', strong, heading, className, ...props }: Props): ReactElement {
  return (
    <NativeText
      className={classNames(
        // The font sits high in its line, and a set line height cancels Android's own padding.
        'pt-0.5',
        SIZES[size],
        TONES[tone],
        strong ? 'font-strong' : 'font-regular',
        className,
      )}
      maxFontSizeMultiplier={size === 'compact' || size === 'headline' ? MOST_GROWTH : undefined}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
    />
  );
}
