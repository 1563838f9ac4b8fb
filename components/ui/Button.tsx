import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  primary: { box: 'border-saffron bg-saffron', tone: 'on-saffron' },
  outlined: { box: 'border-outline bg-card', tone: 'brand' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  className?: string;
};

export function Button({ label, onPress, icon, look = 'outlined', disabled, className }: Props): ReactElement {
  const { box, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      className={classNames(
        'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg border px-4 py-2 active:opacity-70',
        box,
        disabled && 'opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} color={tone} />}
      <Text strong tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
