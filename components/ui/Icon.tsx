import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: whatever holds it carries the label. */
export function Icon({ name, color = 'text', size = 20 }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
