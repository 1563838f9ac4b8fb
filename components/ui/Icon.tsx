import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { type Tone, TONES } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = {
  14: 'text-[14px]',
  16: 'text-[16px]',
  18: 'text-[18px]',
  20: 'text-[20px]',
  22: 'text-[22px]',
  44: 'text-[44px]',
};

type Props = { name: IconName; color?: Tone; size?: keyof typeof SIZES };

/**
 * An icon is decorative, so whatever holds it carries the label.
 * The font is loaded at start, so a bare glyph does the work of the library's component more cheaply.
 */
export function Icon({ name, color = 'text', size = 20 }: Props): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} className={`font-icons web:select-none ${SIZES[size]} ${TONES[color]}`}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
