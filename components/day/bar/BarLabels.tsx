import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, type Tone } from '@/components/ui/Text';
import { HOUR, IST_OFFSET, type Span } from '@/lib/engine';
import { usePalette } from '@/lib/theme/use-palette';
import { percentAt } from './geometry';

export type BarLabel = { text: string; at: number; tone: Tone };

type Props = { whole: Span; labels: BarLabel[]; className: string };

/** A row of words, each centred on its instant. They belong to the drawing, so they do not grow with the text size. */
export function BarLabels({ whole, labels, className }: Props): ReactElement {
  const size = useWindowDimensions().width < 360 ? 'text-[10px]' : 'text-[11px]';
  return (
    <View className={className}>
      {labels.map(({ text, at, tone }) => (
        <Text
          key={at}
          tone={tone}
          allowFontScaling={false}
          className={`absolute -ml-6 w-12 text-center ${size} leading-[16px]`}
          style={{ left: `${percentAt(whole, at)}%` }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const HOURS_PER_NUMBER = 2;

/** A tick at each IST hour, and a number over every second one. */
export function HourMarks({ whole }: { whole: Span }): ReactElement {
  const palette = usePalette();
  const first = Math.ceil((whole.start + IST_OFFSET) / HOUR);
  const last = Math.floor((whole.end + IST_OFFSET) / HOUR);
  const hours = Array.from({ length: last - first + 1 }, (_, i) => ({
    hour: first + i,
    at: (first + i) * HOUR - IST_OFFSET,
  }));
  const labels = hours
    .filter(({ hour }) => hour % HOURS_PER_NUMBER === 0)
    .map(({ hour, at }): BarLabel => ({ text: String(((hour % 12) + 12) % 12 || 12), at, tone: 'quiet' }));
  const ticks = hours.map(({ at }) => `M${(percentAt(whole, at) - 0.15).toFixed(2)} 0h0.3v4h-0.3z`).join('');
  return (
    <>
      <BarLabels whole={whole} labels={labels} className="h-4" />
      <Svg width="100%" height={4} viewBox="0 0 100 4" preserveAspectRatio="none">
        <Path d={ticks} fill={palette.outline} />
      </Svg>
    </>
  );
}
