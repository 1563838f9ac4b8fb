import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Line, Pattern, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { SolarDay, Span } from '@/lib/engine';
import { fullWindowName, time, timeRange } from '@/lib/i18n';
import { dayWindows, daytimeOf, holds, isBadPeriod, lengthOf, nightOf, overlaps, type TimeWindow } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useWords } from '@/lib/store/settings';
import type { Palette } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';

const BAND = { y: 7, height: 28 };
const BAD_LANE = { y: 42, height: 8 };
const ABHIJIT_LANE = { y: 53, height: 6 };
const GAP_PERCENT = 0.9;

const percentAt = (whole: Span, instant: number): number => ((instant - whole.start) / lengthOf(whole)) * 100;

function boxOf(whole: Span, part: Span, gap: number): { x: string; width: string } {
  const x = percentAt(whole, part.start) + gap;
  return { x: `${x}%`, width: `${percentAt(whole, part.end) - gap - x}%` };
}

/** Shubh is solid, Ashubh outlined and neutral dashed, so that none depends on colour alone. */
const paintOf = ({ quality }: Pick<TimeWindow, 'quality'>, palette: Palette): object => ({
  fill: palette[quality === 'shubh' ? quality : (`${quality}-fill` as const)],
  stroke: palette[quality],
  strokeDasharray: quality === 'neutral' ? '3 3' : undefined,
});

function Hatching({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <Pattern id={id} width={5} height={5} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
        <Rect width={2.5} height={5} fill={usePalette().ashubh} />
      </Pattern>
    </Defs>
  );
}

/** The only part that each minute redraws. */
function NowMarker({
  whole,
  segments,
  height,
}: {
  whole: Span;
  segments: Span[];
  height: number;
}): ReactElement | null {
  const palette = usePalette();
  const now = useClock((clock) => (holds(whole, clock.now) ? clock.now : null));
  const running = now !== null && segments.find((segment) => holds(segment, now));
  if (!running) return null;
  const x = `${percentAt(whole, now)}%`;
  const line = { x1: x, x2: x, y1: 1, y2: height - 1 };
  const ring = { ...boxOf(whole, running, 0.2), y: BAND.y - 3, height: BAND.height + 6 };
  return (
    <G testID="now-marker">
      <Rect {...ring} rx={6} fill="none" stroke={palette.saffron} strokeWidth={2} />
      <Line {...line} stroke={palette.card} strokeWidth={6} />
      <Line {...line} stroke={palette.text} strokeWidth={2} />
    </G>
  );
}

function Key({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Svg width={18} height={10}>
        {children}
      </Svg>
      <Text size="caption" tone="quiet" className="shrink">
        {label}
      </Text>
    </View>
  );
}

const SWATCH = { x: 1, y: 1, width: 16, height: 8, rx: 3 };

/** Eight Choghadiyas, with lanes beneath for the bad periods and Abhijit. */
export const DayBar = memo(function DayBar({ day, isNight }: { day: SolarDay; isNight?: boolean }): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const id = useId().replace(/\W/g, '');
  const whole = isNight ? nightOf(day) : daytimeOf(day);
  const windows = dayWindows(day).filter((window) => window.kind !== 'hora' && overlaps(window, whole));
  const segments = windows.filter(({ kind }) => kind === 'choghadiya');
  const abhijit = windows.find(({ kind }) => kind === 'abhijit');
  const height = isNight ? 42 : 61;
  const hatched = (suffix: string): object => ({ fill: `url(#${id}${suffix})`, stroke: palette.ashubh });
  const ends = [
    `${t.panchang.sunrise} ${time(t, isNight ? whole.end : whole.start)}`,
    `${t.panchang.sunset} ${time(t, day.sunset)}`,
  ];
  const spoken = windows.map((window) => `${fullWindowName(t, window.name)} ${timeRange(t, window)}`).join('; ');

  return (
    <View className="gap-1 px-4 py-3">
      <View accessible role="img" aria-label={spoken}>
        <Svg width="100%" height={height}>
          <Hatching id={`${id}lane`} />
          {segments.map((segment) => (
            <Rect
              key={segment.ordinal % 8}
              {...boxOf(whole, segment, GAP_PERCENT)}
              {...BAND}
              rx={4}
              {...paintOf(segment, palette)}
            />
          ))}
          {windows.filter(isBadPeriod).map((period) => (
            <Rect key={period.kind} {...boxOf(whole, period, GAP_PERCENT)} {...BAD_LANE} rx={3} {...hatched('lane')} />
          ))}
          {abhijit && <Rect {...boxOf(whole, abhijit, 0)} {...ABHIJIT_LANE} rx={3} {...paintOf(abhijit, palette)} />}
          <NowMarker whole={whole} segments={segments} height={height} />
        </Svg>
      </View>
      <View className="flex-row justify-between gap-3">
        {(isNight ? ends.reverse() : ends).map((end, i) => (
          <Text key={i} size="caption" tone="quiet" className={i === 0 ? 'shrink' : 'shrink text-right'}>
            {end}
          </Text>
        ))}
      </View>
      {abhijit && (
        <View aria-hidden className="flex-row flex-wrap gap-x-3">
          <Key label={t.muhurat.badPeriods}>
            <G>
              <Hatching id={`${id}key`} />
              <Rect {...SWATCH} {...hatched('key')} />
            </G>
          </Key>
          <Key label={t.windows.abhijit[0]}>
            <Rect {...SWATCH} {...paintOf(abhijit, palette)} />
          </Key>
        </View>
      )}
    </View>
  );
});
