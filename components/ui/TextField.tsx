import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { usePalette } from '@/lib/theme/use-palette';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = TextInputProps & {
  label: string;
  /** The label then shows as the placeholder, as in a search field. */
  hidesLabel?: boolean;
  icon?: IconName;
  /** What is wrong with the text. It shows beneath the field. */
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hidesLabel, icon, error, className, ...input }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className={classNames('gap-1.5', className)}>
      {!hidesLabel && (
        <Text size="secondary" tone="quiet">
          {label}
        </Text>
      )}
      <View
        className={classNames(
          'flex-row items-center rounded-lg border border-outline bg-card',
          icon && 'pl-3',
          !!error && 'border-ashubh',
        )}
      >
        {icon && <Icon name={icon} color="quiet" size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholder={hidesLabel ? label : undefined}
          placeholderTextColor={palette.quiet}
          autoCorrect={false}
          autoComplete="off"
          className="min-h-12 w-0 min-w-0 flex-1 rounded-lg px-3 font-regular text-[length:1rem] text-text"
          {...input}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}
