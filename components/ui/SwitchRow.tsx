import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { usePalette } from '@/lib/theme/use-palette';
import { Text } from './Text';

type Props = {
  title: string;
  hint?: string;
  /** For screen readers, where the title alone would not say what it switches. */
  label?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, hint, label = title, value, disabled, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row items-center border-t border-border pr-4">
      {/* The words widen the switch's target; a screen reader or keyboard needs only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        className="min-h-12 flex-1 justify-center px-4 py-2.5 active:opacity-70"
      >
        <Text strong tone={disabled ? 'quiet' : 'text'}>
          {title}
        </Text>
        {hint && (
          <Text size="secondary" tone="quiet">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        accessible
        style={{ alignSelf: 'center' }}
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.saffron }}
        ios_backgroundColor={palette.outline}
        thumbColor={palette['on-hero']}
        // The web's switch has a prop of its own for the thumb when on.
        {...{ activeThumbColor: palette['on-hero'] }}
      />
    </View>
  );
}
