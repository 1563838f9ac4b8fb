'use no memo';
// The library calls these as plain functions and draws the result to a bitmap, so they take no hooks.
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';
import { type ColorName, FONTS, type Palette } from '@/lib/theme/tokens';
import type { DaySnapshot, Snapshot } from './snapshot';

/** It names no date, so that it opens the day on which it is tapped. */
const WIDGET_LINK = 'panchangmuhurat://panchang';

type WidgetSize = 'small' | 'medium' | 'large';
type Line = { text: string; size: number; color: ColorName; isStrong?: true };

/** A line of this font is about 1.35 times its size. */
const heightOf = (lines: Line[]): number => lines.reduce((sum, { size }) => sum + size * 1.35, 0);

/** In dp. Each size starts where its lines fit. */
const sizeOf = ({ width, height }: { width: number; height: number }): WidgetSize =>
  width < 200 ? 'small' : height < 190 ? 'medium' : 'large';

function linesOf(day: DaySnapshot, size: WidgetSize): Line[] {
  const tithi: Line = { text: day.tithi, size: 16, color: 'brand', isStrong: true };
  const rahukaal = (text: string): Line => ({ text, size: 13, color: 'ashubh', isStrong: true });
  if (size === 'small') return [tithi, ...day.rahukaal.map(rahukaal)];

  const date: Line = { text: day.date, size: 12, color: 'quiet' };
  const observances: Line[] = day.observances ? [{ text: day.observances, size: 13, color: 'active' }] : [];
  if (size === 'medium') return [date, tithi, rahukaal(day.rahukaal.join(' ')), ...observances];

  return [
    date,
    tithi,
    { text: day.tithiEnd, size: 12, color: 'quiet' },
    ...observances,
    rahukaal(day.rahukaal.join(' ')),
    ...day.nextClear.map((text): Line => ({ text, size: 13, color: 'shubh', isStrong: true })),
    { text: `${day.sunrise.join(' ')} · ${day.sunset.join(' ')}`, size: 12, color: 'text' },
  ];
}

const PADDING = 8;
const MOST_GROWTH = 1.3;

type Props = { snapshot: Snapshot; box: { width: number; height: number }; palette: Palette };

export function PanchangWidget({ snapshot, box, palette }: Props): ReactElement {
  const body: Line[] =
    'day' in snapshot ? linesOf(snapshot.day, sizeOf(box)) : [{ text: snapshot.message, size: 13, color: 'text' }];
  const lines: Line[] = [...body, { text: snapshot.updated, size: 10, color: 'quiet' }];
  // A bitmap cannot scroll, so the text is sized to its box: a cut-off time would be a wrong one.
  const longest = Math.max(...lines.map(({ text, size }) => text.length * size * 0.55));
  const fitsWidth = 'day' in snapshot ? (box.width - 2 * PADDING) / longest : 1;
  const scale = Math.min(MOST_GROWTH, (box.height - 2 * PADDING) / heightOf(lines), fitsWidth);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINK }}
      accessibilityLabel={lines.map(({ text }) => text).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: PADDING,
        borderRadius: 16,
        backgroundColor: palette.card as HexColor,
      }}
    >
      {lines.map(({ text, size, color, isStrong }) => (
        <TextWidget
          key={text}
          text={text}
          allowFontScaling={false}
          style={{
            fontSize: size * scale,
            color: palette[color] as HexColor,
            fontFamily: isStrong ? FONTS.strong : FONTS.regular,
          }}
        />
      ))}
    </FlexWidget>
  );
}
