import type { ReactElement } from 'react';
import Svg, { Line, Rect, type RectProps } from 'react-native-svg';
import type { Span } from '@/lib/engine';
import { holds, isBadPeriod, type Quality, type TimeWindow } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import type { Palette } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';
import { ABHIJIT_LANE, BAD_LANE, BAND, boxOf, percentAt, RING } from './geometry';
import { Hatching, useHatchingId } from './Hatching';

const GAP_PERCENT = 0.4;

/** Shubh is solid, Ashubh outlined and neutral dashed, so that none depends on colour alone. */
const paintOf = (quality: Quality, palette: Palette): RectProps => ({
  fill: palette[quality === 'shubh' ? quality : (`${quality}-fill` as const)],
  stroke: palette[quality],
  strokeDasharray: quality === 'neutral' ? '3 3' : undefined,
});

type MarkerProps = { whole: Span; segments: Span[]; height: number };

/** This is the only part that each minute redraws. It passes behind the band, so that it strikes out no name. */
function NowMarker({ whole, segments, height }: MarkerProps): ReactElement | null {
  const palette = usePalette();
  const now = useClock((clock) => (holds(whole, clock.now) ? clock.now : null));
  const running = now !== null && segments.find((segment) => holds(segment, now));
  if (!running) return null;
  const x = `${percentAt(whole, now)}%`;
  const line = { x1: x, x2: x, y1: 0, y2: height, strokeDasharray: [BAND.y + 5, BAND.height - 10, height] };
  return (
    <>
      <Rect {...boxOf(whole, running, 0.1)} {...RING} fill="none" stroke={palette.saffron} strokeWidth={2} />
      <Line {...line} stroke={palette.card} strokeWidth={7} />
      <Line {...line} stroke={palette.text} strokeWidth={3} />
    </>
  );
}

/** `barred` are the stretches, such as sutak, that spoil the bar and are not among its windows. */
type Props = { whole: Span; windows: TimeWindow[]; barred: Span[] };

export function BarDrawing({ whole, windows, barred }: Props): ReactElement {
  const palette = usePalette();
  const id = useHatchingId();
  const segments = windows.filter(({ kind }) => kind === 'choghadiya');
  const lowest = windows.length > segments.length || barred.length > 0 ? BAD_LANE : ABHIJIT_LANE;
  const height = lowest.y + lowest.height + 1;
  const hatched = { ...BAD_LANE, fill: `url(#${id})`, stroke: palette.ashubh };
  return (
    <Svg width="100%" height={height}>
      <Hatching id={id} color={palette.ashubh} />
      {windows.map((window) => {
        const lane = window.kind === 'abhijit' ? ABHIJIT_LANE : BAND;
        const look = isBadPeriod(window) ? hatched : { ...lane, ...paintOf(window.quality, palette) };
        return <Rect key={`${window.kind} ${window.ordinal}`} {...boxOf(whole, window, GAP_PERCENT)} {...look} />;
      })}
      {barred.map((span) => (
        <Rect key={`${span.start} ${span.end}`} {...boxOf(whole, span)} {...BAD_LANE} fill={palette.ashubh} />
      ))}
      <NowMarker whole={whole} segments={segments} height={height} />
    </Svg>
  );
}
