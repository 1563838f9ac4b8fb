'use no memo';
// The library calls this as a plain function and draws the result to a bitmap, so it takes no hooks.
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';
import { FONTS, type Palette } from '@/lib/theme/tokens';
import type { Box, Fitted } from './fit-text';

/** It names no date, so that it opens the day on which it is tapped. */
const WIDGET_LINK = 'panchangmuhurat://panchang';

/** The font's own padding adds to these above and below. */
const PADDING = { paddingHorizontal: 10, paddingVertical: 2 };

/** The least that app.config.ts allows. A launcher may report less, or nothing, as the widget is added. */
const SMALLEST = { width: 110, height: 90 };

export const roomIn = ({ width, height }: Box): Box => ({
  width: Math.max(width, SMALLEST.width) - 2 * PADDING.paddingHorizontal,
  height: Math.max(height, SMALLEST.height) - 2 * PADDING.paddingVertical,
});

type Props = { paragraphs: Fitted[]; palette: Palette };

export function PanchangWidget({ paragraphs, palette }: Props): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINK }}
      accessibilityLabel={paragraphs.map(({ parts, joiner = ' ' }) => parts.join(joiner)).join('. ')}
      style={{
        ...PADDING,
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-evenly',
        borderRadius: 16,
        backgroundColor: palette.card as HexColor,
      }}
    >
      {paragraphs.map(({ lines, size, color, isStrong }) => (
        <TextWidget
          key={lines[0]}
          text={lines.join('\n')}
          allowFontScaling={false}
          style={{
            fontSize: size,
            color: palette[color] as HexColor,
            fontFamily: isStrong ? FONTS.strong : FONTS.regular,
          }}
        />
      ))}
    </FlexWidget>
  );
}
