import { type ReactElement, useId } from 'react';
import Svg, { Defs, Line, Pattern, Rect } from 'react-native-svg';
import type { Span } from '@/lib/engine';
import { holds, isBadPeriod, lengthOf, type Quality, type TimeWindow } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import type { Palette } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';

export type Look = Quality | 'hatched';

const BAND = { y: 7, height: 28, rx: 4 };
const RING = { y: 4, height: 34, rx: 6 };
const BAD_LANE = { y: 42, height: 8, rx: 3 };
const ABHIJIT_LANE = { y: 53, height: 6, rx: 3 };
const GAP_PERCENT = 0.9;

const percentAt = (whole: Span, instant: number): number => ((instant - whole.start) / lengthOf(whole)) * 100;

function boxOf(whole: Span, part: Span, gap: number): { x: string; width: string } {
  const x = percentAt(whole, part.start) + gap;
  return { x: `${x.toFixed(2)}%`, width: `${(percentAt(whole, part.end) - gap - x).toFixed(2)}%` };
}

/** Shubh is solid, Ashubh outlined and neutral dashed, so that none depends on colour alone. */
function paintOf(look: Look, palette: Palette, hatchingId: string): object {
  if (look === 'hatched') return { fill: `url(#${hatchingId})`, stroke: palette.ashubh };
  return {
    fill: palette[look === 'shubh' ? look : (`${look}-fill` as const)],
    stroke: palette[look],
    strokeDasharray: look === 'neutral' ? '3 3' : undefined,
  };
}

/** A page holds several drawings, and a hidden one's pattern paints nothing. */
const useHatchingId = (): string => useId().replace(/\W/g, '');

function Hatching({ id, color }: { id: string; color: string }): ReactElement {
  return (
    <Defs>
      <Pattern id={id} width={5} height={5} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
        <Rect width={2.5} height={5} fill={color} />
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
  return (
    <>
      <Rect {...boxOf(whole, running, 0.2)} {...RING} fill="none" stroke={palette.saffron} strokeWidth={2} />
      <Line {...line} stroke={palette.card} strokeWidth={6} />
      <Line {...line} stroke={palette.text} strokeWidth={2} />
    </>
  );
}

export function BarDrawing({ whole, windows }: { whole: Span; windows: TimeWindow[] }): ReactElement {
  const palette = usePalette();
  const id = useHatchingId();
  const segments = windows.filter(({ kind }) => kind === 'choghadiya');
  const lowest = windows.length > segments.length ? ABHIJIT_LANE : RING;
  const height = lowest.y + lowest.height + 2;
  return (
    <Svg width="100%" height={height}>
      <Hatching id={id} color={palette.ashubh} />
      {windows.map((window, position) => {
        const isAbhijit = window.kind === 'abhijit';
        const lane = isBadPeriod(window) ? BAD_LANE : isAbhijit ? ABHIJIT_LANE : BAND;
        const paint = paintOf(isBadPeriod(window) ? 'hatched' : window.quality, palette, id);
        return <Rect key={position} {...boxOf(whole, window, isAbhijit ? 0 : GAP_PERCENT)} {...lane} {...paint} />;
      })}
      <NowMarker whole={whole} segments={segments} height={height} />
    </Svg>
  );
}

export function Swatch({ look }: { look: Look }): ReactElement {
  const palette = usePalette();
  const id = useHatchingId();
  return (
    <Svg width={18} height={10}>
      {look === 'hatched' && <Hatching id={id} color={palette.ashubh} />}
      <Rect x={1} y={1} width={16} height={8} rx={3} {...paintOf(look, palette, id)} />
    </Svg>
  );
}
