// React Native Web's own three run a dozen hooks each, for gestures and measuring that we never ask of them.
import type { ReactElement } from 'react';
import type { BareTextProps, PressableProps, ViewProps } from './element-props';
import './elements.css';

export function View({ className = '', accessible, testID, ...props }: ViewProps): ReactElement {
  return <div className={`view ${className}`} data-testid={testID} {...props} />;
}

export function Pressable({
  className = '',
  accessible,
  accessibilityHint,
  onPress,
  ...props
}: PressableProps): ReactElement {
  // One with no role only widens another control's target, so a screen reader should pass it by.
  const Tag = props.role ? 'button' : 'div';
  return <Tag className={`view pressable ${className}`} onClick={onPress} {...props} />;
}

export function BareText({
  className = '',
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: BareTextProps): ReactElement {
  return <span className={`text ${className}`} {...props} />;
}
