import type { AriaRole, ReactNode } from 'react';
import type { Role } from 'react-native';

// Only props that mean the same to a phone and to the DOM. `aria-*` props pass too.
type Shared = { className?: string; role?: Extract<Role, AriaRole>; children?: ReactNode };

type PlainStyle = { [Key in 'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight' | 'bottom']?: number };

export type ViewProps = Shared & {
  style?: PlainStyle & { boxShadow?: string };
  id?: string;
  accessible?: boolean;
  testID?: string;
};

export type PressableProps = Shared & {
  onPress?: () => void;
  disabled?: boolean;
  tabIndex?: -1;
  accessible?: boolean;
  accessibilityHint?: string;
};

export type BareTextProps = Shared & { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
